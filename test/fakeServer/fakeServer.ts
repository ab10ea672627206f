import { randomUUID } from 'node:crypto';

import type { RoomSocketListener } from '@/lib/api/roomSocket';
import type { NewRoom, RoomChanges, RoomWrite, Task } from '@/lib/api/types';
import { applyWrite } from '@/lib/rooms/applyWrite';
import { getActiveMembers } from '@/lib/rooms/members';
import { ROOM_CODE_ALPHABET } from '@/lib/rooms/roomCode';
import { findShare } from '@/lib/rooms/zikirShares';
import {
  activateMember,
  commitRecords,
  commitWrite,
  getActiveMembership,
  readState,
  refuse,
  type FakeRoom,
} from '@/test/fakeServer/fakeRoom';

const TASK_COUNTS = { hatim: 30, cevsen: 100, zikir: 0 };

export interface Subscriber extends Omit<RoomSocketListener, 'onDisconnect'> {
  participantId: string;
  roomIds: Set<string>;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The room server in memory. Its first room has the code HALKA2, its second HALKA3. */
export const createFakeServer = () => {
  const rooms = new Map<string, FakeRoom>();
  const subscribers = new Set<Subscriber>();
  let createdRoomCount = 0;
  let lastTimeMs = 0;

  // Strictly increasing, also under fake timers, since the order of joining depends on it.
  const createTimestamp = () =>
    new Date((lastTimeMs = Math.max(lastTimeMs + 1, Date.now()))).toISOString();

  const createCode = () => {
    const number = createdRoomCount++;
    const lastCharacter = ROOM_CODE_ALPHABET[(24 + number) % 32];
    return `HALK${ROOM_CODE_ALPHABET[Math.floor(number / 32)]}${lastCharacter}`;
  };

  const getRoom = (roomId: string) => rooms.get(roomId) ?? refuse('room_not_found');

  const getCreatorRoom = (participantId: string, roomId: string) => {
    const room = getRoom(roomId);
    const { memberId } = getActiveMembership(room, participantId);
    return memberId === room.records.room.creatorId ? room : refuse('creator_only');
  };

  const publishChanges = (room: FakeRoom, changes: RoomChanges) => {
    for (const { participantId, roomIds, onChanges } of subscribers) {
      if (!roomIds.has(changes.room.id)) continue;
      onChanges(changes);
      if (room.memberships.get(participantId)?.state !== 'active') roomIds.delete(changes.room.id);
    }
  };

  const insertRoom = (id: string, details: Omit<NewRoom, 'nickname'>): FakeRoom => {
    if (rooms.has(id)) refuse('id_taken');
    const createdAt = createTimestamp();
    const tasks = Array.from({ length: TASK_COUNTS[details.type] }, (_, position): Task => ({
      roomId: id,
      index: position + 1,
      assigneeId: null,
      state: 'free',
      doneAt: null,
      revision: 1,
    }));
    const room = {
      id,
      code: createCode(),
      title: details.title,
      note: details.note || null,
      type: details.type,
      zikirText: details.zikirText ?? null,
      target: details.target ?? tasks.length,
      creatorId: randomUUID(),
      status: 'open' as const,
      duaDate: details.duaDate ?? null,
      nextRoomId: null,
      createdAt,
      updatedAt: createdAt,
      revision: 0,
    };
    rooms.set(id, { records: { room, members: [], tasks, shares: [] }, memberships: new Map() });
    return getRoom(id);
  };

  const admitMember = (
    room: FakeRoom,
    participantId: string | null,
    id: string,
    nickname: string,
  ) => {
    const member = { id, nickname, hasApp: participantId !== null, joinedAt: createTimestamp() };
    const changes = commitRecords(room, activateMember(room.records, member));
    if (participantId !== null) {
      const lastSequence = room.memberships.get(participantId)?.lastSequence ?? 0;
      room.memberships.set(participantId, { memberId: id, lastSequence, state: 'active' });
    }
    publishChanges(room, changes);
  };

  const insertNextRoom = (previous: FakeRoom, id: string, rotateTasks: boolean) => {
    const { room: source, members, tasks } = previous.records;
    const next = insertRoom(id, {
      ...source,
      zikirText: source.zikirText ?? undefined,
      duaDate: null,
    });
    const { creatorId } = next.records.room;
    const participantIds = new Map(
      [...previous.memberships].map(([key, { memberId }]) => [memberId, key]),
    );
    for (const member of getActiveMembers(members)) {
      const memberId = member.id === source.creatorId ? creatorId : randomUUID();
      admitMember(next, participantIds.get(member.id) ?? null, memberId, member.nickname);
      const assignments = tasks
        .filter((task) => rotateTasks && task.assigneeId === member.id)
        .map((task) => ({ index: (task.index % source.target) + 1, memberId }));
      const write: RoomWrite = { op: 'distribute', payload: { assignments } };
      commitRecords(next, applyWrite(next.records, creatorId, write, createTimestamp()));
    }
  };

  const setNextRoomId = (room: FakeRoom, nextRoomId: string | null) => {
    const next = { ...room.records, room: { ...room.records.room, nextRoomId } };
    publishChanges(room, commitRecords(room, next));
  };

  const fetchRoom = (participantId: string, roomId: string, sinceRevision?: number) => {
    const room = getRoom(roomId);
    return readState(room, getActiveMembership(room, participantId), sinceRevision);
  };

  return {
    subscribers,
    fetchRoom,
    /** The stored records, for assertions. */
    getRecords: (roomId: string) => getRoom(roomId).records,

    createRoom: (participantId: string, id: string, details: NewRoom) => {
      const existing = rooms.get(id);
      const creatorId = existing?.records.room.creatorId;
      if (!existing || existing.memberships.get(participantId)?.memberId !== creatorId) {
        const room = insertRoom(id, details);
        admitMember(room, participantId, room.records.room.creatorId, details.nickname);
      }
      return fetchRoom(participantId, id);
    },

    joinRoom: (participantId: string, code: string, nickname: string) => {
      const room =
        [...rooms.values()].find(({ records }) => records.room.code === code) ??
        refuse('room_not_found');
      const membership = room.memberships.get(participantId);
      if (membership?.state === 'removed') refuse('member_removed');
      if (membership?.state !== 'active') {
        admitMember(room, participantId, membership?.memberId ?? randomUUID(), nickname);
      }
      return fetchRoom(participantId, room.records.room.id);
    },

    listRooms: (participantId: string) =>
      [...rooms.values()]
        .filter(({ memberships }) => memberships.get(participantId)?.state === 'active')
        .map(({ records }) => records.room),

    sendWrite: (participantId: string, roomId: string, sequence: number, write: RoomWrite) => {
      const room = getRoom(roomId);
      const membership = getActiveMembership(room, participantId);
      const isDuplicate = sequence <= membership.lastSequence;
      const sinceRevision = isDuplicate ? 0 : room.records.room.revision;
      if (!isDuplicate) {
        publishChanges(room, commitWrite(room, membership, sequence, write, createTimestamp()));
      }
      const state = readState(room, membership, sinceRevision);
      if (write.op !== 'zikirDelta') return state;
      const share = findShare(state.shares, write.payload.memberId ?? state.memberId);
      const appliedDelta = share?.lastDeltaSequence === sequence ? share.lastAppliedDelta : 0;
      return { ...state, appliedDelta };
    },

    restartRoom: (participantId: string, roomId: string, id: string, rotateTasks: boolean) => {
      const room = getCreatorRoom(participantId, roomId);
      if (room.records.room.status === 'open') refuse('room_open');
      if (room.records.room.nextRoomId === null) {
        insertNextRoom(room, id, rotateTasks);
        setNextRoomId(room, id);
      }
      return fetchRoom(participantId, room.records.room.nextRoomId!);
    },

    deleteRoom: (participantId: string, roomId: string) => {
      getCreatorRoom(participantId, roomId);
      rooms.delete(roomId);
      for (const { roomIds, onRoomDeleted } of subscribers) {
        if (roomIds.delete(roomId)) onRoomDeleted(roomId);
      }
      for (const room of rooms.values()) {
        if (room.records.room.nextRoomId === roomId) setNextRoomId(room, null);
      }
    },
  };
};
