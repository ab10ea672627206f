import path from 'node:path';

import Joi from 'joi';

import { getSurahOfRange } from '@/content/build/passages';
import { listYamlFiles, mapYamlList, parseFileNumber } from '@/content/build/sourceFiles';
import { positiveIntegerSchema } from '@/lib/content/packSchemas';
import type { Surah, VerseRangeText } from '@/lib/content/types';

const noteSchema = Joi.object({
  from: positiveIntegerSchema,
  to: positiveIntegerSchema,
  text: Joi.string(),
});

export const readCommentary = (contentDirectory: string, surahs: Surah[]): VerseRangeText[] => {
  return listYamlFiles(path.join(contentDirectory, 'commentary')).flatMap((filePath) => {
    const surah = parseFileNumber(filePath);
    return mapYamlList(filePath, noteSchema, ({ from, to, text }: VerseRangeText) => {
      getSurahOfRange(surahs, { surah, from, to });
      return { surah, from, to, text: text.trim() };
    });
  });
};
