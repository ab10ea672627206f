import type { QuranIndexPack, Surah, VersePosition } from '@/lib/content/types';
import { foldForSearch, foldName } from '@/lib/text/foldForSearch';

export type ReferenceMatch =
  | { type: 'surah'; surah: Surah }
  | { type: 'verse'; position: VersePosition }
  | { type: 'part'; part: number }
  | { type: 'page'; page: number; position: VersePosition }
  /** The surah exists but has fewer verses than the query names. */
  | { type: 'missingVerse'; surah: Surah };

const FILLER_WORDS = /\b(sure|suresi|surah|ayet|ayeti|ayah|verse)\b/g;
const PART_WORDS = ['cuz', 'juz', 'part'];
const PAGE_WORDS = ['sayfa', 'page'];
const ARABIC_ARTICLE = /^a(l|n|r|s|t|d|z|sh|dh)-/i;

/** Names in everyday Turkish use, folded. */
const SURAH_ALIASES: Record<number, string[]> = { 67: ['tebareke'], 78: ['amme'] };
const NAMED_VERSES = [
  { names: ['ayetelkursi', 'ayetulkursi', 'ayatalkursi', 'ayatulkursi'], surah: 2, verse: 255 },
  { names: ['amenerrasulu', 'amenerresulu'], surah: 2, verse: 285 },
  { names: ['huvallahullezi'], surah: 59, verse: 22 },
];
const MIN_VERSE_NAME_LENGTH = 5;

const listNames = ({ number, name, arabicName }: Surah): string[] => [
  ...[name.tr, name.en, name.en.replace(ARABIC_ARTICLE, ''), arabicName].map(foldName),
  ...(SURAH_ALIASES[number] ?? []),
];

const findNamedVerses = (query: string): ReferenceMatch[] =>
  NAMED_VERSES.filter(
    ({ names }) =>
      query.length >= MIN_VERSE_NAME_LENGTH && names.some((name) => name.startsWith(query)),
  ).map(({ surah, verse }) => ({ type: 'verse', position: { surah, verse } }));

const matchVerse = (surah: Surah, verse: number): ReferenceMatch =>
  verse >= 1 && verse <= surah.verseCount
    ? { type: 'verse', position: { surah: surah.number, verse } }
    : { type: 'missingVerse', surah };

/** A number alone may be a surah, a part or a page. `word` narrows it to a part or a page. */
const matchNumber = (index: QuranIndexPack, number: number, word: string): ReferenceMatch[] => {
  const matches: ReferenceMatch[] = [];
  const surah = index.items[number - 1];
  // The printed mushaf has one page more than the index, so its last page opens the index's last.
  const isPrintedPage = index.parts.some((part) => number <= part.lastPage);
  const page = isPrintedPage && index.pages[Math.min(number, index.pages.length - 1)];
  if (surah && word === '') matches.push({ type: 'surah', surah });
  if (index.parts[number - 1] && !PAGE_WORDS.includes(word)) {
    matches.push({ type: 'part', part: number });
  }
  if (page && !PART_WORDS.includes(word)) {
    matches.push({ type: 'page', page: page.number, position: page.first });
  }
  return matches;
};

/** Returns a search for `yasin`, `2:255`, `bakara 255`, `cüz 7` or `sayfa 128`. */
export const createReferenceSearch = (
  index: QuranIndexPack,
): ((query: string) => ReferenceMatch[]) => {
  const entries = index.items.map((surah) => ({ surah, names: listNames(surah) }));

  const findSurahs = (word: string): Surah[] => {
    const exactEntries = entries.filter(({ names }) => names.includes(word));
    const prefixEntries = entries.filter(({ names }) =>
      names.some((name) => name.startsWith(word)),
    );
    return [...new Set([...exactEntries, ...prefixEntries])].map(({ surah }) => surah);
  };

  return (query) => {
    const foldedQuery = foldForSearch(query).replace(FILLER_WORDS, ' ');
    const word = foldedQuery.replace(/[\d ]/g, '');
    const [firstNumber, secondNumber] = foldedQuery.match(/\d+/g)?.map(Number) ?? [];

    if (firstNumber === undefined) {
      const surahs = word === '' ? [] : findSurahs(word);
      return [
        ...surahs.map((surah): ReferenceMatch => ({ type: 'surah', surah })),
        ...findNamedVerses(foldName(query)),
      ];
    }
    if (word !== '' && ![...PART_WORDS, ...PAGE_WORDS].includes(word)) {
      return findSurahs(word).map((surah) => matchVerse(surah, firstNumber));
    }
    if (secondNumber === undefined || word !== '') return matchNumber(index, firstNumber, word);
    const surah = index.items[firstNumber - 1];
    return surah ? [matchVerse(surah, secondNumber)] : [];
  };
};
