import type { SecureStorage } from '@/lib/device/secureStorage';

const KEY_PREFIX = 'secure:';

/** A browser has no keychain, so the preview keeps its secrets in `localStorage`. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
};
