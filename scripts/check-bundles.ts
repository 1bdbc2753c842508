import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ROOT_DIRECTORY, runExpoExport } from './expo-cli';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 5_500_000;
/** The Hermes compiler has no Linux build for Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|\/node_modules\/(sql\.js|html2canvas|react-native-web)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundleErrors(bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains development source ${source}`);
  // Guards DEVELOPMENT_SOURCE against a change in the format of the paths.
  if (!sources.includes('/src/App.tsx')) errors.push('has no /src/App.tsx in its source map');
  if (HAS_HERMES_COMPILER && statSync(bundlePath).size > MAX_BUNDLE_BYTES)
    errors.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return errors;
}

runExpoExport(ROOT_DIRECTORY, [
  '--source-maps',
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);
const { fileMetadata } = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript; the size limit is not checked';
  console.log(`${platform}: ${statSync(bundlePath).size} bytes of ${format}`);
  for (const error of listBundleErrors(bundlePath)) {
    console.error(`The ${platform} bundle ${error}`);
    process.exitCode = 1;
  }
}
