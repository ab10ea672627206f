import type { QuranIndexPack, Surah, VersePosition } from '@/lib/content/types';
import type { Language } from '@/lib/i18n/language';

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
