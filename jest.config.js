const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Returns the project that runs the rendered tests (`*.test.tsx`) on the jest-expo preset of `platform`. */
function createPlatformProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformedPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...SOURCE_ALIAS,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Metro loads these from source. Worklets in their CommonJS builds capture all of `react-native`.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', '(?!(uuid|@shopify/flash-list|@gorhom|'),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup-console.ts',
      '<rootDir>/test/support/setup-native-libraries.ts',
    ],
  };
}

module.exports = {
  // The first rendered test of a worker transforms the app and its libraries when the cache is cold.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper: SOURCE_ALIAS,
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }],
      },
      transformIgnorePatterns: ['/node_modules/(?!(uuid|expo)/)'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-console.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
