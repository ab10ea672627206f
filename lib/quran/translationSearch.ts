import type { Translation } from '@/lib/content/types';
import { foldForSearch } from '@/lib/text/foldForSearch';

/** Each folded text starts with a space, so `includes(' term')` matches the start of any word. */
export type TranslationIndex = { range: Translation; foldedText: string }[];

export interface SnippetWord {
  text: string;
  isMatch: boolean;
}

/** Folding a whole translation at once would block typing, so it yields between batches. */
const BATCH_SIZE = 200;
const MIN_QUERY_LENGTH = 2;
const WORDS_BEFORE_MATCH = 5;
const SNIPPET_WORD_COUNT = 32;

const indexCache = new WeakMap<Translation[], Promise<TranslationIndex>>();

const foldWords = (text: string): string => ` ${foldForSearch(text)}`;

const buildIndex = async (ranges: Translation[]): Promise<TranslationIndex> => {
  const index: TranslationIndex = [];
  for (let start = 0; start < ranges.length; start += BATCH_SIZE) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = ranges.slice(start, start + BATCH_SIZE);
    index.push(...batch.map((range) => ({ range, foldedText: foldWords(range.text) })));
  }
  return index;
};

/** Builds the index of `ranges` on the first call, and shares it afterwards. */
export const loadTranslationIndex = (ranges: Translation[]): Promise<TranslationIndex> => {
  const index = indexCache.get(ranges) ?? buildIndex(ranges);
  indexCache.set(ranges, index);
  return index;
};

/** The folded words of `query`, or none if it is too short or only a reference such as 2:255. */
export const parseSearchTerms = (query: string): string[] => {
  const foldedQuery = foldForSearch(query);
  const isSearchable = foldedQuery.replace(/[\d ]/g, '').length >= MIN_QUERY_LENGTH;
  return isSearchable ? foldedQuery.split(' ').map((word) => ` ${word}`) : [];
};

/** The ranges in which every term starts a word. Those with the whole phrase come first. */
export const searchTranslation = (index: TranslationIndex, terms: string[]): Translation[] => {
  if (terms.length === 0) return [];
  const phrase = terms.join('');
  const phraseMatches: Translation[] = [];
  const otherMatches: Translation[] = [];
  for (const { range, foldedText } of index) {
    if (!terms.every((term) => foldedText.includes(term))) continue;
    (foldedText.includes(phrase) ? phraseMatches : otherMatches).push(range);
  }
  return phraseMatches.concat(otherMatches);
};

/** The words of `text` around its first match, with an ellipsis where words are left out. */
export const createSnippet = (text: string, terms: string[]): SnippetWord[] => {
  const words = text.split(' ').map((word) => {
    const foldedWord = foldWords(word);
    return { text: word, isMatch: terms.some((term) => foldedWord.includes(term)) };
  });
  const start = Math.max(0, words.findIndex((word) => word.isMatch) - WORDS_BEFORE_MATCH);
  const end = start + SNIPPET_WORD_COUNT;
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(start > 0 ? [ellipsis] : []),
    ...words.slice(start, end),
    ...(end < words.length ? [ellipsis] : []),
  ];
};
