import { addDays } from 'date-fns/addDays';

import { createDemoRoom, joinDemoRoom, type DemoMember } from '@/dev/demo/demoMember';
import type { Room } from '@/lib/api/types';
import { toDateKey } from '@/lib/dates/dateKey';

interface DemoOptions {
  serverUrl: string;
  /** The participantId of the creator of every demo room. */
  creatorParticipantId: string;
  zikirMemberCount: number;
}

const CREATOR_NICKNAME = 'Hüseyin';
const CREATOR_PARTS = [1, 2, 7];
const PARTS_BY_NICKNAME = {
  Ayşe: [3, 4],
  Mehmet: [5, 9],
  Babaanne: [6],
  Zeynep: [8],
  Elif: [10],
  Ömer: [11],
  Hatice: [12],
  Yusuf: [13],
  Fatma: [14],
  Ali: [15],
  Esra: [16],
  Kerem: [17],
  Sena: [18],
  Bilal: [19],
  Merve: [20],
  İsmail: [21],
  Nur: [22],
};
const DONE_PARTS = [1, 2, 3, 4, 5, 6, 11, 12, 13, 15, 18, 21];
const NICKNAMES = Object.keys(PARTS_BY_NICKNAME);

const TEVHID_TEXT = 'لَا إِلَٰهَ إِلَّا اللَّهُ';
const ZIKIR_SHARE = 350;
const CREATOR_COUNT = 216;
const ZIKIR_COUNTS = [350, 298, 120, 240, 231];

const createRange = (first: number, length: number): number[] =>
  Array.from({ length }, (_, offset) => first + offset);

const claimTasks = (member: DemoMember, indexes: number[]): Promise<unknown> =>
  member.sendWrite({ op: 'claimBatch', payload: { indexes } });

const completeTasks = async (creator: DemoMember, indexes: number[]): Promise<void> => {
  for (const index of indexes) await creator.sendWrite({ op: 'complete', payload: { index } });
};

const createHatim = async ({ serverUrl, creatorParticipantId }: DemoOptions): Promise<Room> => {
  const creator = await createDemoRoom(serverUrl, creatorParticipantId, {
    type: 'hatim',
    title: 'Aile hatmi',
    note: 'Merhum dedemiz için',
    duaDate: toDateKey(addDays(new Date(), 6)),
    nickname: CREATOR_NICKNAME,
  });
  await claimTasks(creator, CREATOR_PARTS);
  for (const [nickname, indexes] of Object.entries(PARTS_BY_NICKNAME)) {
    await claimTasks(await joinDemoRoom(serverUrl, creator.room, nickname), indexes);
  }
  await completeTasks(creator, DONE_PARTS);
  return creator.room;
};

const createCevsen = async ({ serverUrl, creatorParticipantId }: DemoOptions): Promise<Room> => {
  const creator = await createDemoRoom(serverUrl, creatorParticipantId, {
    type: 'cevsen',
    title: 'Haftalık Cevşen',
    nickname: CREATOR_NICKNAME,
  });
  for (const [position, nickname] of NICKNAMES.slice(0, 9).entries()) {
    const member = await joinDemoRoom(serverUrl, creator.room, nickname);
    await claimTasks(member, createRange(position * 4 + 1, 4));
  }
  await completeTasks(creator, createRange(1, 8));
  return creator.room;
};

const createZikir = async (options: DemoOptions): Promise<Room> => {
  const { serverUrl, creatorParticipantId, zikirMemberCount } = options;
  const creator = await createDemoRoom(serverUrl, creatorParticipantId, {
    type: 'zikir',
    title: 'Perşembe tevhidi',
    zikirText: TEVHID_TEXT,
    target: ZIKIR_SHARE * zikirMemberCount,
    nickname: CREATOR_NICKNAME,
  });
  // Everyone joins before anyone counts, because each join rebalances the shares.
  const members: DemoMember[] = [];
  for (const position of createRange(0, zikirMemberCount - 1)) {
    const nickname = NICKNAMES[position] ?? `Misafir ${position + 1}`;
    members.push(await joinDemoRoom(serverUrl, creator.room, nickname));
  }
  await creator.sendWrite({ op: 'zikirDelta', payload: { delta: CREATOR_COUNT } });
  for (const [position, member] of members.entries()) {
    const delta = ZIKIR_COUNTS[position % ZIKIR_COUNTS.length] ?? ZIKIR_SHARE;
    await member.sendWrite({ op: 'zikirDelta', payload: { delta } });
  }
  return creator.room;
};

const createCompletedHatim = async (options: DemoOptions): Promise<Room> => {
  const creator = await createDemoRoom(options.serverUrl, options.creatorParticipantId, {
    type: 'hatim',
    title: 'Regaib hatmi',
    nickname: CREATOR_NICKNAME,
  });
  await completeTasks(creator, createRange(1, 30));
  return { ...creator.room, status: 'completed' };
};

/** Creates three open rooms and a completed one, and returns them newest first. */
export const createDemoRooms = async (options: DemoOptions): Promise<Room[]> => {
  const rooms: Room[] = [];
  for (const createRoom of [createCompletedHatim, createCevsen, createZikir, createHatim]) {
    rooms.unshift(await createRoom(options));
  }
  return rooms;
};
