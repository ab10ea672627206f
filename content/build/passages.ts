import type { Localized, Surah, Verse, VerseRange, VerseRangeText } from '@/lib/content/types';
import {
  formatVerseReference,
  hasCommonVerse,
  parseVerseReference,
} from '@/lib/content/verseReference';
import { formatVerseEndMark } from '@/lib/quran/verseEndMark';

export interface QuranTexts {
  surahs: Surah[];
  verses: Verse[];
  translations: Record<keyof Localized, VerseRangeText[]>;
}

export interface Passage {
  range: VerseRange;
  arabic: string;
  translation: Localized;
  citation: Localized;
}

/** Returns the surah of `range`, and throws if any verse of `range` does not exist. */
export const getSurahOfRange = (surahs: Surah[], range: VerseRange): Surah => {
  const surah = surahs[range.surah - 1];
  if (!surah || range.from < 1 || range.to < range.from || range.to > surah.verseCount) {
    throw new Error(`${formatVerseReference(range)} does not exist in the Qur'an`);
  }
  return surah;
};

/** Ends each of several verses with its numbered mark, which a no-break space keeps on its line. */
const joinVerses = (verses: Verse[]): string =>
  verses
    .map(({ text, verse }) =>
      verses.length > 1 ? `${text}\u00A0${formatVerseEndMark(verse)}` : text,
    )
    .join(' ');

/** The source omits the punctuation at the end of each verse, closing quotation marks included. */
const appendFinalPunctuation = (text: string): string => {
  const hasOpenQuotation = /(^|\s)"\p{L}[^"]*$/u.test(text);
  return hasOpenQuotation ? `${text}."` : `${text}.`;
};

/** A sentence can run on into the next verse, so only a line break separates verses. */
const joinTranslation = (translation: VerseRangeText[], range: VerseRange): string => {
  const lines = translation.filter((item) => hasCommonVerse(item, range)).map(({ text }) => text);
  return appendFinalPunctuation(lines.join('\n'));
};

export const resolvePassage = (quran: QuranTexts, reference: string): Passage => {
  const range = parseVerseReference(reference);
  const { firstVerseIndex, name } = getSurahOfRange(quran.surahs, range);
  const verses = quran.verses.slice(firstVerseIndex + range.from - 1, firstVerseIndex + range.to);
  const numbers = formatVerseReference(range);
  return {
    range,
    arabic: joinVerses(verses),
    translation: {
      tr: joinTranslation(quran.translations.tr, range),
      en: joinTranslation(quran.translations.en, range),
    },
    citation: { tr: `${name.tr} sûresi, ${numbers}`, en: `Surah ${name.en}, ${numbers}` },
  };
};

/**
 * The mushaf doubles the first letter of a word when the preceding word assimilates into it.
 * An excerpt omits that preceding word, so the shadda no longer applies.
 */
const removeInitialShadda = (arabic: string): string =>
  arabic.replace(/^(\p{Lo}\p{M}*?)\u0651/u, '$1');

/** Words `first` to `last`, from 1 and inclusive. Pause marks between them stay, uncounted. */
export const sliceWords = (arabic: string, [first, last]: [number, number]): string => {
  const tokens = arabic.split(' ');
  const wordIndexes = tokens.flatMap((token, index) => (/\p{Lo}/u.test(token) ? [index] : []));
  const firstIndex = wordIndexes[first - 1];
  const lastIndex = wordIndexes[last - 1];
  if (firstIndex === undefined || lastIndex === undefined || last < first) {
    throw new Error(`words [${first}, ${last}] is not a range within 1-${wordIndexes.length}`);
  }
  return removeInitialShadda(tokens.slice(firstIndex, lastIndex + 1).join(' '));
};
