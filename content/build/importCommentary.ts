import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { stringify } from 'yaml';

import { buildContent } from '@/content/build/buildContent';
import { CONTENT_DIRECTORY_OPTION, runBuildCommand } from '@/content/build/command';
import { readSurahs } from '@/content/build/quran';
import { readTafsir } from '@/content/build/tafsir';
import type { PackSource } from '@/lib/content/types';

const USAGE =
  'Usage: npm run content:import-commentary -- FILE --credit TEXT --licence TEXT [--content-directory DIRECTORY]';

const PREPARATION = {
  tr: 'Yayımlanmış bir tefsirden değiştirilmeden alındı.',
  en: 'Reproduced without change from a published tafsir.',
};

const writeYamlFile = (filePath: string, value: unknown): void => {
  writeFileSync(filePath, stringify(value, { lineWidth: 0, singleQuote: true }));
};

runBuildCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      credit: { type: 'string' },
      licence: { type: 'string' },
      ...CONTENT_DIRECTORY_OPTION,
    },
  });
  const [filePath] = positionals;
  const credit = values.credit?.trim();
  const licence = values.licence?.trim();
  if (!filePath || positionals.length > 1 || !credit || !licence) throw new Error(USAGE);

  const contentDirectory = values['content-directory'];
  const surahs = readSurahs(contentDirectory);
  const ranges = readTafsir(filePath, surahs);

  // The tafsir replaces the source files, so that every later build keeps it.
  for (const { number } of surahs) {
    writeYamlFile(
      path.join(contentDirectory, 'commentary', `${String(number).padStart(3, '0')}.yaml`),
      ranges
        .filter(({ surah }) => surah === number)
        .map(({ from, to, text }) => ({ from, to, text })),
    );
  }
  const source: PackSource = {
    credit: { tr: credit, en: credit },
    licence: { tr: licence, en: licence },
    preparation: PREPARATION,
  };
  writeYamlFile(path.join(contentDirectory, 'sources', 'commentary-tr.yaml'), source);
  return buildContent(contentDirectory, ['commentary-tr']);
});
