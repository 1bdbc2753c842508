import { execFileSync } from 'node:child_process';

/** Returns the JSON text that lists the Expo modules (`resolve`) or the React Native libraries for Android. */
export function runAndroidAutolinking(
  prebuildDirectory: string,
  command: 'resolve' | 'react-native-config',
): string {
  return execFileSync(
    'npx',
    ['--no', 'expo-modules-autolinking', command, '--platform', 'android', '--json'],
    { cwd: prebuildDirectory, encoding: 'utf8' },
  );
}
