import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PackName, Packs } from '@/lib/content/types';
import type { PackFiles } from '@/lib/device/packFiles';

export const BUILT_PACKS_DIRECTORY = path.resolve(__dirname, '../../content/packs');

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function readBuiltPackText(name: PackName): string {
  return readFileSync(path.join(BUILT_PACKS_DIRECTORY, `${name}.pack`), 'utf8');
}

export function readBuiltPack<Name extends PackName>(name: Name): Packs[Name] {
  return JSON.parse(readBuiltPackText(name));
}

export interface FakePackFiles extends PackFiles {
  downloadedFiles: Map<string, string>;
}

/** Bundled packs are the real output of `npm run content:build`; downloads stay in memory. */
export function createFakePackFiles(): FakePackFiles {
  const downloadedFiles = new Map<string, string>();
  return {
    downloadedFiles,
    readBundled: async (name) => readBuiltPackText(name),
    readDownloaded: async (fileName) => {
      const text = downloadedFiles.get(fileName);
      if (text === undefined) throw new Error(`${fileName} does not exist`);
      return text;
    },
    writeDownloaded: async (fileName, text) => {
      downloadedFiles.set(fileName, text);
    },
    listDownloaded: async () => [...downloadedFiles.keys()],
    deleteDownloaded: async (fileName) => {
      downloadedFiles.delete(fileName);
    },
    computeSha256: async (text) => computeSha256(text),
  };
}
