import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { WIDGET_APP_GROUP, WIDGET_STATE_FILE_NAME, WIDGET_STATE_VERSION } from '@/domain/widget-types';
import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from '@/theme/colors';

import {
  assertIncludes,
  findCaptures,
  joinSourceFiles,
  readSourceFiles,
  readText,
  SWIFT_DIRECTORY,
} from './source-files';
import { assertFieldsAreWritten, type JsonType } from './state-contract';

const JSON_TYPES: Record<string, JsonType> = {
  String: 'string',
  'URL?': 'string',
  Int: 'integer',
  Double: 'number',
  Bool: 'boolean',
  '[WidgetTimelineEntry]': 'array',
};

const TOKENS_BY_COLOR_SET: Record<string, keyof ColorTokens> = {
  $accent: 'accentGraphic',
  $widgetBackground: 'surface',
  accentText: 'accentText',
  dangerText: 'dangerText',
  successText: 'successText',
  textMuted: 'textMuted',
};

/** tree-sitter recovers from an error with an ERROR node, or by inserting a missing token of zero length. */
function listErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(listErrorLines);
}

function listStructFields(source: string, structName: string): [string, string][] {
  return findCaptures(source, new RegExp(`struct ${structName}: Decodable \\{([^}]*)\\}`, 'g')).flatMap(
    ([body]) => findCaptures(body, /let (\w+): (.+)/g),
  );
}

export function registerSwiftChecks(prebuildDirectory: string): void {
  registerDynamicLanguage({ swift: swiftLanguage });
  const files = readSourceFiles(SWIFT_DIRECTORY, '.swift');
  const source = joinSourceFiles(files);

  void describe('Swift sources', () => {
    for (const { relativePath, text } of files) {
      void it(`parses ${relativePath}`, () => {
        assert.deepEqual(listErrorLines(parse('swift', text).root()), []);
      });
    }

    void it('decodes only keys that the app writes, with their types', () => {
      assertFieldsAreWritten('state', listStructFields(source, 'WidgetState'), JSON_TYPES);
      assertFieldsAreWritten('entry', listStructFields(source, 'WidgetTimelineEntry'), JSON_TYPES);
    });

    void it('reads the app group, file name and version that the app writes', () => {
      assertIncludes(source, `appGroup = "${WIDGET_APP_GROUP}"`);
      assertIncludes(source, `fileName = "${WIDGET_STATE_FILE_NAME}"`);
      assertIncludes(source, `supportedVersion = ${WIDGET_STATE_VERSION}\n`);
    });

    void it('references only color sets that prebuild generates', () => {
      for (const [name] of findCaptures(source, /\bColor\("(.+?)"\)/g)) {
        assert.ok(
          existsSync(path.join(prebuildDirectory, `targets/widget/Assets.xcassets/${name}.colorset`)),
          `No color set ${name}`,
        );
      }
    });

    void it("uses the theme's colors", () => {
      const targetConfig = readText(SWIFT_DIRECTORY, 'expo-target.config.js');
      for (const [name, token] of Object.entries(TOKENS_BY_COLOR_SET)) {
        assertIncludes(
          targetConfig,
          `${name}: { light: '${LIGHT_COLORS[token]}', dark: '${DARK_COLORS[token]}' }`,
        );
      }
    });
  });
}
