import type { RoomChanges } from '@/lib/api/types';
import { sumCounts } from '@/lib/rooms/zikirShares';

export interface RoomProgress {
  /** Done tasks, or the zikir total, which may exceed the target. */
  doneCount: number;
  target: number;
  /** Rounded down, so that only a reached target reads 100. */
  percent: number;
}

export const getProgress = ({ room, tasks, shares }: RoomChanges): RoomProgress => {
  const doneCount =
    room.type === 'zikir'
      ? sumCounts(shares)
      : tasks.filter(({ state }) => state === 'done').length;
  const percent = Math.min(Math.floor((doneCount * 100) / room.target), 100);
  return { doneCount, target: room.target, percent };
};
