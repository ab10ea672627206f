import { advanceTime, arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

jest.useFakeTimers();
afterEach(stopTestDevices);

describe('a solo user', () => {
  it('makes no request, opens no socket and has no participantId', async () => {
    const device = createFakeDevice();

    await device.roomSync.start();
    device.roomSync.setForeground(false);
    device.roomSync.setForeground(true);
    await device.roomSync.refresh();
    await advanceTime(120_000);

    expect(device.network.calls).toEqual([]);
    expect(device.secureStorage.items.size).toBe(0);
  });
});

describe('the offline state', () => {
  it('is never set during a slow first connect', async () => {
    const { member } = await arrangeRoom();
    member.network.delayMs = 3000;
    await member.restartApp();
    const offlineStates = new Set([member.isOffline()]);
    member.roomSync.store.subscribe((state) => offlineStates.add(state.isOffline));

    await advanceTime(30_000);

    expect([...offlineStates]).toEqual([false]);
  });

  it('follows the network without any user action', async () => {
    const { member } = await arrangeRoom();

    member.network.setOffline(true);
    await advanceTime();
    expect(member.isOffline()).toBe(true);

    member.network.setOffline(false);
    await advanceTime(2000);
    expect(member.isOffline()).toBe(false);
  });

  it('is set when the network fails between the first fetch and the first connect', async () => {
    const device = createFakeDevice();
    device.network.failNext('connect', 'lostRequest', 100);
    await device.roomSync.createRoom(buildZikirRoom(100));
    await advanceTime();

    device.network.setOffline(true);
    await advanceTime(5000);

    expect(device.isOffline()).toBe(true);
  });

  it('is not set when only the socket is blocked', async () => {
    const { member } = await arrangeRoom();
    member.network.failNext('connect', 'lostRequest', 100);

    await member.restartApp();
    await advanceTime(60_000);

    expect(member.isOffline()).toBe(false);
  });
});

describe('events', () => {
  it('update a room that no screen watches', async () => {
    const { creator, member, roomId } = await arrangeRoom();

    creator.roomSync.completeTask(roomId, 1);
    await advanceTime();

    expect(member.getView(roomId).progress).toEqual({ doneCount: 1, target: 30, percent: 3 });
  });

  it('give the newest state when they arrive in reverse', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.network.eventMode = 'held';
    creator.roomSync.claimTasks(roomId, [1]);
    creator.roomSync.completeTask(roomId, 1);
    await advanceTime();

    member.network.releaseEventsReversed();

    expect(member.getView(roomId).tasks[0].state).toBe('done');
  });

  it('are recovered by the 30 s refetch, even when a later one arrived', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.roomSync.watchRoom(roomId);
    await advanceTime();
    member.network.eventMode = 'lost';
    creator.roomSync.completeTask(roomId, 1);
    await advanceTime();
    member.network.eventMode = 'delivered';
    creator.roomSync.completeTask(roomId, 2);
    await advanceTime(29_000);
    expect(member.getView(roomId).progress.doneCount).toBe(1);

    await advanceTime(1000);

    expect(member.getView(roomId).progress.doneCount).toBe(2);
  });

  it('survive an older snapshot that was in flight', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.roomSync.setForeground(false);
    await advanceTime();
    member.network.delayMs = 1000;
    member.roomSync.setForeground(true);
    // Connecting and subscribing take 1 s each, so the snapshot is read at 2.5 s and lands at 3 s.
    await advanceTime(2600);

    member.network.delayMs = 0;
    creator.roomSync.completeTask(roomId, 1);
    await advanceTime(1000);

    expect(member.getView(roomId).tasks[0].state).toBe('done');
  });

  it('resume after a refused subscription', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.network.failNext('subscribe', 'unavailable');
    await member.restartApp();
    await advanceTime(2000);

    creator.roomSync.completeTask(roomId, 1);
    await advanceTime();

    expect(member.getView(roomId).progress.doneCount).toBe(1);
  });
});

describe('the background', () => {
  it('flushes the taps and closes the socket', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    member.roomSync.countZikir(roomId, 3);

    member.roomSync.setForeground(false);
    await advanceTime();

    expect(getRecords().shares[1].count).toBe(3);
    expect(member.network.openSockets.size).toBe(0);
  });

  it('makes no request for a watched room', async () => {
    const { member, roomId } = await arrangeRoom();
    member.roomSync.watchRoom(roomId);
    member.roomSync.setForeground(false);
    await advanceTime();
    member.network.calls.length = 0;

    await advanceTime(120_000);

    expect(member.network.calls).toEqual([]);
  });

  it('is caught up with on return', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.roomSync.setForeground(false);
    await advanceTime();
    creator.roomSync.completeTask(roomId, 1);
    await advanceTime();

    member.roomSync.setForeground(true);
    await advanceTime();

    expect(member.getView(roomId).progress.doneCount).toBe(1);
  });
});

describe('a room that finished long ago', () => {
  it('costs no subscription and no fetch at launch', async () => {
    const { creator, roomId } = await arrangeRoom();
    creator.roomSync.closeRoom(roomId);
    await advanceTime();
    await creator.roomSync.refresh();
    await advanceTime(8 * 24 * 60 * 60 * 1000);
    creator.network.calls.length = 0;

    await creator.restartApp();
    await advanceTime();

    expect(creator.network.calls).toEqual(['listRooms']);
  });
});
