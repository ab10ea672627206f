import { useHistoryStore } from '@/stores/historyStore';
import { useProfileStore } from '@/stores/profileStore';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';
import { useReadingStore } from '@/stores/readingStore';

const SETTINGS_STORES = [useProfileStore, useReaderPreferencesStore];
const PERSONAL_DATA_STORES = [useHistoryStore, useReadingStore];

export const PERSISTED_STORES = [...SETTINGS_STORES, ...PERSONAL_DATA_STORES];

export const hydrateStores = async (): Promise<void> => {
  await Promise.all(PERSISTED_STORES.map((store) => store.hydrate()));
};

/** "Reset local data". The identity, the rooms and their unsent writes are stored elsewhere. */
export const resetPersonalData = (): void => PERSONAL_DATA_STORES.forEach((store) => store.reset());
