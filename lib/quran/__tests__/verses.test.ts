import { getPageOfVerse, getPartOfVerse } from '@/lib/quran/pages';
import { formatVerseEndMark } from '@/lib/quran/verseEndMark';
import { parseVersePosition } from '@/lib/quran/verses';
import { readBuiltPack } from '@/test/fakes/packFiles';

const index = readBuiltPack('quran-index');

test('the index gives the same page and part as the text for every verse', () => {
  const mismatches = readBuiltPack('quran').items.filter(
    (verse) =>
      getPageOfVerse(index, verse) !== verse.page || getPartOfVerse(index, verse) !== verse.part,
  );
  expect(mismatches).toEqual([]);
});

test('a ref of an existing verse is parsed', () => {
  expect(parseVersePosition(index, '2:286')).toEqual({ surah: 2, verse: 286 });
});

test.each(['2:287', '115:1', '0:1', '2:0', '2', '2:1.5', '2:-1', 'a:b', '', null])(
  'the ref %p is refused',
  (ref) => {
    expect(parseVersePosition(index, ref)).toBeUndefined();
  },
);

test('a verse-end mark holds the number in Arabic-Indic digits', () => {
  expect(formatVerseEndMark(280)).toBe('\u06DD٢٨٠');
});
