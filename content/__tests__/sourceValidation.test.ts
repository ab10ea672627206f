import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { readCommentary } from '@/content/build/commentary';
import { readDuas } from '@/content/build/duas';
import { sliceWords } from '@/content/build/passages';
import { interleaveKinds, readReflections } from '@/content/build/reflections';
import { readBuiltPack } from '@/test/fakes/packFiles';

const quran = {
  surahs: readBuiltPack('quran-index').items,
  verses: readBuiltPack('quran').items,
  translations: {
    tr: readBuiltPack('translation-tr').items,
    en: readBuiltPack('translation-en').items,
  },
};
const localized = { tr: 'tr', en: 'en' };
const createDua = (overrides = {}) => ({
  id: 'example',
  title: localized,
  transliteration: 'Kul',
  source: localized,
  defaultCount: 1,
  verses: '112:1',
  ...overrides,
});

let directory: string;

const writeSource = (relativePath: string, value: unknown) => {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, typeof value === 'string' ? value : stringify(value));
};

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'halka-content-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('readDuas', () => {
  it('copies the translation of the cited verse', () => {
    writeSource('duas/quran.yaml', [createDua()]);

    expect(readDuas(directory, quran)[0]).toMatchObject({
      category: 'quran',
      meaning: { en: 'Say, "He is Allah, [who is] One."' },
      verses: { surah: 112, from: 1, to: 1 },
    });
  });

  it('ends a translation of several verses with one full stop', () => {
    writeSource('duas/quran.yaml', [createDua({ verses: '94:5-6' })]);

    expect(readDuas(directory, quran)[0].meaning.en).toBe(
      'For indeed, with hardship [will be] ease\nIndeed, with hardship [will be] ease.',
    );
  });

  it.each([
    ['112:1', null],
    ['112:2-4', ['\u06DD٢', '\u06DD٣', '\u06DD٤']],
  ])('gives %s the verse-end marks %j', (verses, expectedMarks) => {
    writeSource('duas/quran.yaml', [createDua({ verses })]);

    expect(readDuas(directory, quran)[0].arabic.match(/\u06DD\p{Nd}+/gu)).toEqual(expectedMarks);
  });

  it.each([
    [{ title: { tr: 'tr' } }, '"title.en" is required'],
    [{ defaultCont: 3 }, '"defaultCont" is not allowed'],
    [{ verses: '112:5' }, "112:5 does not exist in the Qur'an"],
    [{ verses: '112.1' }, 'Verse reference "112.1" is not of the form'],
    [{ words: [1, 2] }, '"words" missing required peer "meaning"'],
    [{ words: [2, 5], meaning: localized }, 'words [2, 5] is not a range within 1-4'],
  ])('names the file, the item and the cause for %j', (overrides, cause) => {
    writeSource('duas/quran.yaml', [createDua(overrides)]);

    expect(() => readDuas(directory, quran)).toThrow(`quran.yaml, item example: ${cause}`);
  });

  it('refuses an id that another file uses', () => {
    writeSource('duas/group.yaml', [createDua()]);
    writeSource('duas/quran.yaml', [createDua()]);

    expect(() => readDuas(directory, quran)).toThrow('item example: "id" is already in use');
  });

  it('refuses a file that is not named for a category', () => {
    writeSource('duas/travel.yaml', [createDua()]);

    expect(() => readDuas(directory, quran)).toThrow('travel.yaml: "file name" must be one of');
  });

  it('names the file and line of a YAML syntax error', () => {
    writeSource('duas/quran.yaml', '- id: example\n  title: one: two\n');

    expect(() => readDuas(directory, quran)).toThrow(/quran\.yaml: .* at line 2/);
  });
});

describe('readReflections', () => {
  const verseReflection = { id: 'example', kind: 'verse', verses: '2:26-27' };

  it('cites a verse, and includes a translation that spans its verses once', () => {
    const act = { type: 'read', ref: '2:26' };
    writeSource('reflections/verses-1.yaml', [{ ...verseReflection, act }]);

    const [{ source, text }] = readReflections(directory, quran, []);

    expect(source).toEqual({ tr: 'Bakara sûresi, 2:26-27', en: 'Surah Al-Baqarah, 2:26-27' });
    expect([text.tr, text.en].map((translation) => translation.split('\n').length)).toEqual([1, 2]);
  });

  it.each([
    [{ type: 'zikir', ref: 'absent', count: 33 }, 'act.ref "absent" is not the id of a dua'],
    [{ type: 'read', ref: '115:1' }, "115:1 does not exist in the Qur'an"],
  ])('refuses the act %j', (act, cause) => {
    writeSource('reflections/verses-1.yaml', [{ ...verseReflection, act }]);

    expect(() => readReflections(directory, quran, [])).toThrow(`item example: ${cause}`);
  });
});

it('readCommentary refuses a note beyond the end of its surah', () => {
  writeSource('commentary/001.yaml', [{ from: 1, to: 8, text: 'Note' }]);

  expect(() => readCommentary(directory, quran.surahs)).toThrow(
    '001.yaml, item 1: 1:1-8 does not exist',
  );
});

it('sliceWords keeps a pause mark without counting it', () => {
  expect(sliceWords('ا ۚ ب ۖ ت ث', [2, 3])).toBe('ب ۖ ت');
});

it.each([
  ['removes an initial shadda before its vowel', 'ر\u0651\u064eب', 'ر\u064eب'],
  ['removes an initial shadda after its vowel', 'ر\u064e\u0651ب', 'ر\u064eب'],
  ['keeps the shadda of a later letter', 'ر\u064eب\u0651\u0650', 'ر\u064eب\u0651\u0650'],
])('sliceWords %s', (_, word, expectedWord) => {
  expect(sliceWords(`قل ${word}`, [2, 2])).toBe(expectedWord);
});

it.each([
  ['aaabbc', 'abcaba'],
  ['bcaaa', 'abaca'],
  ['aaab', 'abaa'],
])('interleaveKinds orders the kinds %s as %s', (kinds, expectedOrder) => {
  const items = interleaveKinds([...kinds].map((kind) => ({ kind })));

  expect(items.map(({ kind }) => kind).join('')).toBe(expectedOrder);
});
