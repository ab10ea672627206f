import { advanceTime, arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

jest.useFakeTimers();
afterEach(stopTestDevices);

const tap = (device, roomId, tapCount) => {
  for (let count = 0; count < tapCount; count += 1) device.roomSync.countZikir(roomId);
};
const countWrites = (device) => device.network.calls.filter((name) => name === 'sendWrite').length;

describe('counting', () => {
  it('sends 200 rapid taps in one request', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));

    tap(member, roomId, 200);
    expect(member.getView(roomId).myShare.count).toBe(200);
    await advanceTime(2000);

    expect(getRecords().shares[1].count).toBe(200);
    expect(countWrites(member)).toBe(1);
  });

  it('flushes every 2 s while the user keeps tapping', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(1000));

    for (let count = 0; count < 60; count += 1) {
      member.roomSync.countZikir(roomId);
      await advanceTime(100);
    }

    expect(countWrites(member)).toBe(3);
  });

  it('flushes when the screen is left', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    const endWatch = member.roomSync.watchRoom(roomId);
    tap(member, roomId, 3);

    endWatch();
    await advanceTime();

    expect(getRecords().shares[1].count).toBe(3);
  });

  it('flushes at once the tap that reaches the target', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(10));

    tap(member, roomId, 10);
    await advanceTime();

    expect(getRecords().room.status).toBe('completed');
  });

  it('reports the unconfirmed part of a count as waiting', async () => {
    const { member, roomId, memberId } = await arrangeRoom(buildZikirRoom(1000));
    tap(member, roomId, 5);
    await advanceTime(2000);

    tap(member, roomId, 2);

    expect(member.getView(roomId).waitingCounts).toEqual({ [memberId]: 2 });
  });

  it('changes no record but the own share on a tap', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(1000));
    const before = member.getView(roomId);

    tap(member, roomId, 1);

    const after = member.getView(roomId);
    expect(after.shares[0]).toBe(before.shares[0]);
    expect(after.members).toBe(before.members);
    expect(after.room).toBe(before.room);
  });

  it('counts a delta once when its response was lost', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    member.network.failNext('sendWrite', 'lostResponse');

    tap(member, roomId, 10);
    await advanceTime(30_000);

    expect(countWrites(member)).toBe(2);
    expect(getRecords().shares[1].count).toBe(10);
  });

  it('does not show a delta twice when its event comes before its response', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(1000));
    member.network.failNext('sendWrite', 'lostResponse');

    tap(member, roomId, 10);
    await advanceTime(2000);

    expect(member.getView(roomId)).toMatchObject({ pendingWriteCount: 1, myShare: { count: 10 } });
  });

  it('keeps the counts for a person without the app apart from the own', async () => {
    const { creator, roomId, getRecords } = await arrangeRoom(buildZikirRoom(900));
    creator.roomSync.addMember(roomId, 'Babaanne');

    creator.roomSync.countZikir(roomId, 7);
    creator.roomSync.countZikir(roomId, 100, creator.getView(roomId).members[2].id);
    await advanceTime(2000);

    expect(getRecords().shares.map((share) => share.count)).toEqual([7, 0, 100]);
  });

  it('says how many counts a finished room did not receive', async () => {
    const { creator, member, roomId } = await arrangeRoom(buildZikirRoom(1000));
    tap(member, roomId, 4);

    creator.roomSync.closeRoom(roomId);
    await advanceTime(2000);

    expect(member.notices).toMatchObject([
      { kind: 'countsNotAdded', count: 4, reason: 'roomFinished' },
    ]);
  });

  it.each([0, -1, 1.5, 10_000_001])('throws on the amount %d', async (amount) => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(1000));

    expect(() => member.roomSync.countZikir(roomId, amount)).toThrow(RangeError);
  });
});

describe('undo', () => {
  it('cancels an unsent tap without a request', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(1000));

    tap(member, roomId, 1);
    member.roomSync.undoZikir(roomId);
    await advanceTime(2000);

    expect(countWrites(member)).toBe(0);
  });

  it('subtracts a sent count, and never goes below 0', async () => {
    const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
    tap(member, roomId, 2);
    await advanceTime(2000);

    member.roomSync.undoZikir(roomId, 5);
    await advanceTime(2000);

    expect(getRecords().shares[1].count).toBe(0);
  });

  it('reopens a room that only an unsent count had completed', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(100));
    member.network.setOffline(true);
    member.roomSync.countZikir(roomId, 330);

    member.roomSync.undoZikir(roomId, 330);

    expect(member.getView(roomId).room.status).toBe('open');
  });
});

describe('the count limit', () => {
  /** Twenty members share 40, so each has a share of 2 and a limit of 20. */
  const arrangeSmallShares = async () => {
    const room = await arrangeRoom(buildZikirRoom(40));
    for (let number = 3; number <= 20; number += 1) {
      room.creator.roomSync.addMember(room.roomId, `Kişi ${number}`);
    }
    await advanceTime();
    return room;
  };

  it('caps the shown count and says how many were not added', async () => {
    const { member, roomId } = await arrangeSmallShares();

    tap(member, roomId, 25);
    expect(member.getView(roomId).myShare.count).toBe(20);
    await advanceTime(2000);

    expect(member.notices).toMatchObject([{ kind: 'countsNotAdded', count: 5, reason: 'limit' }]);
  });

  it('undoes nothing in the room for counts that were cut off', async () => {
    const { member, roomId, getRecords } = await arrangeSmallShares();
    tap(member, roomId, 25);
    await advanceTime(2000);

    member.roomSync.undoZikir(roomId, 7);
    expect(member.getView(roomId).myShare.count).toBe(18);
    await advanceTime(2000);

    expect(getRecords().shares[1].count).toBe(18);
  });

  it('applies that to an undo made before the cut was known', async () => {
    const { member, roomId, getRecords } = await arrangeSmallShares();
    member.network.delayMs = 4000;
    tap(member, roomId, 25);
    await advanceTime(2500);

    member.roomSync.undoZikir(roomId, 3);
    await advanceTime(20_000);

    expect(getRecords().shares[1].count).toBe(20);
  });
});
