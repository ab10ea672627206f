import { readPackageFile } from '@/content/build/sourceFiles';
import type { Localized, VersePosition, VerseRangeText } from '@/lib/content/types';

export interface VerseText extends VersePosition {
  text: string;
}

/** Turns each run of consecutive verses that repeat one text into a single range. */
export const mergeRepeatedTexts = (verseTexts: VerseText[]): VerseRangeText[] => {
  const ranges: VerseRangeText[] = [];
  for (const { surah, verse, text } of verseTexts) {
    const previousRange = ranges.at(-1);
    if (previousRange?.surah === surah && previousRange.text === text) previousRange.to = verse;
    else ranges.push({ surah, from: verse, to: verse, text });
  }
  return ranges;
};

export const readTranslation = (language: keyof Localized): VerseRangeText[] => {
  const surahs: { id: number; verses: { id: number; translation: string }[] }[] = JSON.parse(
    readPackageFile(`quran-json/dist/quran_${language}.json`),
  );
  return mergeRepeatedTexts(
    surahs.flatMap((surah) =>
      surah.verses.map(({ id, translation }) => ({
        surah: surah.id,
        verse: id,
        text: translation,
      })),
    ),
  );
};
