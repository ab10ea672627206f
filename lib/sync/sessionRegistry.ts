import type { RoomState } from '@/lib/api/types';
import type { StoredRoom } from '@/lib/sync/roomPersistence';
import {
  createRoomSession,
  type RoomSession,
  type SessionDependencies,
} from '@/lib/sync/roomSession';
import { buildRoomView } from '@/lib/sync/roomView';
import { setRoomView, type SyncStore } from '@/lib/sync/syncStore';
import { EMPTY_QUEUE, hasPendingLeave } from '@/lib/sync/writeQueue';

/** Holds the session of every stored room, and keeps its view in the store. */
export interface SessionRegistry {
  getSession(roomId: string): RoomSession | undefined;
  listSessions(): RoomSession[];
  /** Opens a room from storage or, without `stored`, one that is known only by its id. */
  openRoom(roomId: string, stored?: StoredRoom): void;
  /** Opens a room from the snapshot that a create, join or restart returned. */
  adoptRoom(state: RoomState): Promise<void>;
  stop(): void;
}

interface Options extends SessionDependencies {
  store: SyncStore;
  /** A room got its first snapshot, or was evicted. */
  onRoomsChanged: () => void;
  onNextRoomRecorded: () => void;
}

export const createSessionRegistry = (options: Options): SessionRegistry => {
  const { api, persistence, emitNotice, store } = options;
  const sessions = new Map<string, RoomSession>();
  let isStopped = false;

  const publishView = ({ replica }: RoomSession): void => {
    const state = replica.getSnapshot()?.state;
    const queue = replica.getQueue();
    const previous = store.getState().roomViews[replica.roomId];
    const view = state && buildRoomView(state, queue, previous);
    // A finished room refuses a leave, so it stays listed.
    const isLeaving = hasPendingLeave(queue) && state?.room.status === 'open';
    setRoomView(store, replica.roomId, isLeaving ? undefined : view);
    if (view && !previous) options.onRoomsChanged();
    if (previous && view?.room.nextRoomId && !previous.room.nextRoomId) {
      options.onNextRoomRecorded();
    }
  };

  const openSession = (roomId: string, stored: StoredRoom, hasFetched: boolean): void => {
    if (isStopped) return;
    // A response to the replaced session's requests may predate a rejoin, and must be ignored.
    sessions.get(roomId)?.stop();
    const session = createRoomSession({
      api,
      persistence,
      emitNotice,
      roomId,
      stored,
      hasFetched,
      onChange: () => publishView(session),
      onEvicted: () => {
        sessions.delete(roomId);
        setRoomView(store, roomId, undefined);
        options.onRoomsChanged();
      },
    });
    sessions.set(roomId, session);
    publishView(session);
    if (!stored.snapshot) session.fetcher.request();
    void session.sender.flush();
  };

  return {
    getSession: (roomId) => sessions.get(roomId),
    listSessions: () => [...sessions.values()],

    openRoom: (roomId, stored = { snapshot: null, queue: EMPTY_QUEUE }) =>
      openSession(roomId, stored, false),

    adoptRoom: async (state) => {
      if (isStopped) return;
      const roomId = state.room.id;
      const snapshot = { state, fetchedRevision: state.room.revision };
      const queue = sessions.get(roomId)?.replica.getQueue() ?? EMPTY_QUEUE;
      openSession(roomId, { snapshot, queue }, true);
      options.onRoomsChanged();
      await persistence.saveSnapshot(roomId, snapshot);
    },

    stop: () => {
      isStopped = true;
      sessions.forEach((session) => session.stop());
    },
  };
};
