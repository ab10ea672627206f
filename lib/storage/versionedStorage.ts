import type Joi from 'joi';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface VersionedStorageOptions {
  storage: KeyValueStorage;
  key: string;
  version: number;
  schema: Joi.Schema;
}

export interface VersionedStorage<Value> {
  /**
   * Resolves to null when `key` is absent or corrupt. A corrupt value moves to `<key>.corrupt`.
   * Rejects when the storage itself fails, which must not be mistaken for an absent value.
   */
  read(): Promise<Value | null>;
  /** Resolves once `value`, or a value written after it, is stored. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Stores one value as `{version, value}` JSON. Operations on it run in call order. */
export const createVersionedStorage = <Value>({
  storage,
  key,
  version,
  schema,
}: VersionedStorageOptions): VersionedStorage<Value> => {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let queuedWrite: { value: Value; completion: Promise<void> } | null = null;

  const enqueue = <Result>(operation: () => Promise<Result>): Promise<Result> => {
    queuedWrite = null;
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };

  const parseRecord = (text: string): Value => {
    const record = JSON.parse(text) as { version: unknown; value: Value };
    if (record.version !== version) {
      throw new Error(`${key} has version ${String(record.version)}; expected ${version}`);
    }
    const { error } = schema.required().validate(record.value, { convert: false });
    if (error) throw error;
    return record.value;
  };

  const readValue = async (): Promise<Value | null> => {
    const text = await storage.getItem(key);
    if (text === null) return null;
    try {
      return parseRecord(text);
    } catch {
      await storage.setItem(`${key}.corrupt`, text);
      await storage.removeItem(key);
      return null;
    }
  };

  // Writes that queue behind a running one collapse into the latest, so rapid taps stay cheap.
  const writeValue = (value: Value): Promise<void> => {
    if (queuedWrite) {
      queuedWrite.value = value;
      return queuedWrite.completion;
    }
    const write = {
      value,
      completion: enqueue(async (): Promise<void> => {
        if (queuedWrite === write) queuedWrite = null;
        await storage.setItem(key, JSON.stringify({ version, value: write.value }));
      }),
    };
    queuedWrite = write;
    return write.completion;
  };

  return {
    read: () => enqueue(readValue),
    write: writeValue,
    remove: () => enqueue(() => storage.removeItem(key)),
  };
};
