import {
  createSnippet,
  loadTranslationIndex,
  parseSearchTerms,
  searchTranslation,
} from '@/lib/quran/translationSearch';

const createRanges = (texts) =>
  texts.map((text, index) => ({ surah: 1, from: index + 1, to: index + 1, text }));

const findVerseNumbers = async (texts, query) => {
  const index = await loadTranslationIndex(createRanges(texts));
  return searchTranslation(index, parseSearchTerms(query)).map((range) => range.from);
};

test('case and Turkish letters are ignored', async () => {
  expect(await findVerseNumbers(['Karanlık', 'IŞIK ve İyilik'], 'isik iyilik')).toEqual([2]);
});

test('a term matches the start of a word, not its middle', async () => {
  expect(await findVerseNumbers(['adaleti emreder', 'sadalet'], 'adalet')).toEqual([1]);
});

test('the whole phrase ranks before scattered words', async () => {
  expect(await findVerseNumbers(['yol ki doğru', 'doğru yol', 'doğru'], 'dogru yol')).toEqual([
    2, 1,
  ]);
});

test('ranges past the first batch are found', async () => {
  expect(await findVerseNumbers([...Array(450).fill('bir'), 'son'], 'son')).toEqual([451]);
});

test.each(['', 'a', '2:255', '...'])('%p has no search terms', (query) => {
  expect(parseSearchTerms(query)).toEqual([]);
});

test('a translation is indexed once', () => {
  const ranges = createRanges(['bir']);
  expect(loadTranslationIndex(ranges)).toBe(loadTranslationIndex(ranges));
});

test('a snippet starts shortly before the match and marks it', () => {
  const words = createSnippet('a b c d e f g Sabır, h', parseSearchTerms('sabir'));
  expect(words.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(' ')).toBe(
    '… c d e f g [Sabır,] h',
  );
});
