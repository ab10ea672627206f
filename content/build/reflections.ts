import path from 'node:path';

import Joi from 'joi';

import { type QuranTexts, resolvePassage } from '@/content/build/passages';
import { createUniqueIdSchema, listYamlFiles, mapYamlList } from '@/content/build/sourceFiles';
import { localizedSchema, reflectionActSchema } from '@/lib/content/packSchemas';
import type { Dua, Reflection, ReflectionAct } from '@/lib/content/types';

type ReflectionSource = Reflection | (Pick<Reflection, 'id' | 'kind' | 'act'> & { verses: string });

const restrictToKinds = (schema: Joi.Schema, ...kinds: Reflection['kind'][]): Joi.Schema =>
  schema.when('kind', { is: Joi.valid(...kinds), otherwise: Joi.forbidden() });

const reflectionSchema = Joi.object({
  kind: Joi.valid('verse', 'hadith', 'parable'),
  act: reflectionActSchema,
  verses: restrictToKinds(Joi.string(), 'verse'),
  arabic: restrictToKinds(Joi.string(), 'hadith'),
  title: restrictToKinds(localizedSchema, 'parable'),
  text: restrictToKinds(localizedSchema, 'hadith', 'parable'),
  source: restrictToKinds(localizedSchema, 'hadith', 'parable'),
});

const assertActResolves = (act: ReflectionAct, quran: QuranTexts, duas: Dua[]): void => {
  if (act.type === 'read') resolvePassage(quran, act.ref);
  else if (!duas.some(({ id }) => id === act.ref)) {
    throw new Error(`act.ref "${act.ref}" is not the id of a dua`);
  }
};

const convertReflection = (source: ReflectionSource, quran: QuranTexts): Reflection => {
  if (!('verses' in source)) return source;
  const { verses, ...fields } = source;
  const { arabic, translation, citation } = resolvePassage(quran, verses);
  return { ...fields, arabic, text: translation, source: citation };
};

/** Spreads each kind evenly over the result, never one kind twice in a row while another is left. */
export const interleaveKinds = <Item extends { kind: string }>(items: Item[]): Item[] => {
  const kinds = [...new Set(items.map(({ kind }) => kind))];
  const queues = kinds.map((kind) => {
    const remaining = items.filter((item) => item.kind === kind);
    return { kind, remaining, totalCount: remaining.length };
  });
  const result: Item[] = [];
  while (result.length < items.length) {
    const previousKind = result.at(-1)?.kind;
    const candidates = queues
      .filter(({ remaining }) => remaining.length > 0)
      .sort((a, b) => b.remaining.length / b.totalCount - a.remaining.length / a.totalCount);
    const otherKinds = candidates.filter(({ kind }) => kind !== previousKind);
    // A kind with more than half of the remaining items must go next, or it would repeat later.
    const majority = otherKinds.find(
      ({ remaining }) => remaining.length * 2 > items.length - result.length,
    );
    const queue = majority ?? otherKinds[0] ?? candidates[0];
    result.push(...(queue?.remaining.splice(0, 1) ?? []));
  }
  return result;
};

export const readReflections = (
  contentDirectory: string,
  quran: QuranTexts,
  duas: Dua[],
): Reflection[] => {
  const schema = reflectionSchema.keys({ id: createUniqueIdSchema() });
  return interleaveKinds(
    listYamlFiles(path.join(contentDirectory, 'reflections')).flatMap((filePath) =>
      mapYamlList(filePath, schema, (source: ReflectionSource) => {
        assertActResolves(source.act, quran, duas);
        return convertReflection(source, quran);
      }),
    ),
  );
};
