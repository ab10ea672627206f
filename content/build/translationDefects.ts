import path from 'node:path';

import Joi from 'joi';

import { getSurahOfRange } from '@/content/build/passages';
import { mapYamlList } from '@/content/build/sourceFiles';
import {
  type Surah,
  type Translation,
  TRANSLATION_DEFECT_TYPES,
  type TranslationDefect,
  type VerseRangeText,
} from '@/lib/content/types';
import { hasCommonVerse, parseVerseReference } from '@/lib/content/verseReference';

const defectSourceSchema = Joi.object({
  verses: Joi.string(),
  type: Joi.valid(...TRANSLATION_DEFECT_TYPES),
});

export const readTurkishDefects = (
  contentDirectory: string,
  surahs: Surah[],
): TranslationDefect[] =>
  mapYamlList(
    path.join(contentDirectory, 'translation-tr-defects.yaml'),
    defectSourceSchema,
    ({ verses, type }: { verses: string; type: TranslationDefect['type'] }) => {
      const range = parseVerseReference(verses);
      getSurahOfRange(surahs, range);
      return { ...range, type };
    },
  );

/** Sets `defect` on each of `ranges` that has a verse of one of `defects`. The text is unchanged. */
export const attachDefects = (
  ranges: VerseRangeText[],
  defects: TranslationDefect[],
): Translation[] =>
  ranges.map((range) => ({
    ...range,
    defect: defects.find((defect) => hasCommonVerse(defect, range)),
  }));
