import type { ContentApi } from '@/lib/content/contentApi';
import { createPackStore, type PackStoreOptions } from '@/lib/content/packStore';
import {
  type ContentVersions,
  type ManifestEntry,
  PACK_NAMES,
  type PackName,
  type Packs,
} from '@/lib/content/types';
import { validatePack } from '@/lib/content/validatePack';

/** A pack is held in memory whole, as text and parsed. */
export const MAX_PACK_SIZE_BYTES = 32_000_000;

export interface ContentLibraryOptions extends PackStoreOptions {
  contentApi: ContentApi;
}

export interface UpdateResult {
  updatedPacks: PackName[];
  /** Empty when every pack is as new as the server's. */
  errors: unknown[];
}

export interface ContentLibrary {
  /** Reads and parses the pack on first use. A failed load is not cached. */
  loadPack<Name extends PackName>(name: Name): Promise<Packs[Name]>;
  getLoadedPack<Name extends PackName>(name: Name): Packs[Name] | undefined;
  /** Returns the same object until a version changes. */
  getVersions(): ContentVersions;
  /** `listener` runs when a pack is loaded or replaced. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Never rejects: a pack whose update fails stays as it was. Concurrent calls share one check. */
  checkForUpdates(): Promise<UpdateResult>;
}

export function createContentLibrary(options: ContentLibraryOptions): ContentLibrary {
  const { contentApi, packFiles, bundledVersions } = options;
  const store = createPackStore(options);
  const loadedPacks: Partial<Packs> = {};
  const listeners = new Set<() => void>();
  const lastOperations = new Map<PackName, Promise<unknown>>();
  let versions = bundledVersions;
  let runningCheck: Promise<UpdateResult> | null = null;

  const publishChanges = (): void => {
    for (const name of PACK_NAMES) {
      const version = store.getVersion(name);
      if (version !== versions[name]) versions = { ...versions, [name]: version };
    }
    listeners.forEach((listener) => listener());
  };

  const restoration = store.restoreDownloads().then(publishChanges);

  // Loads and switches of one pack run in call order, so a slow load never undoes an update.
  const enqueueOperation = <Result>(
    name: PackName,
    operation: () => Promise<Result>,
  ): Promise<Result> => {
    const result = (lastOperations.get(name) ?? restoration).then(operation, operation);
    lastOperations.set(name, result);
    return result;
  };

  const readPack = async <Name extends PackName>(name: Name): Promise<Packs[Name]> => {
    const loadedPack = loadedPacks[name];
    if (loadedPack) return loadedPack as Packs[Name];
    const pack: Packs[Name] = JSON.parse(await store.readText(name));
    loadedPacks[name] = pack;
    publishChanges();
    return pack;
  };

  const updatePack = async <Name extends PackName>(
    name: Name,
    { version, sha256, sizeBytes }: ManifestEntry,
  ): Promise<void> => {
    if (sizeBytes > MAX_PACK_SIZE_BYTES) {
      throw new Error(`${name} has ${sizeBytes} bytes; the limit is ${MAX_PACK_SIZE_BYTES}`);
    }
    const text = await contentApi.fetchPackText(name);
    if ((await packFiles.computeSha256(text)) !== sha256) {
      throw new Error(`The download of ${name} does not match the checksum ${sha256}`);
    }
    const pack = await validatePack(JSON.parse(text), name, version);
    await enqueueOperation(name, async () => {
      await store.installDownload(name, { version, sha256 }, text);
      if (loadedPacks[name]) loadedPacks[name] = pack;
      publishChanges();
    });
  };

  const updatePacks = async (): Promise<UpdateResult> => {
    const result: UpdateResult = { updatedPacks: [], errors: [] };
    const recordError = (error: unknown): void => {
      result.errors.push(error);
    };
    await restoration;
    const manifest = await contentApi.fetchManifest().catch(recordError);
    for (const name of PACK_NAMES) {
      const entry = manifest?.packs.find((candidate) => candidate.name === name);
      if (entry && entry.version > store.getVersion(name)) {
        await updatePack(name, entry).then(() => result.updatedPacks.push(name), recordError);
      }
    }
    await store.deleteUnusedFiles().catch(recordError);
    return result;
  };

  return {
    loadPack: (name) => enqueueOperation(name, () => readPack(name)),
    getLoadedPack: (name) => loadedPacks[name],
    getVersions: () => versions,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    checkForUpdates: () => {
      runningCheck ??= updatePacks().finally(() => {
        runningCheck = null;
      });
      return runningCheck;
    },
  };
}
