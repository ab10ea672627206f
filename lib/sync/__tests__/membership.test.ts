import { advanceTime, arrangeRoom, buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

jest.useFakeTimers();
afterEach(stopTestDevices);

describe('create', () => {
  it('makes one room when it is retried after a lost response', async () => {
    const device = createFakeDevice();
    device.network.failNext('createRoom', 'lostResponse');
    await expect(device.roomSync.createRoom(HATIM)).rejects.toMatchObject({ code: 'unreachable' });

    await device.roomSync.createRoom({ ...HATIM });
    await advanceTime(20_000);

    expect(device.getRoomIds()).toHaveLength(1);
  });

  it('makes a second room from the same input after a success', async () => {
    const device = createFakeDevice();

    await device.roomSync.createRoom(HATIM);
    await device.roomSync.createRoom(HATIM);

    expect(device.getRoomIds()).toHaveLength(2);
  });
});

describe('join', () => {
  it('rejects with the code of the refusal', async () => {
    const { creator, code } = await arrangeRoom();

    await expect(
      createFakeDevice(creator.server).roomSync.joinRoom(code, 'MEHMET'),
    ).rejects.toMatchObject({ code: 'nickname_taken' });
  });

  it('finds the room by itself when the response was lost', async () => {
    const { creator, roomId, code } = await arrangeRoom();
    const device = createFakeDevice(creator.server);
    device.network.failNext('joinRoom', 'lostResponse');
    await expect(device.roomSync.joinRoom(code, 'Zeynep')).rejects.toThrow();

    await advanceTime(2000);

    expect(device.getRoomIds()).toEqual([roomId]);
  });
});

describe('leave', () => {
  it('hides the room at once, also offline', async () => {
    const { member, roomId } = await arrangeRoom();
    member.network.setOffline(true);

    member.roomSync.leaveRoom(roomId);

    expect(member.getRoomIds()).toEqual([]);
  });

  it.each(['delivered', 'lost'] as const)(
    'gives no notice when its response is lost and events are %s',
    async (eventMode) => {
      const { member, roomId } = await arrangeRoom();
      member.network.eventMode = eventMode;
      member.network.failNext('sendWrite', 'lostResponse');

      member.roomSync.leaveRoom(roomId);
      await advanceTime(20_000);

      expect(member.notices).toEqual([]);
      expect(member.storage.items.has(`halka.room.${roomId}`)).toBe(false);
    },
  );

  it('is sent before a rejoin, which keeps the member and the count', async () => {
    const { member, roomId, code, memberId } = await arrangeRoom(buildZikirRoom(1000));
    member.network.setOffline(true);
    member.roomSync.countZikir(roomId, 10);
    member.roomSync.leaveRoom(roomId);
    await advanceTime(5000);
    member.network.setOffline(false);

    await member.roomSync.joinRoom(code, 'Mehmet');
    member.roomSync.countZikir(roomId, 5);
    await advanceTime(20_000);

    expect(member.getView(roomId)).toMatchObject({
      memberId,
      myShare: { count: 15 },
      pendingWriteCount: 0,
    });
  });

  it('is followed by live events again after a rejoin', async () => {
    const { creator, member, roomId, code } = await arrangeRoom();
    await member.roomSync.createRoom(HATIM);
    member.roomSync.leaveRoom(roomId);
    await member.roomSync.joinRoom(code, 'Mehmet');
    await advanceTime();

    creator.roomSync.completeTask(roomId, 1);
    await advanceTime();

    expect(member.getView(roomId).progress.doneCount).toBe(1);
  });
});

describe('eviction', () => {
  it('removes the room with one notice when the creator removes the member', async () => {
    const { creator, member, roomId, memberId } = await arrangeRoom();

    creator.roomSync.removeMember(roomId, memberId);
    await advanceTime(60_000);

    expect(member.getRoomIds()).toEqual([]);
    expect(member.notices).toMatchObject([
      { kind: 'roomEvicted', code: 'member_removed', room: { title: 'Ramazan hatmi' } },
    ]);
  });

  it('drops the whole queue with one notice when the room was deleted meanwhile', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.network.setOffline(true);
    member.roomSync.claimTasks(roomId, [1]);
    member.roomSync.completeTask(roomId, 1);
    await creator.roomSync.deleteRoom(roomId);

    member.network.setOffline(false);
    await advanceTime(60_000);

    expect(member.notices).toMatchObject([{ kind: 'roomEvicted', code: 'room_not_found' }]);
    expect(member.storage.items.get('halka.pendingWrites')).toBe('{"version":1,"value":{}}');
  });

  it('closes the socket with the last room', async () => {
    const { creator, member, roomId } = await arrangeRoom();

    await creator.roomSync.deleteRoom(roomId);
    await advanceTime();

    expect(member.network.openSockets.size).toBe(0);
  });

  it('gives the creator no notice of their own delete, even on a retry', async () => {
    const { creator, roomId } = await arrangeRoom();
    creator.network.failNext('deleteRoom', 'lostResponse');
    await expect(creator.roomSync.deleteRoom(roomId)).rejects.toThrow();

    await creator.roomSync.deleteRoom(roomId);
    await advanceTime(20_000);

    expect(creator.getRoomIds()).toEqual([]);
    expect(creator.notices).toEqual([]);
  });
});

describe('start again', () => {
  it('appears for the other members with their parts moved on', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.roomSync.claimTasks(roomId, [7, 30]);
    await advanceTime();
    creator.roomSync.closeRoom(roomId);

    const nextRoom = await creator.roomSync.restartRoom(roomId, true);
    await advanceTime();

    expect(member.getView(nextRoom.id).myTasks).toMatchObject([{ index: 1 }, { index: 8 }]);
  });

  it('makes one room when it is retried after a lost response', async () => {
    const { creator, roomId } = await arrangeRoom();
    creator.roomSync.closeRoom(roomId);
    creator.network.failNext('restartRoom', 'lostResponse');
    await expect(creator.roomSync.restartRoom(roomId, false)).rejects.toThrow();

    await creator.roomSync.restartRoom(roomId, false);
    await advanceTime(20_000);

    expect(creator.getRoomIds()).toHaveLength(2);
  });
});
