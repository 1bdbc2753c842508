import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const OFFLINE_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs `expo export` in `projectDirectory`. Throws if it fails. */
export function runExpoExport(projectDirectory: string, exportArguments: readonly string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: OFFLINE_ENVIRONMENT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
