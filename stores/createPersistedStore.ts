import AsyncStorage from '@react-native-async-storage/async-storage';
import type Joi from 'joi';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createVersionedStorage } from '@/lib/storage/versionedStorage';

interface PersistedStoreOptions<State> {
  key: string;
  version: number;
  schema: Joi.Schema;
  initialState: State;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Loads the stored state once, and from then on stores every change. */
  hydrate(): Promise<void>;
  reset(): void;
};

/** Holds the latest failed write of any store, for the app to report. */
export const useStorageErrorStore = create<{ error: unknown }>(() => ({ error: null }));

/** Creates a store of plain data under its own storage key, so that corruption stays local. */
export const createPersistedStore = <State extends object>({
  initialState,
  ...storageOptions
}: PersistedStoreOptions<State>): PersistedStore<State> => {
  const storage = createVersionedStorage<State>({ storage: AsyncStorage, ...storageOptions });
  const store = create<State>(() => initialState);
  let isHydrated = false;

  const hydrate = async (): Promise<void> => {
    if (isHydrated) return;
    const storedState = await storage.read();
    if (isHydrated) return;
    isHydrated = true;
    if (storedState) store.setState(storedState, true);
    store.subscribe((state) => {
      storage.write(state).catch((error: unknown) => useStorageErrorStore.setState({ error }));
    });
  };

  return Object.assign(store, { hydrate, reset: () => store.setState(initialState, true) });
};
