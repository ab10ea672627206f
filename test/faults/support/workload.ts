import { randomUUID } from 'node:crypto';

import { queryDatabase } from '@/dev/scripts/database';
import { createServerRoomSync } from '@/lib/sync/createServerRoomSync';
import { buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { createTestDevice } from '@/test/fakeServer/testDevice';
import { waitUntil } from '@/test/fakeServer/waitUntil';

const TAP_INTERVAL_MS = 10;
const TAPS_PER_FLUSH = 5;
const TAPS_PER_CLAIM = 20;
const MAX_CLAIMS_PER_DEVICE = 20;
/** Longer than the 30 s refetch, by which a device recovers a lost event. */
const CONVERGENCE_TIMEOUT_MS = 90_000;

export type Workload = Awaited<ReturnType<typeof startWorkload>>;

export const createServerDevice = (serverUrl: string) =>
  createTestDevice((storages) =>
    createServerRoomSync({ ...storages, serverUrl, createId: randomUUID }),
  );

/** One device for each URL. They share a zikir room and a Cevşen room, and keep writing to both. */
export const startWorkload = async (serverUrls: string[], databaseUrl: string) => {
  const devices = serverUrls.map(createServerDevice);
  const zikirRoom = await devices[0].roomSync.createRoom(buildZikirRoom(1_000_000));
  const taskRoom = await devices[0].roomSync.createRoom({ ...HATIM, type: 'cevsen' });
  for (const [number, { roomSync }] of devices.entries()) {
    for (const { id, code } of [zikirRoom, taskRoom]) {
      await roomSync.joinRoom(code, `Kişi ${number}`);
      roomSync.watchRoom(id);
    }
  }

  let tapCount = 0;
  let claimCount = 0;
  const claimTasks = () => {
    if (claimCount === MAX_CLAIMS_PER_DEVICE) return;
    claimCount += 1;
    devices.forEach(({ roomSync }) => roomSync.takeTask(taskRoom.id));
  };
  const timer = setInterval(() => {
    tapCount += 1;
    devices.forEach(({ roomSync }) => roomSync.countZikir(zikirRoom.id));
    if (tapCount % TAPS_PER_CLAIM === 0) claimTasks();
    // Far more often than the app flushes, so that a fault finds writes in flight.
    if (tapCount % TAPS_PER_FLUSH === 0) devices.forEach(({ roomSync }) => void roomSync.flush());
  }, TAP_INTERVAL_MS);

  const selectRows = (text: string, roomId: string) => queryDatabase(databaseUrl, text, [roomId]);

  const expectConvergence = async () => {
    const shares = await selectRows(
      'SELECT count FROM zikir_share WHERE room_id = $1',
      zikirRoom.id,
    );
    const tasks = await selectRows(
      'SELECT index, assignee_id AS "assigneeId" FROM task WHERE room_id = $1 ORDER BY index',
      taskRoom.id,
    );
    const expectedShares = devices.map(() => ({ count: tapCount }));
    expect(shares).toEqual(expectedShares);
    for (const { getView, isOffline, notices } of devices) {
      expect(getView(zikirRoom.id)).toMatchObject({ shares: expectedShares, pendingWriteCount: 0 });
      expect(getView(taskRoom.id)).toMatchObject({ tasks, pendingWriteCount: 0 });
      // Each claim gave its device one task or one notice, so no task went to two devices.
      expect(notices.filter(({ code }) => code !== 'task_taken')).toEqual([]);
      expect(getView(taskRoom.id).myTasks.length + notices.length).toBe(claimCount);
      expect(isOffline()).toBe(false);
    }
  };

  return {
    devices,
    zikirRoomId: zikirRoom.id,
    stop: () => clearInterval(timer),

    waitForTaps: async (additionalCount: number) => {
      const expectedCount = tapCount + additionalCount;
      await waitUntil(() => expect(tapCount).toBeGreaterThanOrEqual(expectedCount));
    },

    waitUntilOffline: () =>
      waitUntil(() => expect(devices.filter(({ isOffline }) => !isOffline())).toHaveLength(0)),

    /** With no user action, the database and every device hold exactly the taps and the claims. */
    expectConvergence: () => waitUntil(expectConvergence, CONVERGENCE_TIMEOUT_MS),
  };
};
