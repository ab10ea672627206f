import { Asset } from 'expo-asset';

import cevsenAssetId from '@/content/packs/cevsen.pack';
import citiesAssetId from '@/content/packs/cities.pack';
import commentaryTrAssetId from '@/content/packs/commentary-tr.pack';
import duasAssetId from '@/content/packs/duas.pack';
import quranAssetId from '@/content/packs/quran.pack';
import quranIndexAssetId from '@/content/packs/quran-index.pack';
import reflectionsAssetId from '@/content/packs/reflections.pack';
import translationEnAssetId from '@/content/packs/translation-en.pack';
import translationTrAssetId from '@/content/packs/translation-tr.pack';
import type { PackName } from '@/lib/content/types';

const PACK_ASSET_IDS: Record<PackName, number> = {
  quran: quranAssetId,
  'quran-index': quranIndexAssetId,
  'translation-tr': translationTrAssetId,
  'translation-en': translationEnAssetId,
  'commentary-tr': commentaryTrAssetId,
  cevsen: cevsenAssetId,
  duas: duasAssetId,
  reflections: reflectionsAssetId,
  cities: citiesAssetId,
};

/** Android keeps assets inside the APK, and `downloadAsync` copies one to a readable file. */
export async function resolveBundledPackUri(name: PackName): Promise<string> {
  const asset = await Asset.fromModule(PACK_ASSET_IDS[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
