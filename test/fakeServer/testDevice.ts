import type { SecureStorage } from '@/lib/device/secureStorage';
import type { KeyValueStorage } from '@/lib/storage/versionedStorage';
import type { SyncNotice } from '@/lib/sync/notices';
import type { RoomSync } from '@/lib/sync/roomSync';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';
import { createFakeSecureStorage } from '@/test/fakes/secureStorage';

const runningSyncs = new Set<RoomSync>();

/** Ends the timers and sockets of every device. Call it after each test. */
export const stopTestDevices = () => {
  runningSyncs.forEach((roomSync) => roomSync.stop());
  runningSyncs.clear();
};

/** A phone with in-memory storage, whose app can be killed and started again. */
export const createTestDevice = (
  createSync: (storages: { storage: KeyValueStorage; secureStorage: SecureStorage }) => RoomSync,
) => {
  const storage = createFakeKeyValueStorage();
  const secureStorage = createFakeSecureStorage();
  const notices: SyncNotice[] = [];
  let launchCount = 0;

  const launchApp = () => {
    const launchNumber = ++launchCount;
    // A killed process finishes none of its storage calls.
    const guardCall =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      (...args: Args) =>
        launchNumber === launchCount ? call(...args) : new Promise<Result>(() => undefined);
    const roomSync = createSync({
      secureStorage,
      storage: {
        getItem: guardCall((key: string) => storage.getItem(key)),
        setItem: guardCall((key: string, value: string) => storage.setItem(key, value)),
        removeItem: guardCall((key: string) => storage.removeItem(key)),
      },
    });
    roomSync.subscribeToNotices((notice) => notices.push(notice));
    runningSyncs.add(roomSync);
    return roomSync;
  };

  const device = {
    storage,
    secureStorage,
    /** Every notice so far, across restarts. */
    notices,
    roomSync: launchApp(),

    /** Throws if the device does not show the room. */
    getView: (roomId: string) => {
      const view = device.roomSync.store.getState().roomViews[roomId];
      if (!view) throw new Error(`The device has no view of room ${roomId}`);
      return view;
    },
    getRoomIds: () => Object.keys(device.roomSync.store.getState().roomViews),
    isOffline: () => device.roomSync.store.getState().isOffline,

    restartApp: async () => {
      device.roomSync.stop();
      device.roomSync = launchApp();
      await device.roomSync.start();
    },
  };
  return device;
};
