import { RoomError } from '@/lib/api/roomError';
import type { KeyValueStorage } from '@/lib/storage/versionedStorage';
import { createQueueStorage } from '@/lib/sync/queueStorage';
import { createSnapshotCache, type Snapshot } from '@/lib/sync/snapshotCache';
import { EMPTY_QUEUE, type WriteQueue } from '@/lib/sync/writeQueue';

/** What the device holds of one room. */
export interface StoredRoom {
  /** Null until the first fetch of a room that is known only by its id. */
  snapshot: Snapshot | null;
  queue: WriteQueue;
}

/** The methods that change the storage resolve with whether they succeeded. */
export interface RoomPersistence {
  /** Rejects with `storage_failed`. */
  loadRooms(): Promise<Map<string, StoredRoom>>;
  saveQueue(roomId: string, queue: WriteQueue): Promise<boolean>;
  saveSnapshot(roomId: string, snapshot: Snapshot): Promise<boolean>;
  removeRoom(roomId: string): Promise<boolean>;
}

/** `onFailure` is called once for each run of failures, not for every retry or tap. */
export const createRoomPersistence = (
  storage: KeyValueStorage,
  onFailure: () => void,
): RoomPersistence => {
  const queueStorage = createQueueStorage(storage);
  const snapshotCache = createSnapshotCache(storage);
  // By kind, since a nearly full disk can take a queue and refuse a snapshot.
  const failingKinds = new Set<string>();

  const trackChange = (kind: string, change: Promise<unknown>): Promise<boolean> =>
    change.then(
      () => {
        failingKinds.delete(kind);
        return true;
      },
      () => {
        if (failingKinds.size === 0) onFailure();
        failingKinds.add(kind);
        return false;
      },
    );

  return {
    loadRooms: async () => {
      const [queues, snapshots] = await Promise.all([
        queueStorage.load(),
        snapshotCache.load(),
      ]).catch((cause: unknown) => {
        throw new RoomError('storage_failed', 'Cannot read the stored rooms', { cause });
      });
      return new Map(
        [...snapshots.keys(), ...Object.keys(queues)].map((roomId) => [
          roomId,
          { snapshot: snapshots.get(roomId) ?? null, queue: queues[roomId] ?? EMPTY_QUEUE },
        ]),
      );
    },
    saveQueue: (roomId, queue) => trackChange('queue', queueStorage.save(roomId, queue)),
    saveSnapshot: (roomId, snapshot) =>
      trackChange('snapshot', snapshotCache.save(roomId, snapshot)),
    removeRoom: (roomId) =>
      trackChange(
        'queue',
        Promise.all([queueStorage.remove(roomId), snapshotCache.remove(roomId)]),
      ),
  };
};
