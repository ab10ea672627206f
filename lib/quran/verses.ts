import { SURAH_COUNT } from '@/lib/content/packSchemas';
import type { QuranIndexPack, Surah, VersePosition } from '@/lib/content/types';
import type { Language } from '@/lib/i18n/language';
import { parseOrdinal } from '@/lib/quran/parseOrdinal';

export const comparePositions = (left: VersePosition, right: VersePosition): number =>
  left.surah - right.surah || left.verse - right.verse;

export const getSurah = (index: QuranIndexPack, surahNumber: number): Surah => {
  const surah = index.items[surahNumber - 1];
  if (!surah) throw new RangeError(`surahNumber ${surahNumber} is not between 1 and 114`);
  return surah;
};

/** `Bakara 255`. */
export const formatVerseName = (
  index: QuranIndexPack,
  { surah, verse }: VersePosition,
  language: Language,
): string => `${getSurah(index, surah).name[language]} ${verse}`;

/** Parses `2:255`. Undefined unless `ref` names a verse that exists. */
export const parseVersePosition = (
  index: QuranIndexPack,
  ref: string | null | undefined,
): VersePosition | undefined => {
  const [surahText, verseText] = ref?.split(':') ?? [];
  const surah = parseOrdinal(surahText, SURAH_COUNT);
  const verse = surah && parseOrdinal(verseText, getSurah(index, surah).verseCount);
  return surah && verse ? { surah, verse } : undefined;
};
