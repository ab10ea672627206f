import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useHistoryStore } from '@/stores/historyStore';
import { arrangeRoom } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { pressControl, renderRoom, runAndSync } from '@/test/support/renderRoom';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

test('a claim shows as waiting, with no cell and no Open, until the server names the task', async () => {
  const { member, roomId } = await arrangeRoom();
  await renderRoom(member, roomId);
  member.network.delayMs = 2000;

  await pressControl('Take a task · part 1');

  expect(screen.getByText('Taking a task…')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Being read/)).toBeNull();
  expect(screen.queryByLabelText('Open')).toBeNull();
  await runAndSync(undefined, 2000);
  expect(screen.getByLabelText('Part 1, Being read, You')).toBeOnTheScreen();
});

test('the share card shows the verses of the lowest unfinished part and opens it', async () => {
  const { member, roomId } = await arrangeRoom();
  member.roomSync.claimTasks(roomId, [7, 9]);
  await renderRoom(member, roomId);

  await pressControl('Open');

  expect(screen.getByText(/ 83 – .* 110 · pages 121–140$/)).toBeOnTheScreen();
  expect(router.push).toHaveBeenLastCalledWith(`/quran/part/7?roomId=${roomId}`);
});

test("the share card leads to the user's other tasks", async () => {
  const { member, roomId } = await arrangeRoom();
  member.roomSync.claimTasks(roomId, [7, 9, 12]);
  await renderRoom(member, roomId);

  await pressControl('2 more parts');
  await pressControl(/^Part 12/);
  await pressControl('Open');

  expect(router.push).toHaveBeenLastCalledWith(`/quran/part/12?roomId=${roomId}`);
});

test('Release frees the task', async () => {
  const { member, roomId } = await arrangeRoom();
  member.roomSync.claimTasks(roomId, [7]);
  await renderRoom(member, roomId);

  await pressControl('Release');

  expect(screen.getByLabelText('Part 7, Free')).toBeOnTheScreen();
});

test('undoing an own done task reopens it and takes it out of the history', async () => {
  const { member, roomId } = await arrangeRoom();
  member.roomSync.claimTasks(roomId, [7]);
  await renderRoom(member, roomId);
  await pressControl('Mark done');
  expect(useHistoryStore.getState().completedTaskCounts.hatim).toBe(1);

  await pressControl('Part 7, Read, You');
  await pressControl('Undo “done”');

  expect(screen.getByLabelText('Part 7, Being read, You')).toBeOnTheScreen();
  expect(useHistoryStore.getState().completedTaskCounts.hatim).toBe(0);
});

test('a selected range is taken in one write, without the tasks that others hold', async () => {
  const { creator, member, roomId } = await arrangeRoom();
  creator.roomSync.claimTasks(roomId, [4]);
  await renderRoom(member, roomId);
  await pressControl('Parts', 'tab');
  await pressControl('Select several');

  await pressControl('Part 6, Free');
  await pressControl('Part 2, Free');
  await pressControl('Take parts 2–3, 5–6');

  expect(screen.getAllByLabelText(/Being read, You$/)).toHaveLength(4);
  expect(member.network.calls).toEqual(['sendWrite']);
});

test('the creator assigns a selected range to a member', async () => {
  const { creator, roomId } = await arrangeRoom();
  await renderRoom(creator, roomId);
  await pressControl('Parts', 'tab');
  await pressControl('Select several');
  await pressControl('Part 2, Free');
  await pressControl('Part 4, Free');

  await pressControl('Assign');
  await pressControl(/^Mehmet/);

  expect(screen.getAllByLabelText(/Being read, Mehmet$/)).toHaveLength(3);
});

test('the creator reassigns a task', async () => {
  const { creator, member, roomId } = await arrangeRoom();
  member.roomSync.claimTasks(roomId, [3]);
  await renderRoom(creator, roomId);

  await pressControl('Part 3, Being read, Mehmet');
  await pressControl('Reassign');
  await pressControl(/^You/);

  expect(screen.getByLabelText('Part 3, Being read, You')).toBeOnTheScreen();
});

test('an event re-renders only the cell that it changed', async () => {
  const { creator, member, roomId } = await arrangeRoom();
  creator.roomSync.claimTasks(roomId, [1, 2]);
  member.roomSync.claimTasks(roomId, [3, 4]);
  await renderRoom(creator, roomId);
  // A host element keeps its props object unless its component renders again.
  const listGridProps = () =>
    screen.getAllByRole('button', { name: /^(Part \d+, |You$|Mehmet$)/ }).map(({ props }) => props);
  const previousProps = listGridProps();

  await runAndSync(() => member.roomSync.completeTask(roomId, 3));

  const renderedProps = listGridProps().filter((props) => !previousProps.includes(props));
  expect(previousProps).toHaveLength(32);
  expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual(['Part 3, Read, Mehmet']);
});
