import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RoomView } from '@/lib/sync/roomView';

export interface SyncState {
  /** `failed`: the keychain or the storage cannot be read; loading is being retried. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** True from a request that found no server until one that did. Never true before a failure. */
  isOffline: boolean;
  /** By room id. A room that the user is leaving is already absent. */
  roomViews: Record<string, RoomView>;
}

export type SyncStore = StoreApi<SyncState>;

export const createSyncStore = (): SyncStore =>
  createStore<SyncState>(() => ({ loadStatus: 'loading', isOffline: false, roomViews: {} }));

export const setRoomView = (store: SyncStore, roomId: string, view: RoomView | undefined): void => {
  const { roomViews } = store.getState();
  if (roomViews[roomId] === view) return;
  const next = { ...roomViews };
  if (view) next[roomId] = view;
  else delete next[roomId];
  store.setState({ roomViews: next });
};
