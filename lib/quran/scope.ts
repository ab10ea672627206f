import type { Verse, VersePosition } from '@/lib/content/types';
import { comparePositions } from '@/lib/quran/verses';

/** What one reader screen shows. */
export interface ReaderScope {
  type: 'surah' | 'part';
  number: number;
}

export const selectVerses = (quran: Verse[], { type, number }: ReaderScope): Verse[] =>
  quran.filter((verse) => verse[type] === number);

export const findVerse = (verses: Verse[], position?: VersePosition): Verse | undefined =>
  position && verses.find((verse) => comparePositions(verse, position) === 0);
