export const createFakeSecureStorage = () => {
  const secureStorage = {
    items: new Map<string, string>(),
    /** While true every call rejects, as the keychain does before the first unlock. */
    isLocked: false,
    getItem: async (key: string) => {
      if (secureStorage.isLocked) throw new Error('Keychain is locked');
      return secureStorage.items.get(key) ?? null;
    },
    setItem: async (key: string, value: string) => {
      if (secureStorage.isLocked) throw new Error('Keychain is locked');
      secureStorage.items.set(key, value);
    },
  };
  return secureStorage;
};
