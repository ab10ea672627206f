import type { Translation, Verse, VerseRangeText } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';

export interface VerseItem {
  type: 'verse';
  verse: Verse;
  /** Set on the last verse that the translation covers, so a merged one is shown once. */
  translation?: Translation;
  /** Set on the first listed verse of the passage. */
  commentary?: VerseRangeText;
  /** False where a marker or heading already divides it from the verse before. */
  hasSeparator: boolean;
}

/** The verses of one surah on one page. `verse` is the first of `verses`. */
export interface PageTextItem {
  type: 'pageText';
  verse: Verse;
  verses: Verse[];
}

/** A page marker or surah heading carries the verse that follows it. */
export type ReaderItem =
  { type: 'pageMarker' | 'surahHeading'; verse: Verse } | VerseItem | PageTextItem;

export const getItemKey = ({ type, verse }: ReaderItem): string =>
  `${type}/${formatVersePosition(verse)}`;

const createHeadings = (verse: Verse, previousVerse: Verse | undefined): ReaderItem[] => {
  const headings: ReaderItem[] = [];
  if (verse.page !== previousVerse?.page) headings.push({ type: 'pageMarker', verse });
  if (verse.verse === 1) headings.push({ type: 'surahHeading', verse });
  return headings;
};

/** Binary search in `ranges`, which are ordered and cover each verse once. */
const findRangeText = <Item extends VerseRangeText>(
  ranges: Item[],
  verse: Verse,
): Item | undefined => {
  let low = 0;
  let high = ranges.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const range = ranges[middle];
    if (range && (range.surah - verse.surah || range.to - verse.verse) < 0) low = middle + 1;
    else high = middle;
  }
  return ranges[low];
};

export const createVerseItems = (
  verses: Verse[],
  translations: Translation[],
  commentaries: VerseRangeText[],
): ReaderItem[] =>
  verses.flatMap((verse, index) => {
    const translation = findRangeText(translations, verse);
    const commentary = findRangeText(commentaries, verse);
    const endsTranslation = translation?.to === verse.verse || index === verses.length - 1;
    const startsCommentary = commentary?.from === verse.verse || index === 0;
    const headings = createHeadings(verse, verses[index - 1]);
    const item: VerseItem = {
      type: 'verse',
      verse,
      translation: endsTranslation ? translation : undefined,
      commentary: startsCommentary ? commentary : undefined,
      hasSeparator: headings.length === 0,
    };
    return [...headings, item];
  });

export const createPageItems = (verses: Verse[]): ReaderItem[] => {
  const items: ReaderItem[] = [];
  verses.forEach((verse, index) => {
    items.push(...createHeadings(verse, verses[index - 1]));
    const lastItem = items[items.length - 1];
    if (lastItem?.type === 'pageText') lastItem.verses.push(verse);
    else items.push({ type: 'pageText', verse, verses: [verse] });
  });
  return items;
};
