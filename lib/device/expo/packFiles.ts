import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { resolveBundledPackUri } from '@/lib/device/expo/bundledPacks';
import type { PackFiles } from '@/lib/device/packFiles';

function ensureDownloadDirectory(): Directory {
  const directory = new Directory(Paths.document, 'packs');
  directory.create({ idempotent: true });
  return directory;
}

function getDownloadedFile(fileName: string): File {
  return new File(ensureDownloadDirectory(), fileName);
}

export const expoPackFiles: PackFiles = {
  readBundled: async (name) => new File(await resolveBundledPackUri(name)).text(),
  readDownloaded: async (fileName) => getDownloadedFile(fileName).text(),
  writeDownloaded: async (fileName, text) => getDownloadedFile(fileName).write(text),
  listDownloaded: async () =>
    ensureDownloadDirectory()
      .list()
      .map(({ name }) => name),
  deleteDownloaded: async (fileName) => getDownloadedFile(fileName).delete(),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
