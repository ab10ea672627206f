import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import recordedRevisions from '@/content/versions.json';
import { PACK_NAMES } from '@/lib/content/types';
import { validatePack } from '@/lib/content/validatePack';
import { createManifestEntry } from '@/test/fakes/contentApi';
import { computeSha256, readBuiltPack, readBuiltPackText } from '@/test/fakes/packFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'halka-build-'));

const readText = (relativePath: string) => readFileSync(path.join(directory, relativePath), 'utf8');

const runCommand = (script: string, ...options: string[]) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', `content/build/${script}`, '--content-directory', directory, ...options],
    { encoding: 'utf8' },
  );

const importRecords = (records: unknown[]) => {
  const filePath = path.join(directory, 'tafsir.json');
  writeFileSync(filePath, JSON.stringify(records));
  return runCommand('importCommentary.ts', filePath, '--credit', 'Yazar', '--licence', 'CC0');
};

const copySources = () => cpSync(CONTENT_DIRECTORY, directory, { recursive: true });

afterAll(() => rmSync(directory, { recursive: true }));

describe('a fresh build', () => {
  beforeAll(() => {
    copySources();
    rmSync(path.join(directory, 'packs'), { recursive: true });
    expect(runCommand('main.ts').stderr).toBe('');
  });

  // After a change to a text, `npm run content:build -- --record` raises its pack's version.
  it.each(PACK_NAMES)('gives %s the checksum recorded for its version', (name) => {
    expect(computeSha256(readText(`packs/${name}.pack`))).toBe(recordedRevisions[name].sha256);
  });

  it('lists the version, checksum and size of every pack in the manifest', () => {
    const expectedEntries = PACK_NAMES.map((name) =>
      createManifestEntry(name, recordedRevisions[name].version, readText(`packs/${name}.pack`)),
    );

    expect(JSON.parse(readText('packs/manifest.json'))).toEqual({ packs: expectedEntries });
  });
});

it.each(PACK_NAMES)('%s passes the validation that the app applies to a download', async (name) => {
  const pack = JSON.parse(readBuiltPackText(name));

  await expect(validatePack(pack, name, recordedRevisions[name].version)).resolves.toBe(pack);
});

it('--record raises the version of the changed pack only', () => {
  copySources();
  const surahsPath = path.join(directory, 'surahs.yaml');
  writeFileSync(surahsPath, readText('surahs.yaml').replace('الكوثر', 'الكَوْثَر'));

  runCommand('main.ts', '--record');

  expect(JSON.parse(readText('versions.json'))).toEqual({
    ...recordedRevisions,
    'quran-index': {
      version: recordedRevisions['quran-index'].version + 1,
      sha256: computeSha256(readText('packs/quran-index.pack')),
    },
  });
});

describe('the commentary import', () => {
  const records = readBuiltPack('quran').items.map(({ surah, verse }) => ({
    surah,
    verse,
    text: `Açıklama: "${surah}:${verse}"\n# ikinci satır`,
  }));

  beforeEach(copySources);

  it('publishes a tafsir as the next version, with its credit', () => {
    expect(importRecords(records).status).toBe(0);

    const pack = JSON.parse(readText('packs/commentary-tr.pack'));
    expect(pack.version).toBe(recordedRevisions['commentary-tr'].version + 1);
    expect(pack.source).toMatchObject({ credit: { tr: 'Yazar' }, licence: { tr: 'CC0' } });
    expect(pack.items).toHaveLength(6236);
    expect(pack.items[7].text).toBe('Açıklama: "2:1"\n# ikinci satır');
  });

  it('changes nothing when the last verse is missing', () => {
    const previousNotes = readText('commentary/001.yaml');

    const { status, stderr } = importRecords(records.slice(0, -1));

    expect(status).toBe(1);
    expect(stderr).toContain('missing verses (1 in all): 114:6');
    expect(readText('commentary/001.yaml')).toBe(previousNotes);
  });

  it('requires a credit', () => {
    const { status, stderr } = runCommand('importCommentary.ts', 'tafsir.json', '--licence', 'CC0');

    expect(status).toBe(1);
    expect(stderr).toContain('--credit TEXT');
  });
});
