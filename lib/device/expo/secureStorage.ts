import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/lib/device/secureStorage';

// A backup restored to a second phone must not carry the identity: both phones would share one
// write sequence, and the server would take the writes of one for duplicates.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const expoSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
