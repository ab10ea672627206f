import type { RoomApi } from '@/lib/api/roomApi';
import { isEviction } from '@/lib/api/roomError';
import type { NewRoom, Room, RoomState } from '@/lib/api/types';
import type { RoomSession } from '@/lib/sync/roomSession';
import type { SessionRegistry } from '@/lib/sync/sessionRegistry';

/**
 * The calls that need the server. Each rejects with a `RoomError`, and is safe to repeat.
 * A room that one resolves with is already in the store.
 */
export interface OnlineActions {
  createRoom(room: NewRoom): Promise<Room>;
  joinRoom(code: string, nickname: string): Promise<Room>;
  /** "Start again". Resolves with the next room. */
  restartRoom(roomId: string, rotateTasks: boolean): Promise<Room>;
  deleteRoom(roomId: string): Promise<void>;
}

interface Options {
  api: RoomApi;
  registry: SessionRegistry;
  createId: () => string;
  /** Rejects while the stored rooms cannot be read. */
  waitUntilLoaded: () => Promise<void>;
}

const drainQueue = async (session: RoomSession | undefined): Promise<void> => {
  const error = await session?.sender.flush();
  if (error) throw error;
};

export const createOnlineActions = (options: Options): OnlineActions => {
  const { api, registry, createId, waitUntilLoaded } = options;
  // A create whose response was lost may have succeeded, so the same input keeps the same id.
  let unansweredCreate: { input: string; id: string } | null = null;

  const adoptRoom = async (state: RoomState): Promise<Room> => {
    await registry.adoptRoom(state);
    return state.room;
  };

  return {
    createRoom: async (room) => {
      await waitUntilLoaded();
      const input = JSON.stringify(room);
      if (unansweredCreate?.input !== input) unansweredCreate = { input, id: createId() };
      const state = await api.createRoom(unansweredCreate.id, room);
      unansweredCreate = null;
      return adoptRoom(state);
    },

    joinRoom: async (code, nickname) => {
      await waitUntilLoaded();
      // A queued leave would otherwise undo this join.
      const sessions = registry.listSessions();
      await drainQueue(
        sessions.find(({ replica }) => replica.getSnapshot()?.state.room.code === code),
      );
      return adoptRoom(await api.joinRoom(code, nickname));
    },

    restartRoom: async (roomId, rotateTasks) => {
      // The write that finishes the room may still be queued.
      await drainQueue(registry.getSession(roomId));
      try {
        const room = await adoptRoom(await api.restartRoom(roomId, createId(), rotateTasks));
        registry.getSession(roomId)?.fetcher.request();
        return room;
      } catch (error) {
        // The fetch evicts the room if the code is about it, and not about a deleted next room.
        if (isEviction(error)) registry.getSession(roomId)?.fetcher.request();
        throw error;
      }
    },

    deleteRoom: async (roomId) => {
      registry.getSession(roomId)?.expectEviction();
      try {
        await api.deleteRoom(roomId);
      } catch (error) {
        // The room is gone for this user either way, as after a delete whose response was lost.
        if (!isEviction(error)) throw error;
      }
      registry.getSession(roomId)?.evict('room_not_found');
    },
  };
};
