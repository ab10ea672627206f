import Joi from 'joi';

import { isRoomState } from '@/lib/api/responseGuards';
import type { RoomState } from '@/lib/api/types';
import {
  createVersionedStorage,
  type KeyValueStorage,
  type VersionedStorage,
} from '@/lib/storage/versionedStorage';

// Android allows 2 MB a row and 6 MB in all, half of which is left to the other stores.
// A record takes about 220 bytes, and a zikir room has two for every present or past member.
const MAX_ROOM_RECORD_COUNT = 8000;
const MAX_TOTAL_RECORD_COUNT = 13_000;

export interface Snapshot {
  state: RoomState;
  /** The room's revision at the last fetch. `state` has every change up to it. */
  fetchedRevision: number;
}

export interface SnapshotCache {
  load(): Promise<Map<string, Snapshot>>;
  save(roomId: string, snapshot: Snapshot): Promise<void>;
  remove(roomId: string): Promise<void>;
}

// Checking thousands of records with joi would delay every launch; the envelope is enough.
const snapshotSchema = Joi.object({
  fetchedRevision: Joi.number().required(),
  state: Joi.any()
    .required()
    .custom((state, helpers) => (isRoomState(state) ? state : helpers.error('any.invalid'))),
});

const countRecords = ({ members, tasks, shares }: RoomState): number =>
  1 + members.length + tasks.length + shares.length;

/** Open rooms first, then the most recently changed, while they fit the budget. */
const selectCachedRoomIds = (states: RoomState[]): string[] => {
  let totalRecordCount = 0;
  return states
    .filter((state) => countRecords(state) <= MAX_ROOM_RECORD_COUNT)
    .sort(
      (a, b) =>
        Number(b.room.status === 'open') - Number(a.room.status === 'open') ||
        Date.parse(b.room.updatedAt) - Date.parse(a.room.updatedAt),
    )
    .filter((state) => {
      totalRecordCount += countRecords(state);
      return totalRecordCount <= MAX_TOTAL_RECORD_COUNT;
    })
    .map(({ room }) => room.id);
};

/** One stored value a room. A room that does not fit is fetched again on the next launch. */
export const createSnapshotCache = (storage: KeyValueStorage): SnapshotCache => {
  const storedRoomIds = createVersionedStorage<string[]>({
    storage,
    key: 'halka.cachedRoomIds',
    version: 1,
    schema: Joi.array().items(Joi.string()),
  });
  const storedSnapshots = new Map<string, VersionedStorage<Snapshot>>();
  const cachedStates = new Map<string, RoomState>();

  const getStoredSnapshot = (roomId: string): VersionedStorage<Snapshot> => {
    const key = `halka.room.${roomId}`;
    const stored =
      storedSnapshots.get(roomId) ??
      createVersionedStorage<Snapshot>({ storage, key, version: 1, schema: snapshotSchema });
    storedSnapshots.set(roomId, stored);
    return stored;
  };

  const removeSnapshot = (roomId: string): Promise<void> => {
    cachedStates.delete(roomId);
    return getStoredSnapshot(roomId).remove();
  };

  const writeRoomIds = (): Promise<void> => storedRoomIds.write([...cachedStates.keys()]);

  return {
    load: async () => {
      const snapshots = new Map<string, Snapshot>();
      const loadSnapshot = async (roomId: string): Promise<void> => {
        const snapshot = await getStoredSnapshot(roomId).read();
        if (!snapshot) return;
        snapshots.set(roomId, snapshot);
        cachedStates.set(roomId, snapshot.state);
      };
      await Promise.all(((await storedRoomIds.read()) ?? []).map(loadSnapshot));
      return snapshots;
    },

    save: async (roomId, snapshot) => {
      cachedStates.set(roomId, snapshot.state);
      const keptIds = new Set(selectCachedRoomIds([...cachedStates.values()]));
      const removals = [...cachedStates.keys()]
        .filter((id) => !keptIds.has(id))
        .map(removeSnapshot);
      const writes = keptIds.has(roomId) ? [getStoredSnapshot(roomId).write(snapshot)] : [];
      await Promise.all([...removals, ...writes, writeRoomIds()]);
    },

    remove: async (roomId) => {
      await Promise.all([removeSnapshot(roomId), writeRoomIds()]);
    },
  };
};
