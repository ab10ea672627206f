import path from 'node:path';

import Joi from 'joi';

import { listYamlFiles, parseFileNumber, readYamlFile } from '@/content/build/sourceFiles';
import { localizedSchema } from '@/lib/content/packSchemas';
import type { CevsenLine, CevsenPack, Localized } from '@/lib/content/types';

const REFRAIN_KEYS = ['hallisna', 'ecirna', 'neccina'] as const;

type RefrainKey = (typeof REFRAIN_KEYS)[number];

interface LineSource extends Localized {
  arabic: string;
  transliteration: string;
}

interface SectionSource {
  opening?: LineSource;
  invocations: LineSource[];
  refrain: RefrainKey;
}

const lineSchema = localizedSchema.keys({ arabic: Joi.string(), transliteration: Joi.string() });
const refrainsSchema = Joi.object(Object.fromEntries(REFRAIN_KEYS.map((key) => [key, lineSchema])));
const closingSchema = Joi.object({ lines: Joi.array().items(lineSchema) });
const sectionSchema = Joi.object({
  opening: lineSchema.optional(),
  invocations: Joi.array().items(lineSchema),
  refrain: Joi.valid(...REFRAIN_KEYS),
});

const convertLine = ({ arabic, transliteration, tr, en }: LineSource): CevsenLine => ({
  arabic,
  transliteration,
  meaning: { tr, en },
});

export const readCevsen = (contentDirectory: string): Pick<CevsenPack, 'items' | 'closing'> => {
  const directory = path.join(contentDirectory, 'cevsen');
  const refrains = readYamlFile<Record<RefrainKey, LineSource>>(
    path.join(directory, 'refrains.yaml'),
    refrainsSchema,
  );
  const closing = readYamlFile<{ lines: LineSource[] }>(
    path.join(directory, 'closing.yaml'),
    closingSchema,
  );
  const items = listYamlFiles(path.join(directory, 'sections')).map((filePath) => {
    const { opening, invocations, refrain } = readYamlFile<SectionSource>(filePath, sectionSchema);
    return {
      number: parseFileNumber(filePath),
      opening: opening && convertLine(opening),
      invocations: invocations.map(convertLine),
      refrain: convertLine(refrains[refrain]),
    };
  });
  return { items, closing: closing.lines.map(convertLine) };
};
