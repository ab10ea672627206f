/** The keychain or keystore. A failed read rejects; only a missing key resolves with null. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
