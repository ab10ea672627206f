import type { QuranIndexPack, VersePosition } from '@/lib/content/types';
import { comparePositions } from '@/lib/quran/verses';

/** The Turkish page number, from 0. A position past the last verse gives the last page. */
export const getPageOfVerse = (index: QuranIndexPack, position: VersePosition): number =>
  index.pages.find((page) => comparePositions(position, page.last) <= 0)?.number ??
  index.pages.length - 1;

export const getPartOfVerse = (index: QuranIndexPack, position: VersePosition): number =>
  index.parts.find((part) => comparePositions(position, part.last) <= 0)?.number ??
  index.parts.length;
