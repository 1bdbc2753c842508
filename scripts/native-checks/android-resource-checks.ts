import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { XML } from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

import {
  ANDROID_MODULE_DIRECTORY,
  findCaptures,
  joinSourceFiles,
  KOTLIN_DIRECTORY,
  readSourceFiles,
  readText,
  type SourceFile,
} from './source-files';

const RESOURCE_DIRECTORY = path.join(ANDROID_MODULE_DIRECTORY, 'android/src/main/res');

/** A subset of what RemoteViews can inflate. Any other class fails in the launcher, not in the build. */
const ALLOWED_LAYOUT_ELEMENTS = ['FrameLayout', 'LinearLayout', 'ImageView', 'TextView', 'include'];

/** Returns the resources that a file defines, each as `type/name`. */
function listDefinitions({ relativePath, text }: SourceFile): string[] {
  const { dir: directoryName, name } = path.parse(relativePath);
  if (directoryName.startsWith('values')) {
    return findCaptures(text, /<(color|string|style) name="(\w+)"/g).map((captures) => captures.join('/'));
  }
  return [`${directoryName}/${name}`, ...[...text.matchAll(/@\+(id\/\w+)/g)].flatMap(([, id]) => id ?? [])];
}

export function registerAndroidResourceChecks(): void {
  const files = readSourceFiles(RESOURCE_DIRECTORY, '.xml');
  const layoutSource = joinSourceFiles(files.filter(({ relativePath }) => relativePath.startsWith('layout')));

  function listUndefinedReferences(source: string, pattern: RegExp): string[] {
    const definitions = new Set(files.flatMap(listDefinitions));
    return findCaptures(source, pattern)
      .map((captures) => captures.join('/'))
      .filter((reference) => !definitions.has(reference));
  }

  void describe('Android resources', () => {
    void it('parses every file as XML', async () => {
      await Promise.all(files.map(({ text }) => XML.parseXMLAsync(text)));
    });

    void it('defines every R reference in Kotlin', () => {
      const kotlinSource = joinSourceFiles(readSourceFiles(KOTLIN_DIRECTORY, '.kt'));
      assert.deepEqual(listUndefinedReferences(kotlinSource, /(?<![\w.])R\.(\w+)\.(\w+)/g), []);
    });

    void it('defines every reference in XML', () => {
      assert.deepEqual(listUndefinedReferences(joinSourceFiles(files), /[">]@(\w+)\/(\w+)/g), []);
    });

    void it('uses only views that RemoteViews can inflate', () => {
      const elementNames = findCaptures(layoutSource, /<([\w.]+)/g).map(([name]) => name);
      assert.deepEqual(
        elementNames.filter((name) => !ALLOWED_LAYOUT_ELEMENTS.includes(name)),
        [],
      );
    });

    void it("uses no theme attribute, which the launcher's theme may lack", () => {
      assert.doesNotMatch(joinSourceFiles(files), /[">]\?\w/);
    });

    for (const [directoryName, colors] of Object.entries({
      values: LIGHT_COLORS,
      'values-night': DARK_COLORS,
    })) {
      void it(`uses the theme's colors in ${directoryName}`, () => {
        const colorsByToken = new Map(
          Object.entries(colors).map(([token, color]) => [token.toLowerCase(), color]),
        );
        const source = readText(RESOURCE_DIRECTORY, directoryName, 'colors.xml');
        for (const [name, color] of findCaptures(source, /name="progress_widget_(\w+)">(.+?)</g)) {
          assert.equal(color, colorsByToken.get(name.replaceAll('_', '')), `progress_widget_${name}`);
        }
      });
    }
  });
}
