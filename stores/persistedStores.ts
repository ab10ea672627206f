import { useCounterStore } from '@/stores/counterStore';
import { useHistoryStore } from '@/stores/historyStore';
import { useInviteStore } from '@/stores/inviteStore';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';
import { useProfileStore } from '@/stores/profileStore';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';
import { useReadingStore } from '@/stores/readingStore';
import { useReflectionStore } from '@/stores/reflectionStore';

const SETTINGS_STORES = [
  useProfileStore,
  usePrayerSettingsStore,
  useReaderPreferencesStore,
  useInviteStore,
];
const PERSONAL_DATA_STORES = [
  useHistoryStore,
  useCounterStore,
  useReadingStore,
  useReflectionStore,
];

export const PERSISTED_STORES = [...SETTINGS_STORES, ...PERSONAL_DATA_STORES];

export const hydrateStores = async (): Promise<void> => {
  await Promise.all(PERSISTED_STORES.map((store) => store.hydrate()));
};

/** "Reset local data". The identity, the rooms and their unsent writes are stored elsewhere. */
export const resetPersonalData = (): void => PERSONAL_DATA_STORES.forEach((store) => store.reset());
