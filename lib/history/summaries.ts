import type { Dua } from '@/lib/content/types';
import type { DateKey } from '@/lib/dates/dateKey';
import { findDua } from '@/lib/duas/duas';
import type { History } from '@/lib/history/history';
import { listRecentDates } from '@/lib/history/recentDates';

export interface DayCount {
  date: DateKey;
  count: number;
}

interface ZikirTotal {
  /** Undefined for the sum of everything that belongs to no dua of the catalogue. */
  dua: Dua | undefined;
  total: number;
}

export const isHistoryEmpty = ({ totalsByZikir, completedTaskCounts }: History): boolean =>
  [...Object.values(totalsByZikir), ...Object.values(completedTaskCounts)].every(
    (count) => count === 0,
  );

/** Oldest first, with 0 for a day without counts. */
export const listDayCounts = (
  countsByDay: History['countsByDay'],
  today: DateKey,
  dayCount: number,
): DayCount[] =>
  listRecentDates(today, dayCount).map((date) => ({ date, count: countsByDay[date] ?? 0 }));

/** Largest first. */
export const listZikirTotals = (
  totalsByZikir: History['totalsByZikir'],
  duas: readonly Dua[],
): ZikirTotal[] => {
  const totals = new Map<Dua | undefined, number>();
  for (const [duaId, total] of Object.entries(totalsByZikir)) {
    const dua = findDua(duas, duaId);
    if (total > 0) totals.set(dua, (totals.get(dua) ?? 0) + total);
  }
  return [...totals]
    .map(([dua, total]) => ({ dua, total }))
    .sort((first, second) => second.total - first.total);
};
