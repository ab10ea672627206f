import type { RoomChanges, ZikirShare } from '@/lib/api/types';
import { clampDelta, sumCounts } from '@/lib/rooms/zikirShares';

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

/** True when adding `amount` to `share`, up to its count limit, would complete the room. */
export const wouldReachTarget = (
  progress: RoomProgress,
  share: ZikirShare,
  amount: number,
): boolean => progress.doneCount + clampDelta(share, amount) >= progress.target;
