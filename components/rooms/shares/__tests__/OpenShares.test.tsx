import { screen } from 'expo-router/testing-library';

import { getTaskKey, saveTaskPosition } from '@/stores/readingStore';
import { arrangeRoom, buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { pressButton, renderRoomRoutes } from '@/test/support/renderRoomRoutes';

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

describe('OpenShares', () => {
  it('offers Create to a user without rooms', async () => {
    const device = createFakeDevice();
    await device.roomSync.start();
    await renderRoomRoutes('/', device);
    expect(screen.getByText('No active rooms — create or join one.')).toBeOnTheScreen();
    await pressButton('Create');
    expect(screen).toHavePathname('/rooms/create');
  });

  it('leads to the rooms when no share is open', async () => {
    await renderRoomRoutes('/', (await arrangeRoom()).member);
    await pressButton(/You have nothing left to read or count/);
    expect(screen).toHavePathname('/rooms');
  });

  it('opens the part that was started, and shows its page', async () => {
    const { member, roomId } = await arrangeRoom();
    member.roomSync.claimTasks(roomId, [3, 7]);
    saveTaskPosition(getTaskKey(roomId, 7), '6:10');
    await renderRoomRoutes('/', member);
    await pressButton(/Part 7 · page 128 of 140/);
    expect(screen).toHavePathnameWithParams(`/quran/part/7?roomId=${roomId}`);
  });

  it('shows the tasks of one room as one row, with the dua date', async () => {
    const { member, roomId } = await arrangeRoom({ ...HATIM, duaDate: '2027-01-21' });
    member.roomSync.claimTasks(roomId, [4, 5, 6, 7]);
    await renderRoomRoutes('/', member);
    expect(screen.getAllByText(/^Part/)).toHaveLength(1);
    expect(screen.getByText('Ramazan hatmi · 3 more parts Dua on Thu 21 Jan')).toBeOnTheScreen();
  });

  it('opens the counter of a zikir share', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(700));
    member.roomSync.countZikir(roomId, 216);
    await renderRoomRoutes('/', member);
    await pressButton(/216 of 350/);
    expect(screen).toHavePathnameWithParams(`/counter?roomId=${roomId}`);
  });

  it('offers the reminder until the permission is given', async () => {
    const { member, roomId } = await arrangeRoom({ ...buildZikirRoom(700), duaDate: '2099-01-21' });
    const { notifications } = await renderRoomRoutes('/', member);
    await pressButton('Remind me before the dua');
    expect(notifications.pending.dua).toMatchObject([{ key: roomId }]);
    expect(screen.queryByText('Remind me before the dua')).toBeNull();
  });

  it('opens the room of a share', async () => {
    const { member, roomId } = await arrangeRoom(buildZikirRoom(700));
    await renderRoomRoutes('/', member);
    await pressButton('Go to room: Tevhid');
    expect(screen).toHavePathname(`/room/${roomId}`);
  });
});
