import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { readTafsir } from '@/content/build/tafsir';
import { readBuiltPack } from '@/test/fakes/packFiles';

const surahs = readBuiltPack('quran-index').items;
const records = readBuiltPack('quran').items.map(({ surah, verse }) => ({
  surah,
  verse,
  text: `Surah ${surah}`,
}));
const directory = mkdtempSync(path.join(tmpdir(), 'halka-tafsir-'));

const readFileContent = (content: string | Buffer, fileName = 'tafsir.json') => {
  writeFileSync(path.join(directory, fileName), content);
  return readTafsir(path.join(directory, fileName), surahs);
};

afterAll(() => rmSync(directory, { recursive: true }));

describe('readTafsir', () => {
  it.each([
    ['in reverse order', JSON.stringify([...records].reverse()), 'tafsir.json'],
    ['with a byte order mark', `\uFEFF${JSON.stringify(records)}`, 'tafsir.json'],
    ['compressed with gzip', gzipSync(JSON.stringify(records)), 'tafsir.json.gz'],
  ])('reads a file %s as merged ranges', (_, content, fileName) => {
    const ranges = readFileContent(content, fileName);

    expect(ranges).toHaveLength(114);
    expect(ranges[1]).toEqual({ surah: 2, from: 1, to: 286, text: 'Surah 2' });
  });

  it.each([
    ['missing verses (2 in all): 1:1, 1:2', records.slice(2)],
    ['record 6237: 1:1 appears more than once', [...records, records[0]]],
    ['record 1: 1:8 does not exist', [{ surah: 1, verse: 8, text: 'Text' }]],
    ['record 1: "text" is blank', [{ surah: 1, verse: 1, text: ' ' }]],
    ['record 1: "verse" is required', [{ surah: 1, ayah: 1, text: 'Text' }]],
    ['"the top-level value" must be an array', { records: [] }],
  ])('refuses a file with the cause: %s', (cause, value) => {
    expect(() => readFileContent(JSON.stringify(value))).toThrow(`tafsir.json: ${cause}`);
  });

  it('refuses truncated JSON', () => {
    expect(() => readFileContent('[{"surah": 1,')).toThrow(/tafsir\.json: .*JSON/);
  });

  it('refuses a file that is not UTF-8', () => {
    expect(() => readFileContent(Buffer.from('["Türkçe"]', 'latin1'))).toThrow(
      'not valid for encoding utf-8',
    );
  });
});
