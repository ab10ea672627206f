import { act, screen } from '@testing-library/react-native';

import { useDuaReminders } from '@/hooks/rooms/useDuaReminders';
import { useRoomNotices } from '@/hooks/rooms/useRoomNotices';
import { createFakeNotifications } from '@/test/fakes/notifications';
import { advanceTime, arrangeRoom, buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { renderWithServices } from '@/test/support/renderWithServices';

const RootHooks = () => {
  useDuaReminders();
  useRoomNotices();
  return null;
};

const runAndSettle = (action = () => {}) =>
  act(async () => {
    action();
    await advanceTime(3000);
  });

const renderHooks = async ({ roomSync }) => {
  const notifications = Object.assign(createFakeNotifications(), { permission: 'granted' });
  jest.spyOn(notifications, 'replaceGroup');
  renderWithServices(<RootHooks />, { roomSync, notifications });
  await runAndSettle();
  return notifications;
};

const arrangeZikir = async () => {
  const arranged = await arrangeRoom({ ...buildZikirRoom(100), duaDate: '2027-03-10' });
  return { ...arranged, notifications: await renderHooks(arranged.member) };
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1) }));
afterEach(stopTestDevices);

describe('useDuaReminders', () => {
  it('schedules a reminder when the user takes a task', async () => {
    const { member, roomId } = await arrangeRoom({ ...HATIM, duaDate: '2027-03-10' });
    const notifications = await renderHooks(member);
    expect(notifications.pending.dua).toEqual([]);
    await runAndSettle(() => member.roomSync.takeTask(roomId));
    expect(notifications.pending.dua).toMatchObject([{ key: roomId, title: 'Ramazan hatmi' }]);
  });

  it('moves the reminder when the creator changes the date', async () => {
    const { creator, roomId, notifications } = await arrangeZikir();
    const details = { title: 'Tevhid', note: null, duaDate: '2027-03-20' };
    await runAndSettle(() => creator.roomSync.editRoom(roomId, details));
    expect(notifications.pending.dua[0].triggerAt).toBe(new Date(2027, 2, 19, 10).getTime());
  });

  it('does not reschedule for a count that leaves the share open', async () => {
    const { member, roomId, notifications } = await arrangeZikir();
    await runAndSettle(() => member.roomSync.countZikir(roomId, 49));
    expect(notifications.replaceGroup).toHaveBeenCalledTimes(1);
  });

  it('cancels the reminder when the share is done', async () => {
    const { member, roomId, notifications } = await arrangeZikir();
    expect(notifications.pending.dua).toHaveLength(1);
    await runAndSettle(() => member.roomSync.countZikir(roomId, 50));
    expect(notifications.pending.dua).toEqual([]);
  });

  it('cancels the reminder when the room is evicted', async () => {
    const { creator, roomId, memberId, notifications } = await arrangeZikir();
    await runAndSettle(() => creator.roomSync.removeMember(roomId, memberId));
    expect(notifications.pending.dua).toEqual([]);
  });

  it('leaves the scheduled reminders alone until the rooms have loaded', async () => {
    const notifications = await renderHooks(createFakeDevice());
    expect(notifications.replaceGroup).not.toHaveBeenCalled();
  });
});

describe('useRoomNotices', () => {
  it('shows a toast for a notice', async () => {
    const { creator, roomId, memberId } = await arrangeZikir();
    await runAndSettle(() => creator.roomSync.removeMember(roomId, memberId));
    expect(screen.getByText('You were removed from “Tevhid”.')).toBeOnTheScreen();
  });
});
