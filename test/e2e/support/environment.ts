import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { startTemporaryServer } from '@/dev/scripts/serverProcess';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../../dev');

/** Exports and serves the preview. Returns its address and a function that stops it. */
const startPreview = async (): Promise<{ url: string; stop(): void }> => {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
};

/**
 * Starts the real server on a temporary database, and the preview unless E2E_PREVIEW_URL names a
 * running one. Publishes the addresses in the environment, and returns the teardown.
 */
export const startEnvironment = async (): Promise<() => Promise<void>> => {
  const preview = process.env.E2E_PREVIEW_URL ? null : await startPreview();
  const previewUrl = (process.env.E2E_PREVIEW_URL ??= preview?.url ?? '');
  const server = await startTemporaryServer({ ALLOWED_ORIGINS: previewUrl });
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATABASE_URL = server.databaseUrl;

  return async () => {
    preview?.stop();
    await server.stop();
  };
};
