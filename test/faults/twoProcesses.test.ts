import { randomUUID } from 'node:crypto';

import { LIFTED_RATE_LIMITS, startServer } from '@/dev/scripts/serverProcess';
import { createHttpRoomApi } from '@/lib/api/httpRoomApi';
import { createSocketIoRoomSocket } from '@/lib/api/socketIoRoomSocket';
import { HATIM } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { waitUntil } from '@/test/fakeServer/waitUntil';
import { startPostgres } from '@/test/faults/support/postgres';
import { startRedis } from '@/test/faults/support/redis';
import { createServerDevice, startWorkload, type Workload } from '@/test/faults/support/workload';

jest.setTimeout(180_000);

let postgres;
let redis;
const servers = [];
let workload: Workload | undefined;
const connections = [];

/** A bare client, which unlike the app keeps listening after it is removed. */
const createListener = () => {
  const participantId = randomUUID();
  const getAccess = ({ url }) => ({ serverUrl: url, getParticipantId: async () => participantId });
  const subscribe = async (server, roomIds: string[]) => {
    const events = [];
    const connection = await createSocketIoRoomSocket(getAccess(server)).connect({
      onChanges: (changes) => events.push(changes),
      onRoomDeleted: jest.fn(),
      onDisconnect: jest.fn(),
    });
    connections.push(connection);
    for (const roomId of roomIds) await connection.subscribe(roomId);
    return events;
  };
  return { api: createHttpRoomApi(getAccess(servers[0])), subscribe };
};

/** A member listens on both processes to two rooms of a creator who is on the first process. */
const arrangeListeningMember = async () => {
  const { roomSync } = createServerDevice(servers[0].url);
  const listener = createListener();
  const room = await roomSync.createRoom(HATIM);
  const otherRoom = await roomSync.createRoom(HATIM);
  const { memberId } = await listener.api.joinRoom(room.code, 'Mehmet');
  await listener.api.joinRoom(otherRoom.code, 'Mehmet');
  await waitUntil(() =>
    expect(roomSync.store.getState().roomViews[room.id].members).toHaveLength(2),
  );
  const eventLists = await Promise.all(
    servers.map((server) => listener.subscribe(server, [room.id, otherRoom.id])),
  );

  /** Resolves once both sockets got an event of the other room, which follows any earlier one. */
  const waitForMarker = () =>
    waitUntil(async () => {
      const title = randomUUID();
      roomSync.editRoom(otherRoom.id, { title, note: null, duaDate: null });
      await roomSync.flush();
      const hasMarker = (events) => events.some((event) => event.room.title === title);
      await waitUntil(() => expect(eventLists.map(hasMarker)).toEqual([true, true]), 2000);
    });
  const listRoomEvents = () =>
    eventLists.map((events) => events.filter((event) => event.room.id === room.id));
  return { roomSync, roomId: room.id, memberId, waitForMarker, listRoomEvents };
};

beforeAll(async () => {
  // One at a time, so that afterAll finds everything that started before a failure.
  postgres = await startPostgres();
  redis = await startRedis();
  const env = { ...LIFTED_RATE_LIMITS, REDIS_URL: redis.url };
  while (servers.length < 2) servers.push(await startServer({ databaseUrl: postgres.url, env }));
});

afterEach(() => {
  workload?.stop();
  stopTestDevices();
  connections.splice(0).forEach((connection) => connection.close());
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([redis?.stop(), postgres?.remove()]);
});

it("delivers each process's events to the devices on the other", async () => {
  // Neither device watches the room, so no periodic refetch can stand in for an event.
  const devices = servers.map(({ url }) => createServerDevice(url));
  const { id: roomId, code } = await devices[0].roomSync.createRoom(HATIM);
  await devices[1].roomSync.joinRoom(code, 'Mehmet');

  for (const index of [1, 2, 3, 4, 5, 6]) {
    const [writer, reader] = index % 2 === 0 ? devices : [...devices].reverse();
    writer.roomSync.claimTasks(roomId, [index]);

    await waitUntil(() => expect(reader.getView(roomId).tasks[index - 1].state).toBe('assigned'));
  }
});

it('sends a removed member their removal and then nothing, on both processes', async () => {
  const { roomSync, roomId, memberId, waitForMarker, listRoomEvents } =
    await arrangeListeningMember();

  roomSync.removeMember(roomId, memberId);
  roomSync.takeTask(roomId);
  await roomSync.flush();
  await waitForMarker();

  const removal = { members: [{ id: memberId, removed: true }] };
  expect(listRoomEvents()).toMatchObject([[removal], [removal]]);
});

it('sends no later write to a member who was removed while Redis was down', async () => {
  const { roomSync, roomId, memberId, waitForMarker, listRoomEvents } =
    await arrangeListeningMember();
  await redis.stop();
  roomSync.removeMember(roomId, memberId);
  await roomSync.flush();
  await redis.restart();
  await waitForMarker();

  roomSync.takeTask(roomId);
  await roomSync.flush();
  await waitForMarker();

  expect(
    listRoomEvents()
      .flat()
      .flatMap(({ tasks }) => tasks),
  ).toEqual([]);
});

it('keeps taking writes while Redis is down, and every device converges', async () => {
  const serverUrls = [...servers, ...servers].map(({ url }) => url);
  workload = await startWorkload(serverUrls, postgres.url);
  await workload.waitForTaps(50);

  await redis.stop();
  await workload.waitForTaps(200);
  workload.stop();

  await workload.expectConvergence().finally(redis.restart);
});
