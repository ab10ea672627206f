import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Joi from 'joi';
import { parse } from 'yaml';

import { STRICT_VALIDATION } from '@/lib/content/packSchemas';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs `operation`, and prefixes the message of any error with `location`. */
export const runWithErrorLocation = <Result>(location: string, operation: () => Result): Result => {
  try {
    return operation();
  } catch (error) {
    throw new Error(`${location}: ${(error as Error).message}`, { cause: error });
  }
};

export const validateValue = <Value>(value: unknown, schema: Joi.Schema): Value => {
  const { error } = schema.validate(value, STRICT_VALIDATION);
  if (error) throw new Error(error.message);
  return value as Value;
};

export const readYamlFile = <Value>(filePath: string, schema: Joi.Schema): Value =>
  runWithErrorLocation(filePath, () =>
    validateValue<Value>(parse(readFileSync(filePath, 'utf8')), schema),
  );

/** Validates and converts each item of a YAML list. An error names the file and the item. */
export const mapYamlList = <Source, Item>(
  filePath: string,
  itemSchema: Joi.Schema,
  convertItem: (source: Source) => Item,
): Item[] =>
  readYamlFile<({ id?: string } | null)[]>(filePath, Joi.array()).map((item, index) =>
    runWithErrorLocation(`${filePath}, item ${item?.id ?? index + 1}`, () =>
      convertItem(validateValue<Source>(item, itemSchema)),
    ),
  );

/** Numeric order keeps `verses-10.yaml` after `verses-9.yaml`. */
export const listYamlFiles = (directory: string): string[] =>
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((fileName) => path.join(directory, fileName));

/** The surah or section number in a file name such as `007.yaml`. */
export const parseFileNumber = (filePath: string): number => {
  const baseName = path.basename(filePath, '.yaml');
  if (!/^\d{3}$/.test(baseName)) {
    throw new Error(`${filePath}: the file name must be three digits, such as 007.yaml`);
  }
  return Number(baseName);
};

/** A schema for kebab-case ids that also refuses an id it has already validated. */
export const createUniqueIdSchema = (): Joi.StringSchema => {
  const seenIds = new Set<string>();
  return Joi.string()
    .pattern(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'kebab-case')
    .custom((id: string, helpers) => {
      if (seenIds.has(id)) return helpers.message({ custom: '"id" is already in use' });
      seenIds.add(id);
      return id;
    });
};

/** Reads a data file that its package ships but does not list in `exports`. */
export const readPackageFile = (relativePath: string): string =>
  readFileSync(path.join(CONTENT_DIRECTORY, '..', 'node_modules', relativePath), 'utf8');
