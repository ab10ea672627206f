import Joi from 'joi';

import { targetSchema } from '@/lib/rooms/fieldSchemas';
import type { CounterParams } from '@/lib/routes';

const textSchema = Joi.string().failover(null);

const paramsSchema = Joi.object({
  roomId: textSchema,
  duaId: textSchema,
  target: targetSchema.optional().failover(null),
  reflectionDate: textSchema.pattern(/^\d{4}-\d{2}-\d{2}$/),
});

/** Reads the counter's URL parameters. An invalid one counts as absent. */
export const parseCounterParams = (params: object): CounterParams => {
  const { value } = paramsSchema.validate(params, { stripUnknown: true });
  return Object.fromEntries(Object.entries(value).filter(([, entry]) => entry !== null));
};
