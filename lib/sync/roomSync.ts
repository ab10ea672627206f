import type { NoticeListener } from '@/lib/sync/notices';
import type { OnlineActions } from '@/lib/sync/onlineActions';
import type { SyncStore } from '@/lib/sync/syncStore';
import type { WriteActions } from '@/lib/sync/writeActions';

/** The rooms of this device, kept in step with the server. No method uses `this`. */
export interface RoomSync extends WriteActions, OnlineActions {
  store: Pick<SyncStore, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Loads the stored rooms and starts syncing. Resolves after the first attempt to load. */
  start(): Promise<void>;
  /** In the background the socket is closed, after everything is stored and flushed. */
  setForeground(isForeground: boolean): void;
  /** Call while a room is on screen. The returned function ends the watch and flushes the room. */
  watchRoom(roomId: string): () => void;
  /** Sends every queued write now. Resolves after the attempt; failures keep being retried. */
  flush(): Promise<void>;
  /** Checks the room list and every changed room now, as for pull to refresh. */
  refresh(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToNotices(listener: NoticeListener): () => void;
  /** Ends every timer and the socket for good, as the end of the process would. */
  stop(): void;
}
