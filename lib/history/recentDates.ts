import { addDays } from 'date-fns/addDays';

import { parseDateKey, toDateKey, type DateKey } from '@/lib/dates/dateKey';

/** The `dayCount` dates that end with `lastDate`, oldest first. */
export const listRecentDates = (lastDate: DateKey, dayCount: number): DateKey[] => {
  const end = parseDateKey(lastDate);
  return Array.from({ length: dayCount }, (_, index) =>
    toDateKey(addDays(end, index + 1 - dayCount)),
  );
};
