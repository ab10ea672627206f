import { act, screen } from 'expo-router/testing-library';

import { arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { flushUpdates, pressButton, renderRoomRoutes } from '@/test/support/renderRoomRoutes';

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

describe('the room list', () => {
  it('shows a skeleton, then the empty state', async () => {
    const device = createFakeDevice();
    await renderRoomRoutes('/rooms', device);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await act(device.roomSync.start);
    expect(screen.getByText('Worship together')).toBeOnTheScreen();
  });

  it('recovers from unreadable storage on retry', async () => {
    const device = createFakeDevice();
    jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));
    await device.roomSync.start();
    await renderRoomRoutes('/rooms', device);
    expect(screen.getByText('Your rooms could not be opened')).toBeOnTheScreen();
    device.storage.getItem.mockRestore();
    await pressButton('Try again');
    expect(screen.getByText('Worship together')).toBeOnTheScreen();
  });

  it('shows the progress, the people and the open tasks of a room', async () => {
    const { member, roomId } = await arrangeRoom();
    member.roomSync.claimTasks(roomId, [1, 2, 3, 7]);
    member.roomSync.completeTask(roomId, 1);
    await renderRoomRoutes('/rooms', member);
    expect(screen.getByText('3%')).toBeOnTheScreen();
    expect(screen.getByText('Hatim · 2 people')).toBeOnTheScreen();
    expect(screen.getByText('Your share: parts 2–3, 7')).toBeOnTheScreen();
  });

  it('shows what is free to a member without a task', async () => {
    await renderRoomRoutes('/rooms', (await arrangeRoom()).member);
    expect(screen.getByText('30 parts are free')).toBeOnTheScreen();
  });

  it('shows the count against the zikir share', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(70_000));
    member.roomSync.countZikir(roomId, 1216);
    await renderRoomRoutes('/rooms', member);
    expect(screen.getByText('Your share: 1,216 of 35,000')).toBeOnTheScreen();
  });

  it('moves a closed room to the finished section', async () => {
    const { creator, member, roomId } = await arrangeRoom();
    await renderRoomRoutes('/rooms', member);
    creator.roomSync.closeRoom(roomId);
    await flushUpdates();
    expect(screen.getByRole('heading', { name: 'FINISHED' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'OPEN' })).toBeNull();
  });

  it('keeps the rooms under the offline strip', async () => {
    const { member } = await arrangeRoom();
    member.network.setOffline(true);
    await renderRoomRoutes('/rooms', member);
    expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
    expect(screen.getByText('Ramazan hatmi')).toBeOnTheScreen();
  });

  it('opens a room', async () => {
    const { member, roomId } = await arrangeRoom();
    await renderRoomRoutes('/rooms', member);
    await pressButton(/Ramazan hatmi/);
    expect(screen).toHavePathname(`/room/${roomId}`);
  });
});
