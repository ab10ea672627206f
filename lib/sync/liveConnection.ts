import { isEviction } from '@/lib/api/roomError';
import type { RoomConnection, RoomSocket } from '@/lib/api/roomSocket';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import type { RoomSession } from '@/lib/sync/roomSession';
import type { SessionRegistry } from '@/lib/sync/sessionRegistry';

/** Keeps a socket open, and subscribed, exactly while there are rooms that need events. */
export interface LiveConnection {
  /** Call when the result of `listLiveSessions` may have changed. */
  update(): void;
  skipDelay(): void;
  stop(): void;
}

interface Options {
  socket: RoomSocket;
  registry: SessionRegistry;
  listLiveSessions: () => RoomSession[];
  /** The socket connected, failed to connect, or was lost. */
  onConnectionChange: () => void;
}

export const createLiveConnection = (options: Options): LiveConnection => {
  const { socket, registry, listLiveSessions, onConnectionChange } = options;
  let connection: RoomConnection | null = null;
  // By session, not by room id: leaving ends a subscription, and a rejoin needs a new one.
  const subscribedSessions = new Set<RoomSession>();
  let isStopped = false;

  const closeConnection = (): void => {
    connection?.close();
    connection = null;
    subscribedSessions.clear();
  };

  const openConnection = async (): Promise<void> => {
    try {
      connection = await socket.connect({
        onChanges: (changes) => registry.getSession(changes.room.id)?.replica.applyChanges(changes),
        onRoomDeleted: (roomId) => registry.getSession(roomId)?.evict('room_not_found'),
        onDisconnect: () => {
          closeConnection();
          task.schedule();
          onConnectionChange();
        },
      });
    } finally {
      if (isStopped) closeConnection();
      else onConnectionChange();
    }
  };

  const subscribeSession = async (current: RoomConnection, session: RoomSession): Promise<void> => {
    try {
      await current.subscribe(session.replica.roomId);
    } catch (error) {
      if (isEviction(error)) return session.evict(error.code);
      // An unanswered subscription may mean a half-open connection, so the retry opens a new one.
      if (current === connection) closeConnection();
      throw error;
    }
    if (current !== connection) return;
    subscribedSessions.add(session);
    // Changes made before the subscription have no event.
    session.fetcher.requestFullFetch();
  };

  const task = createRetryingTask(async () => {
    if (listLiveSessions().length === 0) return closeConnection();
    if (!connection) await openConnection();
    const current = connection;
    if (!current) return;
    const sessions = listLiveSessions().filter((session) => !subscribedSessions.has(session));
    await Promise.all(sessions.map((session) => subscribeSession(current, session)));
  });

  return {
    update: task.request,
    skipDelay: task.skipDelay,
    stop: () => {
      isStopped = true;
      task.stop();
      closeConnection();
    },
  };
};
