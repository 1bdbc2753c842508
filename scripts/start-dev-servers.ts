import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import getPort, { portNumbers } from 'get-port';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './expo-cli';

const FIRST_PORT = 8081;
const LAST_PORT = 8180;
const POLL_INTERVAL_MS = 250;

const servers: ChildProcess[] = [];

function stopServers(): void {
  for (const server of servers) server.kill();
}

function stopServersOnExit(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopServers);
  // npm runs this script through a shell, which exits on SIGTERM without forwarding it.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) stopServers();
  }, POLL_INTERVAL_MS);
}

function startServer(projectDirectory: string, port: number, isInteractive: boolean): void {
  // Headless mode skips the download of React Native DevTools, and hides the QR code and the key commands.
  const headlessEnvironment = isInteractive ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  const server = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: projectDirectory,
    env: { ...OFFLINE_ENVIRONMENT, ...headlessEnvironment },
    stdio: [isInteractive ? 'inherit' : 'ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (exitCode) => {
    stopServers();
    process.exit(exitCode ?? 1);
  });
  servers.push(server);
}

async function waitForServer(port: number): Promise<void> {
  const isListening = (): Promise<boolean> =>
    fetch(`http://localhost:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isListening())) await delay(POLL_INTERVAL_MS);
}

async function startDevServers(): Promise<void> {
  // getPort does not return the same port twice.
  const phonePort = await getPort({ port: portNumbers(FIRST_PORT, LAST_PORT) });
  const previewPort = await getPort({ port: portNumbers(FIRST_PORT, LAST_PORT) });

  stopServersOnExit();
  startServer(ROOT_DIRECTORY, phonePort, process.stdin.isTTY && process.stdout.isTTY);
  startServer(PREVIEW_DIRECTORY, previewPort, false);
  await Promise.all([phonePort, previewPort].map(waitForServer));

  console.log(`\nBrowser preview:  http://localhost:${previewPort}`);
  console.log(`Phone (Metro):    http://localhost:${phonePort}`);
  console.log('The first load of each takes a minute or two.\n');
}

void startDevServers();
