import { type Font, openSync } from 'fontkit';

import { parseVerseReference } from '@/lib/content/verseReference';
import { readBuiltPack } from '@/test/fakes/packFiles';

const surahs = readBuiltPack('quran-index').items;
const cevsen = readBuiltPack('cevsen');
const duas = readBuiltPack('duas').items;
const reflections = readBuiltPack('reflections').items;

describe('the Cevşen', () => {
  it('has sections 1 to 100 and the closing prayer', () => {
    expect(cevsen.items.map(({ number }) => number)).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 1),
    );
    expect(cevsen.closing.length).toBeGreaterThan(0);
  });

  it('has ten invocations in every section but 24, 73 and 86', () => {
    const irregularSections = cevsen.items
      .map(({ number, invocations }) => [number, invocations.length])
      .filter(([, invocationCount]) => invocationCount !== 10);

    expect(irregularSections).toEqual([
      [24, 11],
      [73, 9],
      [86, 9],
    ]);
  });

  it.each([
    [1, 30, 'خلصنا'],
    [31, 60, 'أجرنا'],
    [61, 90, 'نجنا'],
    [91, 100, 'خلصنا'],
  ])('ends sections %i to %i with the verb %s', (first, last, verb) => {
    const refrains = cevsen.items
      .slice(first - 1, last)
      .map(({ refrain }) => refrain.arabic.replace(/\p{M}/gu, ''));

    expect([...new Set(refrains)]).toEqual([expect.stringContaining(verb)]);
  });
});

describe('the duas', () => {
  it('number at least 60, ten or more of them for well-being', () => {
    expect(duas.length).toBeGreaterThanOrEqual(60);
    expect(duas.filter(({ category }) => category === 'well-being').length).toBeGreaterThan(9);
  });

  it.each([
    ['tevhid', 70_000],
    ['salat-i-tefriciye', 4444],
  ])('give %s the customary group target %i', (id, groupTarget) => {
    expect(duas.find((dua) => dua.id === id)).toMatchObject({ groupTarget });
  });

  it('include the hatim dua', () => {
    expect(duas.find(({ id }) => id === 'hatim-duasi')).toMatchObject({ category: 'hatim' });
  });

  it("quote the Qur'an pack verbatim, the first letter and the verse-end marks aside", () => {
    const verses = readBuiltPack('quran').items;
    const citingDuas = duas.filter((dua) => dua.verses);

    expect(citingDuas.length).toBeGreaterThan(0);
    for (const { arabic, verses: range } of citingDuas) {
      const passage = verses.filter(
        ({ surah, verse }) => surah === range.surah && verse >= range.from && verse <= range.to,
      );
      expect(passage.map(({ text }) => text).join(' ')).toContain(
        arabic.replace(/^\p{Lo}\p{M}*|\u00A0\u06DD\p{Nd}+/gu, ''),
      );
    }
  });

  it('never start with a shadda', () => {
    const invalidDuas = duas.filter(({ arabic }) => /^\p{Lo}\p{M}*\u0651/u.test(arabic));

    expect(invalidDuas.map(({ id }) => id)).toEqual([]);
  });
});

describe('the reflections', () => {
  it('number at least 122, of all three kinds', () => {
    expect(reflections.length).toBeGreaterThanOrEqual(122);
    expect(new Set(reflections.map(({ kind }) => kind))).toEqual(
      new Set(['verse', 'hadith', 'parable']),
    );
  });

  it('never have the same kind on consecutive days', () => {
    const repeats = reflections.filter(({ kind }, index) => reflections[index - 1]?.kind === kind);

    expect(repeats.map(({ id }) => id)).toEqual([]);
  });

  it('each have an act that refers to a dua or to existing verses', () => {
    const unresolvedReflections = reflections.filter(({ act }) => {
      if (act.type === 'zikir') return !duas.some(({ id }) => id === act.ref);
      const { surah, to } = parseVerseReference(act.ref);
      return to > surahs[surah - 1].verseCount;
    });

    expect(unresolvedReflections).toEqual([]);
  });
});

describe('the Arabic font', () => {
  const font = openSync(
    require.resolve('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf'),
  ) as Font;
  const cevsenLines = cevsen.items.flatMap(({ opening, invocations, refrain }) => [
    opening,
    ...invocations,
    refrain,
  ]);

  it.each([
    ['verses', readBuiltPack('quran').items.map(({ text }) => text)],
    ['surah names', surahs.map(({ arabicName }) => arabicName)],
    ['Cevşen', [...cevsenLines, ...cevsen.closing].map((line) => line?.arabic)],
    ['duas', duas.map(({ arabic }) => arabic)],
    ['reflections', reflections.map(({ arabic }) => arabic)],
  ])('has a glyph for every character of the %s', (_, texts) => {
    const characters = [...new Set(texts.join('').replaceAll('\n', ''))];

    expect(characters.length).toBeGreaterThan(28);
    expect(characters.filter((text) => !font.hasGlyphForCodePoint(text.codePointAt(0)))).toEqual(
      [],
    );
  });
});
