import Joi from 'joi';

import { positiveIntegerSchema } from '@/lib/content/packSchemas';
import {
  type ContentVersions,
  PACK_NAMES,
  type PackName,
  type PackRevision,
} from '@/lib/content/types';
import type { PackFiles } from '@/lib/device/packFiles';
import { createVersionedStorage, type KeyValueStorage } from '@/lib/storage/versionedStorage';

type Downloads = Partial<Record<PackName, PackRevision>>;

const downloadsSchema = Joi.object().pattern(
  Joi.string(),
  Joi.object({ version: positiveIntegerSchema.required(), sha256: Joi.string().required() }),
);

export interface PackStoreOptions {
  packFiles: PackFiles;
  storage: KeyValueStorage;
  bundledVersions: ContentVersions;
}

/** Decides which file holds each pack: a verified download, or else the bundled one. */
export interface PackStore {
  /** Reads the record of downloads. It must resolve before the other asynchronous methods run. */
  restoreDownloads(): Promise<void>;
  getVersion(name: PackName): number;
  readText(name: PackName): Promise<string>;
  /** Writing the record is the commit point: a failure before it changes nothing in use. */
  installDownload(name: PackName, revision: PackRevision, text: string): Promise<void>;
  deleteUnusedFiles(): Promise<void>;
}

function getFileName(name: PackName, { version }: PackRevision): string {
  return `${name}-${version}.pack`;
}

export function createPackStore({
  packFiles,
  storage,
  bundledVersions,
}: PackStoreOptions): PackStore {
  const downloadsStorage = createVersionedStorage<Downloads>({
    storage,
    key: 'contentVersions',
    version: 1,
    schema: downloadsSchema,
  });
  const downloads: Downloads = {};

  const readVerifiedFile = async (name: PackName, revision: PackRevision): Promise<string> => {
    const fileName = getFileName(name, revision);
    const text = await packFiles.readDownloaded(fileName);
    if ((await packFiles.computeSha256(text)) !== revision.sha256) {
      throw new Error(`${fileName} does not match the checksum ${revision.sha256}`);
    }
    return text;
  };

  return {
    restoreDownloads: async () => {
      // Without the record the bundled packs serve, and the next update check downloads again.
      const storedDownloads = await downloadsStorage.read().catch(() => null);
      for (const name of PACK_NAMES) {
        const download = storedDownloads?.[name];
        // An app upgrade may have bundled the same or a newer version since the download.
        if (download && download.version > bundledVersions[name]) downloads[name] = download;
      }
    },

    getVersion: (name) => downloads[name]?.version ?? bundledVersions[name],

    readText: async (name) => {
      const download = downloads[name];
      if (!download) return packFiles.readBundled(name);
      try {
        return await readVerifiedFile(name, download);
      } catch {
        // Back on the bundled version, the next update check replaces the lost or corrupt file.
        delete downloads[name];
        return packFiles.readBundled(name);
      }
    },

    installDownload: async (name, revision, text) => {
      await packFiles.writeDownloaded(getFileName(name, revision), text);
      // A full disk can truncate a file without an error.
      await readVerifiedFile(name, revision);
      await downloadsStorage.write({ ...downloads, [name]: revision });
      downloads[name] = revision;
    },

    deleteUnusedFiles: async () => {
      const usedFileNames = PACK_NAMES.flatMap((name) => {
        const download = downloads[name];
        return download ? [getFileName(name, download)] : [];
      });
      for (const fileName of await packFiles.listDownloaded()) {
        if (!usedFileNames.includes(fileName)) await packFiles.deleteDownloaded(fileName);
      }
    },
  };
}
