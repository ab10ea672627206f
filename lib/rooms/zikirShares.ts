import type { RoomChanges, ZikirShare } from '@/lib/api/types';
import { getPortionSize } from '@/lib/rooms/evenSplit';
import { getActiveMembers } from '@/lib/rooms/members';

const COUNT_LIMIT_FACTOR = 10;

export const findShare = (shares: ZikirShare[], memberId: string): ZikirShare | undefined =>
  shares.find((share) => share.memberId === memberId);

export const sumCounts = (shares: ZikirShare[]): number =>
  shares.reduce((total, share) => total + share.count, 0);

/** A rebalance can shrink a share, so the limit is never below what is already counted. */
export const getCountLimit = ({ share, count }: Pick<ZikirShare, 'share' | 'count'>): number =>
  Math.max(Math.max(share, 1) * COUNT_LIMIT_FACTOR, count);

/** The part of `delta` that keeps the count between 0 and its limit. */
export const clampDelta = (share: ZikirShare, delta: number): number =>
  Math.min(Math.max(share.count + delta, 0), getCountLimit(share)) - share.count;

/** Splits what remains of the target among the active members, on top of their counts. */
export const rebalanceShares = ({ room, members, shares }: RoomChanges): ZikirShare[] => {
  const remaining = Math.max(room.target - sumCounts(shares), 0);
  const positions = new Map(getActiveMembers(members).map(({ id }, position) => [id, position]));
  return shares.map((record) => {
    const position = positions.get(record.memberId);
    const portion =
      position === undefined ? 0 : getPortionSize(remaining, positions.size, position);
    const share = record.count + portion;
    return share === record.share ? record : { ...record, share };
  });
};
