import path from 'node:path';

import Joi from 'joi';

import { type QuranTexts, resolvePassage, sliceWords } from '@/content/build/passages';
import {
  createUniqueIdSchema,
  listYamlFiles,
  mapYamlList,
  validateValue,
  runWithErrorLocation,
} from '@/content/build/sourceFiles';
import { localizedSchema, positiveIntegerSchema } from '@/lib/content/packSchemas';
import { DUA_CATEGORIES, type Dua, type DuaCategory, type Localized } from '@/lib/content/types';

type DuaSource = Omit<Dua, 'category' | 'arabic' | 'meaning' | 'verses'> &
  (
    | { arabic: string; meaning: Localized }
    | { verses: string; words?: [number, number]; meaning?: Localized }
  );

const categorySchema = Joi.valid(...DUA_CATEGORIES).label('file name');

const duaSchema = Joi.object({
  title: localizedSchema,
  transliteration: Joi.string(),
  source: localizedSchema,
  defaultCount: positiveIntegerSchema,
  groupTarget: positiveIntegerSchema.optional(),
  note: localizedSchema.optional(),
  arabic: Joi.string().optional(),
  meaning: localizedSchema.optional(),
  verses: Joi.string().optional(),
  words: Joi.array().items(positiveIntegerSchema).length(2).optional(),
})
  .xor('arabic', 'verses')
  .with('arabic', 'meaning')
  .with('words', ['verses', 'meaning']);

const convertDua = (source: DuaSource, category: DuaCategory, quran: QuranTexts): Dua => {
  if (!('verses' in source)) return { ...source, category };
  const { verses, words, meaning, ...fields } = source;
  const { arabic, translation, range } = resolvePassage(quran, verses);
  return {
    ...fields,
    category,
    arabic: words ? sliceWords(arabic, words) : arabic,
    meaning: meaning ?? translation,
    verses: range,
  };
};

export const readDuas = (contentDirectory: string, quran: QuranTexts): Dua[] => {
  const schema = duaSchema.keys({ id: createUniqueIdSchema() });
  return listYamlFiles(path.join(contentDirectory, 'duas'))
    .flatMap((filePath) => {
      const category = runWithErrorLocation(filePath, () =>
        validateValue<DuaCategory>(path.basename(filePath, '.yaml'), categorySchema),
      );
      return mapYamlList(filePath, schema, (dua: DuaSource) => convertDua(dua, category, quran));
    })
    .sort((a, b) => DUA_CATEGORIES.indexOf(a.category) - DUA_CATEGORIES.indexOf(b.category));
};
