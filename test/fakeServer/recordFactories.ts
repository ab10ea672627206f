import type { Member, Room, RoomState, Task, ZikirShare } from '@/lib/api/types';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export const buildRoom = (overrides: Partial<Room> = {}): Room => ({
  id: 'room',
  code: 'HALKA2',
  title: 'Ramazan hatmi',
  note: null,
  type: 'hatim',
  zikirText: null,
  target: 30,
  creatorId: 'creator',
  status: 'open',
  duaDate: null,
  nextRoomId: null,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  revision: 1,
  ...overrides,
});

export const buildMember = (id: string, overrides: Partial<Member> = {}): Member => ({
  id,
  roomId: 'room',
  nickname: id,
  joinedAt: TIMESTAMP,
  removed: false,
  hasApp: true,
  revision: 1,
  ...overrides,
});

export const buildTask = (index: number, overrides: Partial<Task> = {}): Task => ({
  roomId: 'room',
  index,
  assigneeId: null,
  state: 'free',
  doneAt: null,
  revision: 1,
  ...overrides,
});

export const buildShare = (memberId: string, overrides: Partial<ZikirShare> = {}): ZikirShare => ({
  roomId: 'room',
  memberId,
  share: 0,
  count: 0,
  lastDeltaSequence: 0,
  lastAppliedDelta: 0,
  updatedAt: TIMESTAMP,
  revision: 1,
  ...overrides,
});

export const buildState = (overrides: Partial<RoomState> = {}): RoomState => ({
  room: buildRoom(),
  members: [],
  tasks: [],
  shares: [],
  memberId: 'creator',
  lastSequence: 0,
  ...overrides,
});
