import { findItemIndex, findVerseAtFraction, getVerseFraction } from '@/lib/quran/itemPositions';
import { createPageItems, createVerseItems, getItemKey } from '@/lib/quran/readerItems';
import { findVerse, selectVerses } from '@/lib/quran/scope';
import { readBuiltPack } from '@/test/fakes/packFiles';

const quran = readBuiltPack('quran').items;
const translations = readBuiltPack('translation-tr').items;
const commentaries = readBuiltPack('commentary-tr').items;

const selectPart = (number) => selectVerses(quran, { type: 'part', number });
const createItems = (verses) => createVerseItems(verses, translations, commentaries);
const findItem = (items, key) => items.find((item) => getItemKey(item) === key);

describe('verse items', () => {
  test('a part runs exactly from its first to its last verse', () => {
    const keys = createItems(selectPart(7)).map(getItemKey);
    expect([keys[0], keys[1], keys.at(-1)]).toEqual([
      'pageMarker/5:83',
      'verse/5:83',
      'verse/6:110',
    ]);
  });

  test('a surah that starts inside a part gets its heading', () => {
    const headings = createItems(selectPart(7)).filter((item) => item.type === 'surahHeading');
    expect(headings.map(getItemKey)).toEqual(['surahHeading/6:1']);
  });

  test('every translation is shown once, in order', () => {
    expect(createItems(quran).flatMap((item) => item.translation ?? [])).toEqual(translations);
  });

  test('a merged translation follows its last verse', () => {
    const merged = { surah: 1, from: 1, to: 7, text: 'merged' };
    const items = createVerseItems(quran.slice(0, 7), [merged], commentaries);
    expect(items.filter((item) => item.translation).map(getItemKey)).toEqual(['verse/1:7']);
  });

  test('every commentary note is shown once, in order', () => {
    expect(createItems(quran).flatMap((item) => item.commentary ?? [])).toEqual(commentaries);
  });

  test('a part that starts inside a passage still offers its commentary', () => {
    expect(findItem(createItems(selectPart(7)), 'verse/5:83').commentary).toMatchObject({
      from: 78,
      to: 86,
    });
  });
});

describe('page items', () => {
  test('the pages hold every verse once, in order', () => {
    expect(createPageItems(quran).flatMap((item) => item.verses ?? [])).toEqual(quran);
  });

  test('a part has twenty page markers', () => {
    expect(
      createPageItems(selectPart(7)).filter((item) => item.type === 'pageMarker'),
    ).toHaveLength(20);
  });

  test('the text of a page breaks at each surah heading', () => {
    expect(createPageItems(selectPart(30)).slice(-7).map(getItemKey)).toEqual([
      'pageMarker/112:1',
      'surahHeading/112:1',
      'pageText/112:1',
      'surahHeading/113:1',
      'pageText/113:1',
      'surahHeading/114:1',
      'pageText/114:1',
    ]);
  });
});

describe('positions', () => {
  const verses = selectPart(1);
  const items = createPageItems(verses);
  const findItemKey = (position) =>
    getItemKey(items[findItemIndex(items, findVerse(verses, position))]);

  test('the first verse of a page opens at the page marker', () => {
    expect(findItemKey({ surah: 2, verse: 6 })).toBe('pageMarker/2:6');
  });

  test('a later verse opens in the text of its page', () => {
    expect(findItemKey({ surah: 2, verse: 10 })).toBe('pageText/2:6');
  });

  test('the fraction of a verse leads back to that verse', () => {
    const page = findItem(items, 'pageText/2:6');
    const foundVerses = page.verses.map((verse) =>
      findVerseAtFraction(page, getVerseFraction(page, verse)),
    );
    expect(foundVerses.map(({ verse }) => verse)).toEqual([6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16]);
  });
});
