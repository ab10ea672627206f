import type { DateKey } from '@/lib/dates/dateKey';

/** Days with counts that keep their own entry. Totals are kept for ever. */
const MAX_DAY_COUNT = 366;

/** The key of counts that belong to no dua of the catalogue. */
export const OTHER_ZIKIR_KEY = 'other';

export interface History {
  countsByDay: Record<DateKey, number>;
  /** By dua id, or OTHER_ZIKIR_KEY. */
  totalsByZikir: Record<string, number>;
  completedTaskCounts: { hatim: number; cevsen: number };
}

export interface CountEntry {
  date: DateKey;
  duaId: string | undefined;
  /** Negative for an undo. */
  amount: number;
}

export const EMPTY_HISTORY: History = {
  countsByDay: {},
  totalsByZikir: {},
  completedTaskCounts: { hatim: 0, cevsen: 0 },
};

const addToEntry = <Counts extends Record<string, number>>(
  counts: Counts,
  key: string,
  amount: number,
): Counts => ({ ...counts, [key]: Math.max(0, (counts[key] ?? 0) + amount) });

const dropOldestDays = (countsByDay: History['countsByDay']): History['countsByDay'] => {
  if (Object.keys(countsByDay).length <= MAX_DAY_COUNT) return countsByDay;
  const entries = Object.entries(countsByDay).sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  return Object.fromEntries(entries.slice(-MAX_DAY_COUNT));
};

export const addCount = (history: History, { date, duaId, amount }: CountEntry): History => ({
  ...history,
  countsByDay: dropOldestDays(addToEntry(history.countsByDay, date, amount)),
  totalsByZikir: addToEntry(history.totalsByZikir, duaId ?? OTHER_ZIKIR_KEY, amount),
});

export const addCompletedTasks = (
  history: History,
  roomType: keyof History['completedTaskCounts'],
  amount: number,
): History => ({
  ...history,
  completedTaskCounts: addToEntry(history.completedTaskCounts, roomType, amount),
});
