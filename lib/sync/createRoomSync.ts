import type { RoomApi } from '@/lib/api/roomApi';
import type { RoomSocket } from '@/lib/api/roomSocket';
import type { Identity } from '@/lib/identity/identity';
import type { KeyValueStorage } from '@/lib/storage/versionedStorage';
import { createLiveConnection } from '@/lib/sync/liveConnection';
import { monitorReachability } from '@/lib/sync/monitorReachability';
import type { NoticeListener } from '@/lib/sync/notices';
import { createOnlineActions } from '@/lib/sync/onlineActions';
import { reconcileRooms } from '@/lib/sync/reconcileRooms';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { createRoomLoader } from '@/lib/sync/roomLoader';
import { createRoomPersistence } from '@/lib/sync/roomPersistence';
import type { RoomSession } from '@/lib/sync/roomSession';
import type { RoomSync } from '@/lib/sync/roomSync';
import { createRoomWatcher } from '@/lib/sync/roomWatcher';
import { createSessionRegistry } from '@/lib/sync/sessionRegistry';
import { createSyncStore } from '@/lib/sync/syncStore';
import { createWriteActions } from '@/lib/sync/writeActions';

/** A finished room stays subscribed this long, so that "Start again" reaches its members live. */
const RESTART_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

export interface RoomSyncOptions {
  api: RoomApi;
  socket: RoomSocket;
  identity: Identity;
  storage: KeyValueStorage;
  /** Returns a random UUID. */
  createId: () => string;
}

export const createRoomSync = (options: RoomSyncOptions): RoomSync => {
  const { socket, identity, storage, createId } = options;
  const store = createSyncStore();
  const noticeListeners = new Set<NoticeListener>();
  let isForeground = true;

  const emitNotice: NoticeListener = (notice) =>
    noticeListeners.forEach((listener) => listener(notice));

  const skipRetryDelays = (): void => {
    reconciler.skipDelay();
    liveConnection.skipDelay();
    for (const { fetcher, sender } of registry.listSessions()) {
      fetcher.skipDelay();
      sender.skipDelay();
    }
  };

  const handleReachability = (isReachable: boolean): void => {
    if (store.getState().isOffline === !isReachable) return;
    store.setState({ isOffline: !isReachable });
    // While offline, the reconciler's retries are the probe for the server's return.
    if (isReachable) skipRetryDelays();
    else reconciler.schedule();
  };

  const needsEvents = ({ replica }: RoomSession): boolean => {
    const room = replica.getSnapshot()?.state.room;
    if (!room || !isForeground) return false;
    if (room.status === 'open' || watcher.isWatched(room.id)) return true;
    return room.nextRoomId === null && Date.now() - Date.parse(room.updatedAt) < RESTART_WINDOW_MS;
  };

  const api = monitorReachability(options.api, handleReachability);
  const persistence = createRoomPersistence(storage, () => emitNotice({ kind: 'storageFailed' }));
  const registry = createSessionRegistry({
    api,
    persistence,
    emitNotice,
    store,
    onRoomsChanged: () => liveConnection.update(),
    onNextRoomRecorded: () => reconciler.request(),
  });
  const reconciler = createRetryingTask(async () => {
    const isLoaded = store.getState().loadStatus === 'loaded';
    if (isLoaded && (await identity.hasParticipantId())) await reconcileRooms(api, registry);
  });
  const liveConnection = createLiveConnection({
    socket,
    registry,
    listLiveSessions: () => registry.listSessions().filter(needsEvents),
    onConnectionChange: () => void reconciler.runNow(),
  });
  const watcher = createRoomWatcher((roomId) => {
    if (isForeground) registry.getSession(roomId)?.fetcher.request();
  });
  const loader = createRoomLoader({
    identity,
    persistence,
    registry,
    store,
    onLoaded: reconciler.request,
  });

  const waitUntilLoaded = async (): Promise<void> => {
    const error = await loader.runNow();
    if (error) throw error;
  };

  const flush = async (): Promise<void> => {
    await Promise.all(registry.listSessions().map(({ sender }) => sender.flush()));
  };

  return {
    ...createWriteActions({ store, registry, createId, emitNotice }),
    ...createOnlineActions({ api, registry, createId, waitUntilLoaded }),
    store,
    flush,

    start: async () => {
      await loader.runNow();
    },

    setForeground: (value) => {
      if (isForeground === value) return;
      isForeground = value;
      if (isForeground) {
        loader.skipDelay();
        skipRetryDelays();
        reconciler.request();
      } else {
        registry.listSessions().forEach(({ replica }) => void replica.saveSnapshot());
        void flush();
      }
      liveConnection.update();
    },

    watchRoom: (roomId) => {
      const endWatch = watcher.watchRoom(roomId);
      liveConnection.update();
      return () => {
        endWatch();
        void registry.getSession(roomId)?.sender.flush();
      };
    },

    refresh: async () => {
      skipRetryDelays();
      await reconciler.runNow();
    },

    subscribeToNotices: (listener) => {
      noticeListeners.add(listener);
      return () => void noticeListeners.delete(listener);
    },

    stop: () =>
      [loader, reconciler, liveConnection, watcher, registry].forEach((part) => part.stop()),
  };
};
