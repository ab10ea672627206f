import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { resolveBundledPackUri } from '@/lib/device/expo/bundledPacks';
import type { PackFiles } from '@/lib/device/packFiles';

const openCache = (): Promise<Cache> => caches.open('packs');

function readResponseText(response: Response | undefined, name: string): Promise<string> {
  if (!response?.ok) throw new Error(`Cannot read the pack file ${name}`);
  return response.text();
}

/** Keeps downloaded packs in the browser's Cache Storage, keyed by `/<fileName>`. */
export const browserPackFiles: PackFiles = {
  readBundled: async (name) =>
    readResponseText(await fetch(await resolveBundledPackUri(name)), name),
  readDownloaded: async (fileName) =>
    readResponseText(await (await openCache()).match(`/${fileName}`), fileName),
  writeDownloaded: async (fileName, text) =>
    (await openCache()).put(`/${fileName}`, new Response(text)),
  listDownloaded: async () =>
    (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  deleteDownloaded: async (fileName) => {
    await (await openCache()).delete(`/${fileName}`);
  },
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
