import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY, runExpoExport } from '../../scripts/expo-cli';

/** Exports the preview and serves it on a free port, unless PREVIEW_URL is set. Returns the teardown. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  runExpoExport(PREVIEW_DIRECTORY, ['--platform', 'web']);
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
