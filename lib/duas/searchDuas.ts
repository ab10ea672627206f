import type { Dua } from '@/lib/content/types';
import type { Language } from '@/lib/i18n/language';
import { foldForSearch, removeSpaces } from '@/lib/text/foldForSearch';

const ARABIC_MARKS = /[\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;
const ALIF_WASLA = /\u0671/g;

const foldText = (text: string): string =>
  foldForSearch(text).replace(ARABIC_MARKS, '').replace(ALIF_WASLA, '\u0627');

/** Without spaces, because people split transliterated words differently: "la havle", "lahavle". */
const foldName = (text: string): string => removeSpaces(foldText(text));

/** Shorter sequences of consonants match too many titles. */
const MIN_CONSONANT_COUNT = 4;

const removeVowels = (name: string): string => name.replace(/[aeiou]/g, '');

interface SearchEntry {
  titles: string;
  recitedText: string;
  descriptions: Record<Language, string>;
}

const entryCache = new WeakMap<Dua, SearchEntry>();

const getSearchEntry = (dua: Dua): SearchEntry => {
  const describeDua = (language: Language): string =>
    foldText(`${dua.meaning[language]} ${dua.note?.[language] ?? ''}`);
  const entry = entryCache.get(dua) ?? {
    titles: `${foldName(dua.title.tr)} ${foldName(dua.title.en)}`,
    recitedText: `${foldName(dua.transliteration)} ${foldName(dua.arabic)}`,
    descriptions: { tr: describeDua('tr'), en: describeDua('en') },
  };
  entryCache.set(dua, entry);
  return entry;
};

/** People spell the vowels of one name in many ways: "ayetel kürsi", "Âyetü'l-Kürsî". */
const matchTitleConsonants = (duas: readonly Dua[], query: string): Dua[] => {
  const consonants = removeVowels(foldName(query));
  if (consonants.length < MIN_CONSONANT_COUNT) return [];
  return duas.filter((dua) => removeVowels(getSearchEntry(dua).titles).includes(consonants));
};

/**
 * The duas that contain every word of `query`, title matches first. Case, diacritics and Arabic
 * vowel marks are ignored. A blank `query` matches every dua.
 */
export const searchDuas = (duas: readonly Dua[], query: string, language: Language): Dua[] => {
  const words = foldText(query).split(' ');
  const containsWords = (text: string): boolean => words.every((word) => text.includes(word));

  const titleMatches: Dua[] = [];
  const textMatches: Dua[] = [];
  for (const dua of duas) {
    const { titles, recitedText, descriptions } = getSearchEntry(dua);
    if (containsWords(titles)) titleMatches.push(dua);
    else if (containsWords(`${titles} ${recitedText} ${descriptions[language]}`)) {
      textMatches.push(dua);
    }
  }
  const matches = [...titleMatches, ...textMatches];
  return matches.length > 0 ? matches : matchTitleConsonants(duas, query);
};
