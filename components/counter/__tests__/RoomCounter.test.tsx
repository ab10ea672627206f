import { act, fireEvent, screen } from '@testing-library/react-native';

import { RoomCounter } from '@/components/counter/RoomCounter';
import * as textModule from '@/components/ui/Text';
import { useHistoryStore } from '@/stores/historyStore';
import { readBuiltPack } from '@/test/fakes/packFiles';
import { advanceTime, arrangeRoom, buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));
jest.useFakeTimers();
afterEach(() => {
  stopTestDevices();
  jest.restoreAllMocks();
});

const getButton = (name) => screen.getByRole('button', { name });
const waitForSync = (durationMs = 3000) => act(() => advanceTime(durationMs));

const renderCounter = async (newRoom) => {
  const room = await arrangeRoom(newRoom);
  renderWithServices(<RoomCounter roomId={room.roomId} />, { roomSync: room.member.roomSync });
  await waitForSync(0);
  return { ...room, getServerCount: () => room.getRecords().shares[1].count };
};

const tapCounter = (tapCount) => {
  const button = getButton(/^Count\./);
  for (let index = 0; index < tapCount; index += 1) fireEvent.press(button);
};

test('200 taps in five seconds reach the server in three requests', async () => {
  const { member, getServerCount } = await renderCounter(buildZikirRoom(1000));

  for (let index = 0; index < 20; index += 1) {
    tapCounter(10);
    await waitForSync(250);
  }
  await waitForSync();

  expect(getButton('Count. 200 of 500')).toBeOnTheScreen();
  expect(getServerCount()).toBe(200);
  expect(member.network.calls.filter((name) => name === 'sendWrite')).toHaveLength(3);
});

test('a tap re-renders only the counts', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  await renderCounter(buildZikirRoom(1000));
  tapCounter(1);
  renderText.mockClear();

  tapCounter(1);

  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([
    '2',
    'of 500',
    'This sitting: 2 · Room: 2 of 1,000',
  ]);
});

test("counts go to the history under the room's dua", async () => {
  const zikirText = readBuiltPack('duas').items.find(({ id }) => id === 'tevhid').arabic;
  await renderCounter({ ...buildZikirRoom(100), zikirText });

  tapCounter(3);

  expect(useHistoryStore.getState().totalsByZikir).toEqual({ tevhid: 3 });
});

test('Undo takes back a count that the server already has', async () => {
  const { getServerCount } = await renderCounter(buildZikirRoom(100));
  tapCounter(3);
  await waitForSync();

  fireEvent.press(getButton('Undo'));
  await waitForSync();

  expect(getServerCount()).toBe(2);
});

test("Reset says that it leaves the room's count, and does", async () => {
  const { getServerCount } = await renderCounter(buildZikirRoom(100));
  tapCounter(3);

  fireEvent.press(getButton('Reset'));
  expect(screen.getByText(/Your count in the room does not change/)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Reset' }).at(-1));
  await waitForSync();

  expect(screen.getByText('This sitting: 0 · Room: 3 of 100')).toBeOnTheScreen();
  expect(getServerCount()).toBe(3);
});

test('counts past the limit stay in the personal total', async () => {
  const { creator, roomId, getServerCount } = await renderCounter(buildZikirRoom(22));
  act(() => {
    for (let index = 0; index < 20; index += 1) creator.roomSync.addMember(roomId, `Üye ${index}`);
  });
  await waitForSync();

  tapCounter(13);
  await waitForSync();

  expect(screen.getByText(/You reached the room’s limit/)).toBeOnTheScreen();
  expect(getServerCount()).toBe(10);
  expect(useHistoryStore.getState().totalsByZikir).toEqual({ other: 13 });
});

test('an amount that would complete the room is added only after a confirmation', async () => {
  const { getServerCount } = await renderCounter(buildZikirRoom(100));
  fireEvent.press(getButton('Add amount'));
  fireEvent.changeText(screen.getByLabelText('Amount'), '100');
  fireEvent.press(getButton('Add'));
  await waitForSync();
  expect(getServerCount()).toBe(0);

  fireEvent.press(getButton('Complete'));
  await waitForSync();

  expect(getServerCount()).toBe(100);
});

test('a closed room cannot be counted in', async () => {
  const { creator, roomId } = await renderCounter(buildZikirRoom(100));

  creator.roomSync.closeRoom(roomId);
  await waitForSync();

  expect(screen.getByText('This room is closed.')).toBeOnTheScreen();
  expect(getButton(/^Count\./)).toBeDisabled();
  expect(getButton('Keep counting on your own')).toBeOnTheScreen();
});

test('offline, the count that reaches the room’s target ends the counting', async () => {
  const { member } = await renderCounter(buildZikirRoom(4));
  act(() => member.network.setOffline(true));
  tapCounter(4);
  await waitForSync();

  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
  expect(screen.getByText(/The room reached its target/)).toBeOnTheScreen();
  expect(getButton('Count. 4 of 2')).toBeDisabled();
});

test('Undo reopens a room that an unsent count completed', async () => {
  const { member } = await renderCounter(buildZikirRoom(4));
  act(() => member.network.setOffline(true));
  tapCounter(3);
  await waitForSync();
  tapCounter(1);

  fireEvent.press(getButton('Undo'));

  expect(getButton('Count. 3 of 2')).toBeEnabled();
});

test('a completing count that may have reached the server offers no Undo', async () => {
  const { member } = await renderCounter(buildZikirRoom(4));
  member.network.delayMs = 5000;

  tapCounter(4);
  await waitForSync(100);

  expect(screen.getByText(/The room reached its target/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a hatim room has no counter', async () => {
  await renderCounter(HATIM);

  expect(screen.getByText('This room has no counter for you')).toBeOnTheScreen();
});
