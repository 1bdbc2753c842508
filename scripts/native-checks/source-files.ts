import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../expo-cli';

export const SWIFT_DIRECTORY = path.join(ROOT_DIRECTORY, 'targets/widget');
export const ANDROID_MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/progress-widget');
export const KOTLIN_DIRECTORY = path.join(
  ANDROID_MODULE_DIRECTORY,
  'android/src/main/java/app/inkpace/widget',
);

export interface SourceFile {
  /** Relative to the directory that was listed. */
  relativePath: string;
  text: string;
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Reads the files under `directory` that end in `extension`. Fails if there are none. */
export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((relativePath) =>
    relativePath.endsWith(extension),
  );
  assert.notEqual(relativePaths.length, 0, `${directory} has no ${extension} files`);
  return relativePaths.map((relativePath) => ({ relativePath, text: readText(directory, relativePath) }));
}

export function joinSourceFiles(files: readonly SourceFile[]): string {
  return files.map(({ text }) => text).join('\n');
}

/** Returns the first two capture groups of each match. Fails if there is none, so that no check passes vacuously. */
export function findCaptures(text: string, pattern: RegExp): [string, string][] {
  const matches = [...text.matchAll(pattern)];
  assert.notEqual(matches.length, 0, `No match for ${pattern}`);
  return matches.map(([, first = '', second = '']) => [first, second]);
}

export function assertIncludes(text: string, expectedText: string): void {
  assert.ok(text.includes(expectedText), `Expected to find: ${expectedText}`);
}
