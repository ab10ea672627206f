import { Asset } from 'expo-asset';

import type { PackName } from '@/lib/content/types';

// Metro treats `.pack` files as assets, so each `require` yields an id and parses nothing.
const PACK_ASSET_IDS: Record<PackName, number> = {
  quran: require('@/content/packs/quran.pack'),
  'quran-index': require('@/content/packs/quran-index.pack'),
  'translation-tr': require('@/content/packs/translation-tr.pack'),
  'translation-en': require('@/content/packs/translation-en.pack'),
  'commentary-tr': require('@/content/packs/commentary-tr.pack'),
  cevsen: require('@/content/packs/cevsen.pack'),
  duas: require('@/content/packs/duas.pack'),
  reflections: require('@/content/packs/reflections.pack'),
  cities: require('@/content/packs/cities.pack'),
};

/** Android keeps assets inside the APK, and `downloadAsync` copies one to a readable file. */
export async function resolveBundledPackUri(name: PackName): Promise<string> {
  const asset = await Asset.fromModule(PACK_ASSET_IDS[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
