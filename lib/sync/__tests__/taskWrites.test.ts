import { advanceTime, arrangeRoom } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

jest.useFakeTimers();
afterEach(stopTestDevices);

describe('taking a task', () => {
  it('shows a waiting claim without a task until the server picks one', async () => {
    const { member, roomId } = await arrangeRoom();
    member.network.delayMs = 400;

    member.roomSync.takeTask(roomId);
    expect(member.getView(roomId)).toMatchObject({ waitingClaimCount: 1, myTasks: [] });

    await advanceTime(400);
    expect(member.getView(roomId)).toMatchObject({ waitingClaimCount: 0, myTasks: [{ index: 1 }] });
  });

  it('queues the lowest free index and marks it as waiting when offline', async () => {
    const { member, roomId } = await arrangeRoom();
    member.network.setOffline(true);
    await advanceTime();

    member.roomSync.takeTask(roomId);
    member.roomSync.takeTask(roomId);

    expect(member.getView(roomId).waitingTaskIndexes).toEqual([1, 2]);
  });

  it('notifies once and reverts a claim that was lost while offline', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    member.network.setOffline(true);
    await advanceTime();
    member.roomSync.takeTask(roomId);
    creator.roomSync.takeTask(roomId);
    await advanceTime();

    member.network.setOffline(false);
    await advanceTime(20_000);

    expect(member.notices).toMatchObject([
      { kind: 'writeRefused', code: 'task_taken', write: { op: 'claim', payload: { index: 1 } } },
    ]);
    expect(member.getView(roomId).myTasks).toEqual([]);
    expect(member.getView(roomId).tasks[0].assigneeId).toBe(creator.getView(roomId).memberId);
  });

  it("does not let the creator's release of a lost claim free another member's task", async () => {
    const { creator, member, roomId } = await arrangeRoom();
    creator.network.setOffline(true);
    creator.roomSync.claimTasks(roomId, [1]);
    creator.roomSync.releaseTask(roomId, 1);
    member.roomSync.takeTask(roomId);
    await advanceTime();

    creator.network.setOffline(false);
    await advanceTime(20_000);

    expect(member.getView(roomId).myTasks).toMatchObject([{ index: 1 }]);
  });
});

describe('the queue', () => {
  it('replays offline edits in order', async () => {
    const { member, roomId, getRecords } = await arrangeRoom();
    member.network.setOffline(true);
    member.roomSync.claimTasks(roomId, [1, 2, 3]);
    member.roomSync.completeTask(roomId, 1);
    member.roomSync.completeTask(roomId, 2);
    member.roomSync.reopenTask(roomId, 2);
    member.roomSync.releaseTask(roomId, 3);
    await advanceTime(60_000);

    member.network.setOffline(false);
    await advanceTime(20_000);

    const states = getRecords().tasks.map((task) => task.state);
    expect(states.slice(0, 3)).toEqual(['done', 'assigned', 'free']);
    expect(member.notices).toEqual([]);
  });

  it('lets the creator assign to a person who was added in the same offline spell', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    creator.network.setOffline(true);
    creator.roomSync.addMember(roomId, 'Babaanne');
    const personId = creator.getView(roomId).members[2].id;
    creator.roomSync.distributeTasks(roomId, [{ index: 4, memberId: personId }]);
    creator.roomSync.reassignTask(roomId, 5, personId);
    creator.roomSync.completeTask(roomId, 4);

    creator.network.setOffline(false);
    await advanceTime(20_000);

    expect(member.getView(roomId).tasks.slice(3, 5)).toMatchObject([
      { state: 'done', assigneeId: personId },
      { state: 'assigned', assigneeId: personId },
    ]);
  });

  it('continues after a refused write', async () => {
    const { member, roomId, getRecords } = await arrangeRoom();
    member.network.failNext('sendWrite', 'task_taken');

    member.roomSync.claimTasks(roomId, [1]);
    member.roomSync.claimTasks(roomId, [2]);
    await advanceTime();

    expect(getRecords().tasks.slice(0, 2)).toMatchObject([
      { state: 'free' },
      { state: 'assigned' },
    ]);
  });

  it.each([
    'proxyPage',
    'lostRequest',
    'lostResponse',
    'unauthorized',
    'rate_limited',
    'not_found',
    'method_not_allowed',
    'internal_error',
    'unavailable',
  ] as const)('drops no write on %s', async (fault) => {
    const { member, roomId, getRecords } = await arrangeRoom();
    member.network.failNext('sendWrite', fault, 3);

    member.roomSync.takeTask(roomId);
    await advanceTime(60_000);

    expect(getRecords().tasks.filter((task) => task.state === 'assigned')).toHaveLength(1);
    expect(member.getView(roomId).pendingWriteCount).toBe(0);
    expect(member.notices).toEqual([]);
  });

  it('applies a write once when it times out and still reaches the server', async () => {
    const { member, roomId } = await arrangeRoom();
    member.network.delayMs = 40_000;
    member.roomSync.takeTask(roomId);
    await advanceTime(1);

    member.network.delayMs = 0;
    await advanceTime(60_000);

    expect(member.getView(roomId).myTasks).toMatchObject([{ index: 1 }]);
  });

  it('refuses at once an edit that the view rules out', async () => {
    const { member, roomId } = await arrangeRoom();

    expect(member.roomSync.closeRoom(roomId)).toBe(false);
    await advanceTime();

    expect(member.notices).toMatchObject([{ kind: 'writeRefused', code: 'creator_only' }]);
    expect(member.network.calls).toEqual([]);
  });

  it('shows an edit of the details before the server confirms it', async () => {
    const { creator, roomId } = await arrangeRoom();
    const details = { title: 'Dedem için', note: 'Ruhuna', duaDate: '2027-03-05' };

    creator.roomSync.editRoom(roomId, details);

    expect(creator.getView(roomId).room).toMatchObject(details);
  });
});

describe('the view', () => {
  it('keeps the identity of the records that an event did not change', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    const before = member.getView(roomId);

    creator.roomSync.claimTasks(roomId, [2]);
    await advanceTime();

    const after = member.getView(roomId);
    expect(after.tasks.filter((task) => !before.tasks.includes(task))).toMatchObject([
      { index: 2 },
    ]);
    expect(after.members).toBe(before.members);
  });

  it('keeps its identity when a reconnect fetches an unchanged snapshot', async () => {
    const { member, roomId } = await arrangeRoom();
    const before = member.getView(roomId);

    member.network.setOffline(true);
    member.network.setOffline(false);
    await advanceTime(20_000);

    expect(member.network.calls).toContain('fetchRoom');
    expect(member.getView(roomId)).toBe(before);
  });
});
