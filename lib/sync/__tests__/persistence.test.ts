import { advanceTime, arrangeRoom, buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

jest.useFakeTimers();
afterEach(stopTestDevices);

const failStorageWrites = (device) =>
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

describe('a restart of the app', () => {
  it('shows the last snapshot and the queue while offline', async () => {
    const { member, roomId } = await arrangeRoom();
    member.roomSync.claimTasks(roomId, [1]);
    await advanceTime();
    member.network.setOffline(true);
    member.roomSync.claimTasks(roomId, [2]);
    await advanceTime();

    await member.restartApp();

    expect(member.getView(roomId)).toMatchObject({
      myTasks: [{ index: 1 }, { index: 2 }],
      waitingTaskIndexes: [2],
    });
  });

  it('sends the taps that were not flushed', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    member.roomSync.countZikir(roomId, 200);
    await advanceTime();

    await member.restartApp();
    await advanceTime();

    expect(getRecords().shares[1].count).toBe(200);
  });

  it('does not repeat a delta that was in flight', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    member.network.delayMs = 1000;
    member.roomSync.countZikir(roomId, 10);
    await advanceTime(2700);

    await member.restartApp();
    await advanceTime(20_000);

    expect(getRecords().shares[1].count).toBe(10);
    expect(member.getView(roomId).pendingWriteCount).toBe(0);
  });
});

describe('lost or corrupt storage', () => {
  it('finds the rooms after a reinstall, and continues the sequence', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    member.roomSync.countZikir(roomId, 10);
    await advanceTime(2000);
    member.storage.items.clear();

    await member.restartApp();
    await advanceTime();
    member.roomSync.countZikir(roomId, 5);
    await advanceTime(2000);

    expect(getRecords().shares[1].count).toBe(15);
  });

  it('loses no new write when an older backup is restored', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    const backup = new Map(member.storage.items);
    member.roomSync.countZikir(roomId, 10);
    await advanceTime(2000);
    member.network.setOffline(true);
    member.storage.items.clear();
    backup.forEach((value, key) => member.storage.items.set(key, value));

    await member.restartApp();
    member.roomSync.countZikir(roomId, 5);
    await advanceTime(5000);
    member.network.setOffline(false);
    await advanceTime(20_000);

    expect(getRecords().shares[1].count).toBe(15);
  });

  it('keeps the queue when a snapshot is corrupt', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    member.roomSync.countZikir(roomId, 10);
    await advanceTime();
    member.storage.items.set(`halka.room.${roomId}`, '{"version":1,"value":{"state":7}}');

    await member.restartApp();
    await advanceTime();

    expect(getRecords().shares[1].count).toBe(10);
  });

  it('keeps the snapshots when the queue is corrupt', async () => {
    const { member, roomId } = await arrangeRoom();
    member.network.setOffline(true);
    member.storage.items.set('halka.pendingWrites', '{"version":1,"val');

    await member.restartApp();

    expect(member.getRoomIds()).toEqual([roomId]);
    expect(member.storage.items.get('halka.pendingWrites.corrupt')).toBe('{"version":1,"val');
  });

  it('discards rooms that were restored without their identity', async () => {
    const { member, roomId } = await arrangeRoom();
    member.secureStorage.items.clear();

    await member.restartApp();
    await advanceTime();

    expect(member.getRoomIds()).toEqual([]);
    expect(member.storage.items.has(`halka.room.${roomId}`)).toBe(false);
    expect(member.network.calls).toEqual([]);
  });
});

describe('failing storage', () => {
  it('keeps the rooms while the keychain cannot be read, and loads them later', async () => {
    const { member, roomId } = await arrangeRoom();
    member.secureStorage.isLocked = true;
    await member.restartApp();
    expect(member.roomSync.store.getState().loadStatus).toBe('failed');

    member.secureStorage.isLocked = false;
    await advanceTime(1000);

    expect(member.getRoomIds()).toEqual([roomId]);
  });

  it('rejects a create while the keychain cannot be read', async () => {
    const device = createFakeDevice();
    device.secureStorage.isLocked = true;

    await expect(device.roomSync.createRoom(HATIM)).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  it('notifies once, and sends a write only after it is stored', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    const setItem = failStorageWrites(member);
    member.roomSync.countZikir(roomId, 10);
    await advanceTime(20_000);
    expect(getRecords().shares[1].count).toBe(0);

    setItem.mockRestore();
    await advanceTime(20_000);

    expect(getRecords().shares[1].count).toBe(10);
    expect(member.notices).toEqual([{ kind: 'storageFailed' }]);
  });
});
