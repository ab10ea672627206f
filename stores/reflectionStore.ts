import Joi from 'joi';

import { PACK_SCHEMAS, STRICT_VALIDATION } from '@/lib/content/packSchemas';
import type { Reflection } from '@/lib/content/types';
import type { DateKey } from '@/lib/dates/dateKey';
import { addRecentDays, type ReflectionDay } from '@/lib/reflections/reflectionDays';
import { createPersistedStore } from '@/stores/createPersistedStore';

interface ReflectionState {
  /** Newest first. */
  days: ReflectionDay[];
}

const daySchema = Joi.object({
  date: Joi.string(),
  reflection: PACK_SCHEMAS.reflections.item,
  isDone: Joi.boolean(),
});

export const useReflectionStore = createPersistedStore<ReflectionState>({
  key: 'reflections',
  version: 1,
  schema: Joi.object({ days: Joi.array().items(daySchema.optional()) }).prefs({
    ...STRICT_VALIDATION,
    allowUnknown: true,
  }),
  initialState: { days: [] },
});

export const recordRecentDays = (reflections: readonly Reflection[], today: DateKey): void =>
  useReflectionStore.setState(({ days }) => ({ days: addRecentDays(days, reflections, today) }));

export const setActDone = (date: DateKey, isDone: boolean): void =>
  useReflectionStore.setState(({ days }) => ({
    days: days.map((day) => (day.date === date ? { ...day, isDone } : day)),
  }));
