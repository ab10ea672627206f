import type { Member } from '@/lib/api/types';

export const MAX_MEMBER_COUNT = 1000;

export const getActiveMembers = (members: Member[]): Member[] =>
  members.filter((member) => !member.removed);

export const findActiveMember = (members: Member[], memberId: string | null): Member | undefined =>
  members.find((member) => member.id === memberId && !member.removed);

/** Equal for nicknames that differ only in case, by Turkish or by English rules. */
export const getNicknameKey = (nickname: string): string =>
  nickname
    .normalize('NFKD')
    // JavaScript has no case folding. Upper then lower case folds ß to ss and ı to i.
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/\p{Cf}/gu, '')
    .replace(/i\u0307/g, 'i')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

export const isNicknameTaken = (members: Member[], nickname: string): boolean => {
  const key = getNicknameKey(nickname);
  return members.some((member) => !member.removed && getNicknameKey(member.nickname) === key);
};
