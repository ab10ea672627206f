import Joi from 'joi';

import { DUA_CATEGORIES, type PackName, TRANSLATION_DEFECT_TYPES } from '@/lib/content/types';

export const SURAH_COUNT = 114;
export const VERSE_COUNT = 6236;
export const PART_COUNT = 30;
export const CEVSEN_SECTION_COUNT = 100;

/** Keys are required unless marked optional, and values are never coerced. */
export const STRICT_VALIDATION: Joi.ValidationOptions = { presence: 'required', convert: false };

export const positiveIntegerSchema = Joi.number().integer().min(1);
export const localizedSchema = Joi.object({ tr: Joi.string(), en: Joi.string() });
export const packSourceSchema = Joi.object({
  credit: localizedSchema,
  licence: localizedSchema,
  preparation: localizedSchema,
});
export const reflectionActSchema = Joi.object({
  type: Joi.valid('zikir', 'read'),
  ref: Joi.string(),
  count: positiveIntegerSchema.when('type', { is: 'read', then: Joi.forbidden() }),
});

/** Joi reads a required item schema as "at least one such item", which suits every list here. */
const createListSchema = (itemSchema: Joi.Schema): Joi.ArraySchema =>
  Joi.array().items(itemSchema).min(1);

const indexSchema = Joi.number().integer().min(0);
const surahNumberSchema = positiveIntegerSchema.max(SURAH_COUNT);
const positionSchema = Joi.object({ surah: surahNumberSchema, verse: positiveIntegerSchema });
const rangeSchema = Joi.object({
  surah: surahNumberSchema,
  from: positiveIntegerSchema,
  to: positiveIntegerSchema.min(Joi.ref('from')),
});
const spanSchema = Joi.object({ number: indexSchema, first: positionSchema, last: positionSchema });
const cevsenLineSchema = Joi.object({
  arabic: Joi.string(),
  transliteration: Joi.string(),
  meaning: localizedSchema,
});

interface PackSchema {
  item: Joi.ObjectSchema;
  /** The exact length of `items`, where it is fixed. */
  itemCount?: number;
  /** Top-level keys besides `name`, `version`, `source` and `items`. */
  tables?: Joi.SchemaMap;
}

const rangeTextSchema = rangeSchema.keys({ text: Joi.string() });
const translationSchema = rangeTextSchema.keys({
  defect: rangeSchema.keys({ type: Joi.valid(...TRANSLATION_DEFECT_TYPES) }).optional(),
});

export const PACK_SCHEMAS: Record<PackName, PackSchema> = {
  quran: {
    item: positionSchema.keys({
      text: Joi.string(),
      part: positiveIntegerSchema.max(PART_COUNT),
      page: indexSchema,
      isSajda: Joi.boolean(),
    }),
    itemCount: VERSE_COUNT,
  },
  'quran-index': {
    item: Joi.object({
      number: surahNumberSchema,
      name: localizedSchema,
      arabicName: Joi.string(),
      verseCount: positiveIntegerSchema,
      firstVerseIndex: indexSchema,
      revelationPlace: Joi.valid('mecca', 'medina'),
    }),
    itemCount: SURAH_COUNT,
    tables: {
      parts: createListSchema(
        spanSchema.keys({ firstPage: indexSchema, lastPage: indexSchema }),
      ).length(PART_COUNT),
      pages: createListSchema(spanSchema),
      sajdas: createListSchema(positionSchema),
    },
  },
  'translation-tr': { item: translationSchema },
  'translation-en': { item: translationSchema },
  'commentary-tr': { item: rangeTextSchema },
  cevsen: {
    item: Joi.object({
      number: positiveIntegerSchema,
      opening: cevsenLineSchema.optional(),
      invocations: createListSchema(cevsenLineSchema),
      refrain: cevsenLineSchema,
    }),
    itemCount: CEVSEN_SECTION_COUNT,
    tables: { closing: createListSchema(cevsenLineSchema) },
  },
  duas: {
    item: Joi.object({
      id: Joi.string(),
      category: Joi.valid(...DUA_CATEGORIES),
      title: localizedSchema,
      arabic: Joi.string(),
      transliteration: Joi.string(),
      meaning: localizedSchema,
      source: localizedSchema,
      defaultCount: positiveIntegerSchema,
      groupTarget: positiveIntegerSchema.optional(),
      note: localizedSchema.optional(),
      verses: rangeSchema.optional(),
    }),
  },
  reflections: {
    item: Joi.object({
      id: Joi.string(),
      kind: Joi.valid('verse', 'hadith', 'parable'),
      title: localizedSchema.optional(),
      arabic: Joi.string().optional(),
      text: localizedSchema,
      source: localizedSchema,
      act: reflectionActSchema,
    }),
  },
  cities: {
    item: Joi.object({
      id: Joi.string(),
      name: Joi.string(),
      turkishName: Joi.string().optional(),
      aliases: createListSchema(Joi.string()).optional(),
      region: Joi.string().optional(),
      country: Joi.string(),
      lat: Joi.number().min(-90).max(90),
      lon: Joi.number().min(-180).max(180),
      tz: Joi.string(),
      population: indexSchema,
      isProvinceCentre: Joi.valid(true).optional(),
    }),
    tables: {
      countries: Joi.object().pattern(Joi.string(), localizedSchema),
      timeZones: Joi.object().pattern(
        Joi.string(),
        Joi.object({
          initialOffsetMinutes: Joi.number(),
          transitions: Joi.array().items(Joi.array().items(Joi.number()).length(2).optional()),
        }),
      ),
    },
  },
};
