import { RoomError } from '@/lib/api/roomError';
import type { ErrorCode, RoomChanges, RoomState, RoomWrite } from '@/lib/api/types';
import { applyWrite } from '@/lib/rooms/applyWrite';
import { findRefusal } from '@/lib/rooms/findRefusal';
import { findShare, rebalanceShares } from '@/lib/rooms/zikirShares';

// The fake runs on the app's own rules, so the contract suite also holds those to the server's.

export interface Membership {
  memberId: string;
  lastSequence: number;
  state: 'active' | 'left' | 'removed';
}

export interface FakeRoom {
  records: RoomChanges;
  /** By participantId. */
  memberships: Map<string, Membership>;
}

export const refuse = (code: ErrorCode): never => {
  throw new RoomError(code, `The fake server refused the call with ${code}`);
};

export const getActiveMembership = (room: FakeRoom, participantId: string) => {
  const membership = room.memberships.get(participantId);
  if (membership?.state === 'active') return membership;
  return refuse(membership?.state === 'removed' ? 'member_removed' : 'not_member');
};

const selectChanges = ({ room, members, tasks, shares }: RoomChanges, sinceRevision: number) => {
  const isNewer = (record: { revision: number }) => record.revision > sinceRevision;
  return {
    room,
    members: members.filter(isNewer),
    tasks: tasks.filter(isNewer),
    shares: shares.filter(isNewer),
  };
};

export const readState = (
  room: FakeRoom,
  membership: Membership,
  sinceRevision = 0,
): RoomState => ({
  ...selectChanges(room.records, sinceRevision),
  memberId: membership.memberId,
  lastSequence: membership.lastSequence,
});

/** Stores `next` under a new revision, and returns the records that it changed. */
export const commitRecords = (room: FakeRoom, next: RoomChanges): RoomChanges => {
  const previous = room.records;
  const revision = previous.room.revision + 1;
  const stampChanged = <Item>(before: Item[], after: Item[]) =>
    after.map((record, position) =>
      record === before[position] ? record : { ...record, revision },
    );
  room.records = {
    room: { ...next.room, revision, updatedAt: new Date().toISOString() },
    members: stampChanged(previous.members, next.members),
    tasks: stampChanged(previous.tasks, next.tasks),
    shares: stampChanged(previous.shares, next.shares),
  };
  return selectChanges(room.records, revision - 1);
};

/** The records with the member added or, after a leave, active again. */
export const activateMember = (
  records: RoomChanges,
  member: { id: string; nickname: string; hasApp: boolean; joinedAt: string },
): RoomChanges => {
  const { id, nickname, hasApp, joinedAt } = member;
  const { creatorId, type } = records.room;
  const write: RoomWrite = { op: 'addMember', payload: { id, nickname } };
  const others = records.members.filter((other) => other.id !== id);
  const code = findRefusal({ ...records, members: others }, creatorId, write);
  if (code) refuse(code);
  const isRejoin = others.length < records.members.length;
  const next = isRejoin ? records : applyWrite(records, creatorId, write, joinedAt);
  const members = next.members.map((record) =>
    record.id === id ? { ...record, nickname, hasApp, removed: false } : record,
  );
  return {
    ...next,
    members,
    shares: type === 'zikir' ? rebalanceShares({ ...next, members }) : [],
  };
};

export const commitWrite = (
  room: FakeRoom,
  membership: Membership,
  sequence: number,
  write: RoomWrite,
  timestamp: string,
): RoomChanges => {
  const code = findRefusal(room.records, membership.memberId, write);
  if (code) refuse(code);
  const next = applyWrite(room.records, membership.memberId, write, timestamp);
  membership.lastSequence = sequence;
  if (write.op === 'leave') membership.state = 'left';
  for (const other of room.memberships.values()) {
    if (write.op === 'removeMember' && other.memberId === write.payload.memberId) {
      other.state = 'removed';
    }
  }
  if (write.op !== 'zikirDelta') return commitRecords(room, next);

  const ownerId = write.payload.memberId ?? membership.memberId;
  const previousCount = findShare(room.records.shares, ownerId)!.count;
  const shares = next.shares.map((share) =>
    share.memberId === ownerId
      ? { ...share, lastDeltaSequence: sequence, lastAppliedDelta: share.count - previousCount }
      : share,
  );
  return commitRecords(room, { ...next, shares });
};
