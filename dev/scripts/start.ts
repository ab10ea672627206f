/** `npm run dev`: the database, the server, the browser preview and Expo for a phone. */
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, getDatabaseUrl, migrateDatabase } from '@/dev/scripts/database';
import { getServerExecutable } from '@/dev/scripts/serverEnvironment';
import { findFreePort, LIFTED_RATE_LIMITS, startServer } from '@/dev/scripts/serverProcess';
import { DEVELOPMENT_SERVER_PORT } from '@/lib/serverUrl';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PHONE_BUNDLER_PORT = 8081;
const PREVIEW_PORT = 8082;

const findNetworkAddress = (): string =>
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';

const startExpo = (args: string[], options: SpawnOptions): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...process.env },
    ...options,
  });

const startDevelopment = async (): Promise<void> => {
  getServerExecutable('gunicorn');
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  await Promise.all([PHONE_BUNDLER_PORT, PREVIEW_PORT].map((port) => findFreePort(port)));

  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const server = await startServer({
    databaseUrl,
    host: '0.0.0.0',
    port: DEVELOPMENT_SERVER_PORT,
    env: {
      ...LIFTED_RATE_LIMITS,
      ALLOWED_ORIGINS: `${previewUrl} http://127.0.0.1:${PREVIEW_PORT}`,
    },
    onOutput: (text) => process.stderr.write(text),
  });

  const networkAddress = findNetworkAddress();
  console.log(`
  Server           http://${networkAddress}:${DEVELOPMENT_SERVER_PORT}
  Phone (Expo)     http://${networkAddress}:${PHONE_BUNDLER_PORT}
  Browser preview  ${previewUrl}
`);

  // Only the phone's bundler gets the terminal, for its QR code and keyboard commands.
  const bundlers = [
    startExpo(['--web', '--localhost', '--port', String(PREVIEW_PORT)], {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
    startExpo(['--port', String(PHONE_BUNDLER_PORT)], { cwd: ROOT_DIRECTORY, stdio: 'inherit' }),
  ];

  const stopAll = (): void => {
    bundlers.forEach((bundler) => bundler.kill());
    void server.stop();
  };
  bundlers.forEach((bundler) => bundler.once('exit', stopAll));
  process.once('SIGINT', stopAll).once('SIGTERM', stopAll);
};

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
