import { Client } from 'pg';

import { queryDatabase } from '@/dev/scripts/database';
import { findFreePort, LIFTED_RATE_LIMITS, startServer } from '@/dev/scripts/serverProcess';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { waitUntil } from '@/test/fakeServer/waitUntil';
import { startFaultProxy } from '@/test/faults/support/faultProxy';
import { startPostgres } from '@/test/faults/support/postgres';
import { startWorkload, type Workload } from '@/test/faults/support/workload';

const DEVICE_COUNT = 4;

jest.setTimeout(180_000);

let postgres;
let server;
let port: number;
let proxy;
let workload: Workload;

const launchServer = async () => {
  server = await startServer({ databaseUrl: postgres.url, port, env: LIFTED_RATE_LIMITS });
};

const startDevices = async (serverUrl: string) => {
  workload = await startWorkload(Array(DEVICE_COUNT).fill(serverUrl), postgres.url);
  await workload.waitForTaps(50);
};

/** Locks the shares until a write waits for them, having already advanced its sequence. */
const holdWriteInTransaction = async () => {
  const client = new Client({ connectionString: postgres.url });
  const connectionErrors = [];
  client.on('error', (error) => connectionErrors.push(error));
  await client.connect();
  await client.query('BEGIN; LOCK TABLE zikir_share IN SHARE MODE');
  const blockedQuery =
    "SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'zikir_share'::regclass";
  await waitUntil(async () =>
    expect(await queryDatabase(postgres.url, blockedQuery)).not.toEqual([]),
  );
  return () => client.end();
};

beforeAll(async () => {
  postgres = await startPostgres();
  port = await findFreePort();
  await launchServer();
  proxy = await startFaultProxy(server.url);
});

afterEach(() => {
  workload?.stop();
  stopTestDevices();
  proxy?.reset();
});

afterAll(async () => {
  await server?.stop();
  await proxy?.stop();
  await postgres?.remove();
});

it('loses and repeats nothing when the server is killed in mid-transaction', async () => {
  await startDevices(server.url);
  const releaseLock = await holdWriteInTransaction();

  await server.kill();
  await releaseLock();
  await workload.waitUntilOffline();
  await workload.waitForTaps(50);
  workload.stop();
  await launchServer();

  await workload.expectConvergence();
});

it('loses and repeats nothing when the server is killed three times under load', async () => {
  await startDevices(server.url);

  for (let killCount = 0; killCount < 3; killCount += 1) {
    await server.kill();
    await launchServer();
    await workload.waitForTaps(50);
  }
  workload.stop();

  await workload.expectConvergence();
});

it('loses and repeats nothing when PostgreSQL crashes in mid-transaction', async () => {
  await startDevices(server.url);
  const releaseLock = await holdWriteInTransaction();

  await postgres.crash();
  await releaseLock();
  await workload.waitUntilOffline();
  await workload.waitForTaps(50);
  workload.stop();
  await postgres.restart();

  await workload.expectConvergence();
});

it('applies each write once when every third response is dropped after its commit', async () => {
  await startDevices(proxy.url);
  let requestCount = 0;

  proxy.chooseFault = () => (++requestCount % 3 === 0 ? 'dropResponse' : null);
  await waitUntil(() => expect(proxy.faultCount).toBeGreaterThan(60));
  workload.stop();

  await workload.expectConvergence();
});

it('applies each write once when the apps are killed while responses are dropped', async () => {
  await startDevices(proxy.url);
  proxy.chooseFault = () => 'dropResponse';
  await waitUntil(() => expect(proxy.faultCount).toBeGreaterThan(20));
  workload.stop();
  await Promise.all(workload.devices.map(({ roomSync }) => roomSync.flush()));

  await Promise.all(workload.devices.map(({ restartApp }) => restartApp()));
  proxy.chooseFault = () => null;

  await workload.expectConvergence();
});

it.each([200, 404, 502])("drops no write on a proxy's page with status %d", async (status) => {
  await startDevices(proxy.url);

  proxy.chooseFault = () => ({ status, body: '<html>Proxy</html>' });
  await waitUntil(() => expect(proxy.faultCount).toBeGreaterThan(20));
  workload.stop();
  proxy.chooseFault = () => null;

  await workload.expectConvergence();
});

it('resumes live events after a graceful restart of the server', async () => {
  await startDevices(server.url);
  workload.stop();
  await workload.expectConvergence();
  const [writer, reader] = workload.devices;
  // Without a watch there is no periodic refetch, so only the socket can bring the change.
  await reader.restartApp();

  await server.stop();
  await launchServer();

  for (const title of ['Birinci', 'İkinci']) {
    writer.roomSync.editRoom(workload.zikirRoomId, { title, note: null, duaDate: null });
    await waitUntil(() => expect(reader.getView(workload.zikirRoomId).room.title).toBe(title));
  }
});
