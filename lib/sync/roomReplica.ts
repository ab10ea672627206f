import type { RoomChanges, RoomState } from '@/lib/api/types';
import { mergeChanges } from '@/lib/rooms/mergeChanges';
import { reuseRecords } from '@/lib/sync/reuseRecords';
import type { RoomPersistence, StoredRoom } from '@/lib/sync/roomPersistence';
import type { Snapshot } from '@/lib/sync/snapshotCache';
import type { WriteQueue } from '@/lib/sync/writeQueue';

/** A busy room has four events a second, and a lost one is fetched again, so saving can wait. */
const EVENT_SAVE_DELAY_MS = 5000;

/** The device's copy of one room, in memory and in storage. */
export interface RoomReplica {
  readonly roomId: string;
  getSnapshot(): Snapshot | null;
  getQueue(): WriteQueue;
  /** Resolves with whether the queue was stored. */
  setQueue(queue: WriteQueue): Promise<boolean>;
  /** Merges an event or a write's response into the confirmed state. */
  applyChanges(changes: RoomChanges | RoomState): void;
  /** Replaces the confirmed state, keeping whatever arrives while `fetchState` runs. */
  applyFullFetch(fetchState: () => Promise<RoomState>): Promise<void>;
  applyIncrementalFetch(changes: RoomState): void;
  saveSnapshot(): Promise<void>;
  /** After this the replica ignores every change, so a late response cannot restore the room. */
  close(): void;
  isClosed(): boolean;
}

const mergeIntoState = (state: RoomState, changes: RoomChanges | RoomState): RoomState => ({
  ...mergeChanges(state, changes),
  lastSequence: Math.max(state.lastSequence, 'lastSequence' in changes ? changes.lastSequence : 0),
});

export const createRoomReplica = (
  roomId: string,
  stored: StoredRoom,
  persistence: RoomPersistence,
  onChange: () => void,
): RoomReplica => {
  let { snapshot, queue } = stored;
  let changesDuringFetch: RoomChanges[] | null = null;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const clearSaveTimer = (): void => {
    clearTimeout(saveTimer);
    saveTimer = undefined;
  };

  const saveSnapshot = async (): Promise<void> => {
    if (saveTimer === undefined || !snapshot) return;
    clearSaveTimer();
    await persistence.saveSnapshot(roomId, snapshot);
  };

  const setSnapshot = (next: Snapshot): void => {
    if (isClosed) return;
    snapshot = next;
    saveTimer ??= setTimeout(saveSnapshot, EVENT_SAVE_DELAY_MS);
    onChange();
  };

  return {
    roomId,
    getSnapshot: () => snapshot,
    getQueue: () => queue,

    setQueue: async (next) => {
      if (isClosed) return false;
      queue = next;
      const saving = persistence.saveQueue(roomId, next);
      onChange();
      return saving;
    },

    applyChanges: (changes) => {
      changesDuringFetch?.push(changes);
      if (snapshot) setSnapshot({ ...snapshot, state: mergeIntoState(snapshot.state, changes) });
    },

    applyFullFetch: async (fetchState) => {
      const changes: RoomChanges[] = [];
      changesDuringFetch = changes;
      const fetched = await fetchState().finally(() => {
        changesDuringFetch = null;
      });
      const merged = changes.reduce(mergeIntoState, fetched);
      // With the view's records and these being the same objects, a tap compares no fields.
      const state = { ...merged, ...reuseRecords(snapshot?.state ?? merged, merged) };
      setSnapshot({ state, fetchedRevision: fetched.room.revision });
    },

    applyIncrementalFetch: (changes) => {
      if (!snapshot || changes.room.revision <= snapshot.fetchedRevision) return;
      const state = mergeIntoState(snapshot.state, changes);
      setSnapshot({ state, fetchedRevision: changes.room.revision });
    },

    saveSnapshot,

    close: () => {
      isClosed = true;
      clearSaveTimer();
    },
    isClosed: () => isClosed,
  };
};
