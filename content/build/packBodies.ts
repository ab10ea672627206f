import { readCevsen } from '@/content/build/cevsen';
import { readCities } from '@/content/build/cities';
import { readCommentary } from '@/content/build/commentary';
import { readDuas } from '@/content/build/duas';
import { buildQuranTables, readSurahs, readVerses } from '@/content/build/quran';
import { readReflections } from '@/content/build/reflections';
import { attachDefects, readTurkishDefects } from '@/content/build/translationDefects';
import { readTranslation } from '@/content/build/translations';
import type { PackName, Packs } from '@/lib/content/types';

export type PackBodies = { [Name in PackName]: Omit<Packs[Name], 'name' | 'version' | 'source'> };

export const readPackBodies = (contentDirectory: string): PackBodies => {
  const surahs = readSurahs(contentDirectory);
  const verses = readVerses();
  const translations = { tr: readTranslation('tr'), en: readTranslation('en') };
  const quran = { surahs, verses, translations };
  const duas = readDuas(contentDirectory, quran);
  return {
    quran: { items: verses },
    'quran-index': { items: surahs, ...buildQuranTables(verses) },
    'translation-tr': {
      items: attachDefects(translations.tr, readTurkishDefects(contentDirectory, surahs)),
    },
    'translation-en': { items: translations.en },
    'commentary-tr': { items: readCommentary(contentDirectory, surahs) },
    cevsen: readCevsen(contentDirectory),
    duas: { items: duas },
    reflections: { items: readReflections(contentDirectory, quran, duas) },
    cities: readCities(contentDirectory),
  };
};
