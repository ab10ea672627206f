import type { TaskAssignment } from '@/lib/api/types';

export interface MemberRun {
  memberId: string;
  indexes: number[];
}

/** The size of portion `position`; the first `total % portionCount` portions get one more. */
export const getPortionSize = (total: number, portionCount: number, position: number): number =>
  Math.floor(total / portionCount) + (position < total % portionCount ? 1 : 0);

/** Splits `indexes` in consecutive runs. With fewer indexes than members, the last get none. */
export const splitIndexesEvenly = (indexes: number[], memberIds: string[]): MemberRun[] => {
  const remaining = [...indexes];
  return memberIds.map((memberId, position) => ({
    memberId,
    indexes: remaining.splice(0, getPortionSize(indexes.length, memberIds.length, position)),
  }));
};

export const toAssignments = (runs: MemberRun[]): TaskAssignment[] =>
  runs.flatMap(({ memberId, indexes }) => indexes.map((index) => ({ index, memberId })));
