import type { Verse } from '@/lib/content/types';
import type { ReaderItem } from '@/lib/quran/readerItems';

/** The room that a verse-end mark and its spaces take, in characters of vowelled text. */
const VERSE_END_MARK_LENGTH = 8;

const getItemVerses = (item: ReaderItem): Verse[] =>
  item.type === 'pageText' ? item.verses : [item.verse];

const sumLengths = (verses: Verse[]): number =>
  verses.reduce((length, verse) => length + verse.text.length + VERSE_END_MARK_LENGTH, 0);

/**
 * Where `verse` starts in `item`, as a fraction of the item's height. React Native cannot measure
 * a span inside flowing text, so the fraction is that of the characters before it.
 */
export const getVerseFraction = (item: ReaderItem, verse: Verse): number => {
  const verses = getItemVerses(item);
  return sumLengths(verses.slice(0, verses.indexOf(verse))) / sumLengths(verses);
};

export const findVerseAtFraction = (item: ReaderItem, fraction: number): Verse =>
  getItemVerses(item)
    .filter((verse) => getVerseFraction(item, verse) <= fraction)
    .pop() ?? item.verse;

/** The index of the item that holds `verse`, or of the marker or heading that introduces it. */
export const findItemIndex = (items: ReaderItem[], verse: Verse): number =>
  items.findIndex((item) => getItemVerses(item).includes(verse));
