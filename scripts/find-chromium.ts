import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first Chromium executable on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
  if (executablePath === undefined) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}
