import { getDayOfYear } from 'date-fns/getDayOfYear';

import type { Reflection } from '@/lib/content/types';
import { parseDateKey, type DateKey } from '@/lib/dates/dateKey';
import { listRecentDates } from '@/lib/history/recentDates';

/** Days on which the app was not opened are filled in this far back. */
const RECENT_DAY_COUNT = 14;

/** Each day stores a copy of its item, so the history is limited to half a year. */
const MAX_DAY_COUNT = 183;

export interface ReflectionDay {
  date: DateKey;
  /** A copy, so that a pack update does not change what the day showed. */
  reflection: Reflection;
  isDone: boolean;
}

export const createReflectionDay = (
  reflections: readonly Reflection[],
  date: DateKey,
): ReflectionDay => {
  const reflection = reflections[getDayOfYear(parseDateKey(date)) % reflections.length];
  if (!reflection) throw new RangeError(`reflections is empty; no item for date ${date}`);
  return { date, reflection, isDone: false };
};

export const findDay = (days: readonly ReflectionDay[], date: DateKey): ReflectionDay | undefined =>
  days.find((day) => day.date === date);

/** Adds `today` and the recent days that `days` lacks. The result is ordered newest first. */
export const addRecentDays = (
  days: readonly ReflectionDay[],
  reflections: readonly Reflection[],
  today: DateKey,
): ReflectionDay[] => {
  const addedDays = listRecentDates(today, RECENT_DAY_COUNT)
    .filter((date) => !findDay(days, date))
    .map((date) => createReflectionDay(reflections, date));
  return [...days, ...addedDays]
    .sort((first, second) => (first.date < second.date ? 1 : -1))
    .slice(0, MAX_DAY_COUNT);
};
