import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { Resolver } from 'react-hook-form';

import { nicknameSchema, targetSchema } from '@/lib/rooms/fieldSchemas';

export const nicknameResolver = joiResolver(
  Joi.object<{ nickname: string }>({ nickname: nicknameSchema }),
);

/** The schema turns the typed text into a number, which joiResolver's type cannot express. */
export const amountResolver = joiResolver(Joi.object({ amount: targetSchema })) as Resolver<
  { amount: string },
  unknown,
  { amount: number }
>;
