import type { Task } from '@/lib/api/types';
import { getFreeIndexes } from '@/lib/rooms/tasks';

/** The tapped ends of a range of tasks: none yet, the first, or both in either order. */
export type RangeEnds = number[];

/** A second tap on the only end clears it, and a tap after both ends starts a new range. */
export const addRangeEnd = (ends: RangeEnds, index: number): RangeEnds => {
  if (ends.length !== 1) return [index];
  return ends.includes(index) ? [] : [...ends, index];
};

export const getSelectedIndexes = (tasks: Task[], ends: RangeEnds): number[] =>
  getFreeIndexes(tasks).filter((index) => index >= Math.min(...ends) && index <= Math.max(...ends));
