const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'app/**', 'src/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A path may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app', 'src/App.tsx'],
  ['src/components'],
  ['src/hooks', 'src/providers', 'src/stores', 'src/theme'],
  ['src/storage', 'src/services'],
  ['src/domain'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message:
      'Imports point one way: app -> components -> hooks/providers/stores -> storage/services -> domain.',
  })),
  {
    target: ['index.ts', 'app', 'src'],
    from: ['dev', 'test', 'e2e', 'scripts', 'bench'],
    message: 'The release must build without development and test code.',
  },
  {
    target: ['app/**', 'dev/**', 'src/*', 'src/!(services)/**', 'src/services/*'],
    from: 'src/services/device',
    message: 'Only index.ts imports device services; use the Services object.',
  },
];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'The barrel adds 2 MB; import lucide-react-native/icons/<name>.' },
  { name: 'lucide-react-native/icons', message: 'The barrel adds 2 MB; import a single icon.' },
  { name: 'date-fns', message: 'The barrel adds 240 KB; import date-fns/<function>.' },
  { name: '@expo-google-fonts/inter', message: 'The barrel bundles every weight; import a single weight.' },
  {
    name: '@expo-google-fonts/plus-jakarta-sans',
    message: 'The barrel bundles every weight; import a single weight.',
  },
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

const ALERT_IMPORT = { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." };

const SHEET_IMPORT = {
  name: '@gorhom/bottom-sheet',
  importNames: ['default', 'BottomSheetModal'],
  allowTypeImports: true,
  message: 'Use src/components/ui/Sheet.tsx, which handles the keyboard, insets and Android Back.',
};

const IMPURE_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native|@gorhom|@shopify|zustand|uuid|node:)',
  message: 'src/domain is pure: no React, Expo, state or I/O.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const APP_SYNTAX = [
  {
    selector: [
      "BinaryExpression:has(MemberExpression[object.name='Platform']) > Literal[value='web']",
      "SwitchStatement[discriminant.object.name='Platform'] > SwitchCase > Literal[value='web']",
      "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
      "Identifier[name='__DEV__']",
    ].join(', '),
    message: 'Browser and development code belongs in dev/.',
  },
  {
    selector: "NewExpression[callee.object.name='Intl'] Property[key.name=/^(notation|signDisplay)$/]",
    message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
  },
];

const OWN_MODULE_MOCK = {
  selector:
    "CallExpression[callee.object.name='jest'][callee.property.name=/^(mock|doMock)$/] > Literal[value=/^(\\.|@\\u002F)/]",
  message: 'Do not mock our own modules; pass a fake through Services.',
};

const restrictImports = (paths, patterns = []) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'playwright-report', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': ['error', OWN_MODULE_MOCK],
      ...restrictImports(BARREL_IMPORTS),
    },
  },
  {
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...APP_SYNTAX],
      ...restrictImports([...BARREL_IMPORTS, ALERT_IMPORT, SHEET_IMPORT]),
    },
  },
  { files: ['src/components/ui/Sheet.tsx'], rules: restrictImports([...BARREL_IMPORTS, ALERT_IMPORT]) },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(BARREL_IMPORTS, [IMPURE_IMPORTS]),
  },
]);
