import Joi from 'joi';

import { PACK_SCHEMAS, packSourceSchema, STRICT_VALIDATION } from '@/lib/content/packSchemas';
import type { PackName, Packs } from '@/lib/content/types';

const ITEMS_PER_BATCH = 200;

// Unknown keys pass, so that a pack with a new field still reaches older apps.
const VALIDATION_OPTIONS = { ...STRICT_VALIDATION, allowUnknown: true };

function assertMatchesSchema(value: unknown, schema: Joi.Schema, location: string): void {
  const { error } = schema.validate(value, VALIDATION_OPTIONS);
  if (error) throw new Error(`${location}: ${error.message}`);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Rejects unless `value` is version `version` of the pack `name`, in the shape that screens read. */
export async function validatePack<Name extends PackName>(
  value: unknown,
  name: Name,
  version: number,
): Promise<Packs[Name]> {
  const { item: itemSchema, itemCount, tables } = PACK_SCHEMAS[name];
  const envelopeSchema = Joi.object({
    name: Joi.valid(name),
    version: Joi.valid(version),
    source: packSourceSchema,
    items: itemCount ? Joi.array().length(itemCount) : Joi.array().min(1),
    ...tables,
  });
  assertMatchesSchema(value, envelopeSchema, name);

  const pack = value as Packs[Name];
  for (const [index, item] of pack.items.entries()) {
    // Thousands of items in one pass would delay taps and scrolling.
    if (index > 0 && index % ITEMS_PER_BATCH === 0) await yieldToEventLoop();
    assertMatchesSchema(item, itemSchema, `${name}.items[${index}]`);
  }
  return pack;
}
