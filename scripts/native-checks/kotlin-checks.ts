import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { describe, it } from 'node:test';

import { WIDGET_STATE_FILE_NAME, WIDGET_STATE_VERSION } from '@/domain/widget-types';

import {
  ANDROID_MODULE_DIRECTORY,
  assertIncludes,
  findCaptures,
  KOTLIN_DIRECTORY,
  readText,
} from './source-files';
import { assertFieldsAreWritten, type JsonType } from './state-contract';

const JSON_TYPES: Record<string, JsonType> = {
  String: 'string',
  Int: 'integer',
  Double: 'number',
  Boolean: 'boolean',
  JSONArray: 'array',
};

/** The sources that import nothing from Android, and the program that tests them. */
const JVM_SOURCE_PATHS = [
  path.join(KOTLIN_DIRECTORY, 'DayBoundary.kt'),
  path.join(KOTLIN_DIRECTORY, 'WidgetState.kt'),
  path.join(__dirname, 'DateLookupTest.kt'),
];

function runCommand(command: string, commandArguments: readonly string[]): void {
  execFileSync(command, commandArguments, {
    cwd: ANDROID_MODULE_DIRECTORY,
    stdio: ['ignore', 'inherit', 'pipe'],
  });
}

export function registerKotlinChecks(outputDirectory: string): void {
  const decoderSource = readText(KOTLIN_DIRECTORY, 'WidgetStateFile.kt');

  void describe('Kotlin sources', () => {
    void it('passes ktlint, which also reports syntax errors', () => {
      runCommand('ktlint', ['android/src/**/*.kt']);
    });

    void it('decodes only keys that the app writes, with their types', () => {
      for (const objectName of ['state', 'entry'] as const) {
        const reads = findCaptures(
          decoderSource,
          new RegExp(`${objectName}Json\\.get(\\w+)\\("(\\w+)"\\)`, 'g'),
        );
        assertFieldsAreWritten(
          objectName,
          reads.map(([nativeType, key]) => [key, nativeType]),
          JSON_TYPES,
        );
      }
    });

    void it('assigns each key to the property of the same name', () => {
      for (const [propertyName, key] of findCaptures(decoderSource, /(\w+) = \w+\.get\w+\("(\w+)"\),/g)) {
        assert.equal(propertyName, key);
      }
    });

    void it('reads the file name and version that the app writes', () => {
      assertIncludes(decoderSource, `FILE_NAME = "${WIDGET_STATE_FILE_NAME}"`);
      assertIncludes(decoderSource, `SUPPORTED_VERSION = ${WIDGET_STATE_VERSION}\n`);
    });

    void it('compiles the date lookup and passes its tests on the JVM', () => {
      const jarPath = path.join(outputDirectory, 'date-lookup-test.jar');
      runCommand('kotlinc', [...JVM_SOURCE_PATHS, '-Werror', '-include-runtime', '-d', jarPath]);
      runCommand('java', ['-jar', jarPath]);
    });
  });
}
