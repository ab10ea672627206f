import type { NewRoom } from '@/lib/api/types';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';

export const HATIM: NewRoom = { title: 'Ramazan hatmi', type: 'hatim', nickname: 'Ayşe' };

export const buildZikirRoom = (target: number): NewRoom => ({
  title: 'Tevhid',
  type: 'zikir',
  zikirText: 'Lâ ilâhe illallah',
  target,
  nickname: 'Ayşe',
});

/** Under fake timers: runs everything that is due within `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Under fake timers: a room that Ayşe created and Mehmet joined, with both subscribed. */
export const arrangeRoom = async (newRoom: NewRoom = HATIM) => {
  const creator = createFakeDevice();
  const member = createFakeDevice(creator.server);
  const { id: roomId, code } = await creator.roomSync.createRoom(newRoom);
  await member.roomSync.joinRoom(code, 'Mehmet');
  await advanceTime();
  creator.network.calls.length = 0;
  member.network.calls.length = 0;
  const { memberId } = member.getView(roomId);
  const getRecords = () => creator.server.getRecords(roomId);
  return { creator, member, roomId, code, memberId, getRecords };
};
