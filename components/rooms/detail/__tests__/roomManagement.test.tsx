import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { pressControl, renderRoom, runAndSync } from '@/test/support/renderRoom';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

const UNREACHABLE_MESSAGE = 'No connection to the server. Check your internet and try again.';

const chooseMenuAction = async (name) => {
  await pressControl('Room menu');
  await pressControl(name);
};

const typeInField = (label, text) =>
  runAndSync(() => fireEvent.changeText(screen.getByLabelText(label), text));

test('removing a member frees their open tasks and keeps their done ones', async () => {
  const { creator, member, roomId } = await arrangeRoom();
  member.roomSync.claimTasks(roomId, [1, 2]);
  member.roomSync.completeTask(roomId, 1);
  await renderRoom(creator, roomId);

  await pressControl(/^Mehmet$/);
  await pressControl('Remove member');
  await pressControl('Remove member');

  expect(screen.getByLabelText('Part 1, Read, Mehmet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Part 2, Free')).toBeOnTheScreen();
});

test('a name that is already in the room is refused beside its field', async () => {
  const { creator, roomId } = await arrangeRoom();
  await renderRoom(creator, roomId);
  await chooseMenuAction('Add a person without the app');

  await typeInField('Name', 'MEHMET');
  await pressControl('Add to the room');

  expect(screen.getByRole('alert')).toHaveTextContent('Nickname taken in this room');
});

test('a dismissed edit keeps what was typed', async () => {
  const { creator, roomId, getRecords } = await arrangeRoom();
  await renderRoom(creator, roomId);
  await chooseMenuAction('Edit room');
  await typeInField('Title', ' Kandil hatmi ');

  await pressControl('Close');
  await chooseMenuAction('Edit room');
  await pressControl('Save');

  expect(getRecords().room).toMatchObject({ title: 'Kandil hatmi', note: null, duaDate: null });
});

test('a closed room says so and offers no task', async () => {
  const { creator, roomId } = await arrangeRoom();
  await renderRoom(creator, roomId);

  await chooseMenuAction('Close room');
  await pressControl('Close room');

  expect(screen.getByText('This room is closed and can no longer be changed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Take a task/)).toBeNull();
});

test('a closed zikir room disables its counter for a member', async () => {
  const { creator, member, roomId } = await arrangeRoom(buildZikirRoom(100));
  await renderRoom(member, roomId);

  await runAndSync(() => creator.roomSync.closeRoom(roomId));

  expect(screen.getByRole('button', { name: 'Open counter' })).toBeDisabled();
});

test('leaving goes back and drops the room', async () => {
  const { member, roomId } = await arrangeRoom();
  await renderRoom(member, roomId);
  router.back.mockClear();

  await chooseMenuAction('Leave room');
  await pressControl('Leave room');

  expect(router.back).toHaveBeenCalledTimes(1);
  expect(member.getRoomIds()).toEqual([]);
});

test('deleting offline names the cause and keeps the room', async () => {
  const { creator, roomId } = await arrangeRoom();
  await renderRoom(creator, roomId);
  await runAndSync(() => creator.network.setOffline(true));

  await chooseMenuAction('Delete room');
  await pressControl('Delete room');

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('0 of 30 read')).toBeOnTheScreen();
});

test('a room that is deleted while on screen shows as not found', async () => {
  const { creator, member, roomId } = await arrangeRoom();
  await renderRoom(member, roomId);

  await runAndSync(() => creator.roomSync.deleteRoom(roomId));

  expect(screen.getByText('Room not found')).toBeOnTheScreen();
});

test('a failed Start again names the cause and succeeds on retry', async () => {
  const { creator, roomId, getRecords } = await arrangeRoom();
  creator.roomSync.closeRoom(roomId);
  await renderRoom(creator, roomId);
  creator.network.failNext('restartRoom', 'lostRequest');
  await pressControl('Start again');

  await pressControl('Start the new room');
  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  await pressControl('Start the new room');

  expect(router.replace).toHaveBeenLastCalledWith(`/room/${getRecords().room.nextRoomId}`);
});

test('counts made offline show as waiting in the share row', async () => {
  const { member, roomId } = await arrangeRoom(buildZikirRoom(100));
  await renderRoom(member, roomId);
  await runAndSync(() => member.network.setOffline(true));

  await runAndSync(() => member.roomSync.countZikir(roomId, 10));

  expect(screen.getByText('You · 10 waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('10 / 50')).toBeOnTheScreen();
});

describe('the count of a person without the app', () => {
  const openCountForm = async (target) => {
    const { creator, roomId, getRecords } = await arrangeRoom(buildZikirRoom(target));
    creator.roomSync.addMember(roomId, 'Babaanne');
    await renderRoom(creator, roomId);
    await pressControl(/^Babaanne/);
    return getRecords;
  };

  const submitAmount = async (amount, buttonName) => {
    await typeInField('Amount', amount);
    await pressControl(buttonName);
    await runAndSync(undefined, 3000);
  };

  test('is added to and corrected by the creator', async () => {
    const getRecords = await openCountForm(9000);

    await submitAmount('1.000', 'Add');
    await submitAmount('100', 'Subtract');

    expect(getRecords().shares.map((share) => share.count)).toEqual([0, 0, 900]);
  });

  test('completes the room after a confirmation', async () => {
    const getRecords = await openCountForm(90);
    await submitAmount('90', 'Add');
    expect(getRecords().room.status).toBe('open');

    await pressControl('Complete');
    await runAndSync(undefined, 3000);

    expect(getRecords().room.status).toBe('completed');
  });

  test('stays in its field when the confirmation is cancelled', async () => {
    const getRecords = await openCountForm(90);
    await submitAmount('900', 'Add');

    await pressControl('Cancel');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900');
    expect(getRecords().shares.map((share) => share.count)).toEqual([0, 0, 0]);
  });
});
