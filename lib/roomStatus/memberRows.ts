import type { Member } from '@/lib/api/types';
import type { RoomView } from '@/lib/sync/roomView';

type Records = Pick<RoomView, 'members' | 'tasks' | 'shares' | 'memberId'>;

/**
 * The user first, then the others in joining order, then former members whose tasks or counts are
 * part of the room's total. Progress never affects the order.
 */
export const listMemberRows = ({ members, tasks, shares, memberId }: Records): Member[] => {
  const contributorIds = new Set([
    ...tasks.map((task) => task.assigneeId),
    ...shares.filter((share) => share.count > 0).map((share) => share.memberId),
  ]);
  const others = members.filter((member) => member.id !== memberId);
  return [
    ...members.filter((member) => member.id === memberId),
    ...others.filter((member) => !member.removed),
    ...others.filter((member) => member.removed && contributorIds.has(member.id)),
  ];
};
