import { screen } from 'expo-router/testing-library';

import { arrangeRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { pressButton, renderRoomRoutes } from '@/test/support/renderRoomRoutes';

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

const renderInvite = async (role, newRoom) => {
  const arranged = await arrangeRoom(newRoom);
  const services = await renderRoomRoutes(`/room/${arranged.roomId}/invite`, arranged[role]);
  return { ...arranged, ...services };
};

describe('the invite screen', () => {
  it('shares a message with the dedication, the date, the code and the link', async () => {
    const newRoom = { ...HATIM, note: 'Dedemiz için', duaDate: '2027-01-21' };
    const { sharing, code } = await renderInvite('member', newRoom);
    await pressButton('Share');
    expect(sharing.shareText).toHaveBeenCalledWith(
      'We are reading a hatim together: Ramazan hatmi\nDedemiz için\nDua on Thu 21 Jan\n\n' +
        `Join us in Halka with the room code ${code}\nhttps://halka.example/join/${code}`,
    );
  });

  it('copies the code and says so', async () => {
    const { sharing, code } = await renderInvite('member');
    await pressButton('Copy');
    expect(sharing.copyText).toHaveBeenCalledWith(code);
    expect(screen.getByText('Code copied')).toBeOnTheScreen();
  });

  it('reports a share sheet that failed', async () => {
    const { sharing } = await renderInvite('member');
    sharing.shareText.mockRejectedValue(new Error('no activity handles the intent'));
    await pressButton('Share');
    expect(screen.getByText(/The invitation could not be shared/)).toBeOnTheScreen();
  });

  it.each([
    ['creator', 1],
    ['member', 0],
  ])('shows the %s %i note on creator powers', async (role, expectedCount) => {
    await renderInvite(role);
    expect(screen.queryAllByText(/Only this phone can manage/)).toHaveLength(expectedCount);
  });

  it('offers no invitation to a closed room', async () => {
    const { creator, roomId } = await arrangeRoom();
    creator.roomSync.closeRoom(roomId);
    await renderRoomRoutes(`/room/${roomId}/invite`, creator);
    expect(screen.getByText('This room has finished')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('says when the room is unknown', async () => {
    await renderRoomRoutes('/room/unknown/invite', (await arrangeRoom()).member);
    expect(screen.getByText('Room not found')).toBeOnTheScreen();
  });
});
