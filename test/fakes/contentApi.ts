import type { ContentApi } from '@/lib/content/contentApi';
import type { ManifestEntry, PackName } from '@/lib/content/types';
import { computeSha256, readBuiltPack } from '@/test/fakes/packFiles';

export interface FakeContentApi extends ContentApi {
  /** Serves `text` as that version of the pack, with a matching checksum in the manifest. */
  publishPack(name: string, version: number, text: string): void;
}

/** The built pack as JSON, with `changes` applied to its top-level keys. */
export function createPackText(name: PackName, changes: object): string {
  return JSON.stringify({ ...readBuiltPack(name), ...changes });
}

export function createManifestEntry(name: string, version: number, text: string): ManifestEntry {
  return { name, version, sha256: computeSha256(text), sizeBytes: Buffer.byteLength(text) };
}

export function createFakeContentApi(): FakeContentApi {
  const packs = new Map<string, { entry: ManifestEntry; text: string }>();
  return {
    publishPack: (name, version, text) => {
      packs.set(name, { entry: createManifestEntry(name, version, text), text });
    },
    fetchManifest: async () => ({ packs: [...packs.values()].map(({ entry }) => entry) }),
    fetchPackText: async (name) => {
      const pack = packs.get(name);
      if (!pack) throw new Error(`${name} is not published`);
      return pack.text;
    },
  };
}
