import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from '../expo-cli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

/** Generates both native projects from a copy of the inputs in `outputDirectory`, because prebuild modifies them. */
export function runPrebuild(outputDirectory: string): void {
  for (const inputName of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, inputName), path.join(outputDirectory, inputName), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...OFFLINE_ENVIRONMENT, CI: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
