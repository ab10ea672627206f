import type { VersePosition } from '@/lib/content/types';
import { formatVersePosition, formatVerseReference } from '@/lib/content/verseReference';
import { readBuiltPack } from '@/test/fakes/packFiles';

const verses = readBuiltPack('quran').items;
const index = readBuiltPack('quran-index');
const allReferences = verses.map(formatVersePosition);

const listSpanReferences = ({ first, last }: { first: VersePosition; last: VersePosition }) =>
  allReferences.slice(
    allReferences.indexOf(formatVersePosition(first)),
    allReferences.indexOf(formatVersePosition(last)) + 1,
  );

describe("the Qur'an", () => {
  it('has 6,236 verses, at the indexes that the surah table gives', () => {
    const references = index.items.flatMap(({ number, verseCount, firstVerseIndex }) => {
      expect(verses[firstVerseIndex]).toMatchObject({ surah: number, verse: 1 });
      return Array.from({ length: verseCount }, (_, offset) => `${number}:${offset + 1}`);
    });

    expect(references).toHaveLength(6236);
    expect(references).toEqual(allReferences);
  });

  it('is covered exactly once by the 30 parts', () => {
    expect(index.parts).toHaveLength(30);
    expect(index.parts.flatMap(listSpanReferences)).toEqual(allReferences);
  });

  it('is covered exactly once by the pages', () => {
    expect(index.pages.flatMap(listSpanReferences)).toEqual(allReferences);
  });

  it.each([
    [1, '1:1', '2:141', 0, 20],
    [4, '3:92', '4:23', 61, 80],
    [7, '5:83', '6:110', 121, 140],
    [11, '9:94', '11:5', 201, 220],
    [26, '45:33', '51:30', 501, 520],
    [30, '78:1', '114:6', 581, 604],
  ])(
    'gives part %i the Turkish boundaries %s to %s',
    (number, first, last, firstPage, lastPage) => {
      const part = index.parts[number - 1];

      expect([part.first, part.last].map(formatVersePosition)).toEqual([first, last]);
      expect(part).toMatchObject({ number, firstPage, lastPage });
    },
  );

  it('has the 14 Hanafi sajda verses, without the second one of Hac', () => {
    expect(index.sajdas).toHaveLength(14);
    expect(index.sajdas.filter(({ surah }) => surah === 22)).toEqual([{ surah: 22, verse: 18 }]);
  });

  it('names a surah in Turkish, English and Arabic', () => {
    expect(index.items[35]).toMatchObject({
      name: { tr: 'Yâsîn', en: 'Ya-Sin' },
      arabicName: 'يس',
      verseCount: 83,
    });
  });
});

describe('verse range packs', () => {
  it.each(['translation-tr', 'translation-en', 'commentary-tr'] as const)(
    '%s covers every verse exactly once, in order',
    (name) => {
      const references = readBuiltPack(name).items.flatMap(({ surah, from, to }) =>
        Array.from({ length: to - from + 1 }, (_, offset) => `${surah}:${from + offset}`),
      );

      expect(references).toHaveLength(6236);
      expect(references).toEqual(allReferences);
    },
  );

  it('stores a Diyanet translation that spans several verses once', () => {
    const { items } = readBuiltPack('translation-tr');

    expect(items).toHaveLength(6236 - 843);
    expect(items.filter(({ from, to }) => to > from)).toHaveLength(570);
  });

  it.each([
    ['shifted', '7:99 7:100 12:80 12:81 12:82-84 18:67 18:68 18:69-70 20:116-119'],
    ['incomplete', '2:175 9:38 9:114 10:55 10:93 35:7 42:29'],
    ['missing', '20:115 81:3-4'],
  ])('marks as %s exactly the Diyanet texts of %s', (type, expectedReferences) => {
    const items = readBuiltPack('translation-tr').items.filter(
      ({ defect }) => defect?.type === type,
    );

    expect(items.map(formatVerseReference).join(' ')).toBe(expectedReferences);
  });
});
