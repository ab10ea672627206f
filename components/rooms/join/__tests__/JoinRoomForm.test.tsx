import { screen } from 'expo-router/testing-library';

import { arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import { fillField, pressButton, renderRoomRoutes } from '@/test/support/renderRoomRoutes';

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

const renderForm = async (newRoom) => {
  const { creator, roomId, code } = await arrangeRoom(newRoom);
  const device = createFakeDevice(creator.server);
  const services = await renderRoomRoutes(`/rooms/join?code=${code}`, device);
  return { device, roomId, code, ...services };
};

describe('joining a room', () => {
  it('joins with the prefilled code and nickname, and opens the room', async () => {
    const { device, roomId } = await renderForm();
    await pressButton('Join room');
    expect(screen).toHavePathname(`/room/${roomId}`);
    expect(device.getView(roomId).members[2].nickname).toBe('Zeynep');
  });

  it('accepts a code in lower case with a hyphen', async () => {
    const { roomId, code } = await renderForm();
    await fillField('Room code', `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
    await pressButton('Join room');
    expect(screen).toHavePathname(`/room/${roomId}`);
  });

  it('reduces a pasted invitation to its code', async () => {
    await renderForm();
    await fillField('Room code', 'Buyurun: https://halka.example/join/K7M4QX');
    expect(screen.getByLabelText('Room code')).toHaveDisplayValue('K7M4QX');
  });

  it('refuses a short code without a request', async () => {
    const { device } = await renderForm();
    await fillField('Room code', 'K7M4');
    await pressButton('Join room');
    expect(screen.getByText('A room code has 6 characters.')).toBeOnTheScreen();
    expect(device.network.calls).toEqual([]);
  });

  it.each([
    ['room_not_found', 'Room not found', 'Room code'],
    ['room_closed', 'Room closed', 'Room code'],
    ['nickname_taken', 'Nickname taken in this room', 'Nickname'],
  ])('shows %s until its field is edited', async (errorCode, message, label) => {
    const { device } = await renderForm();
    device.network.failNext('joinRoom', errorCode);
    await pressButton('Join room');
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    await fillField(label, 'ABCDEF');
    expect(screen.queryByText(message)).toBeNull();
  });

  it('keeps the input while offline', async () => {
    const { device, code } = await renderForm();
    device.network.setOffline(true);
    await pressButton('Join room');
    expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Room code')).toHaveDisplayValue(code);
  });

  it('asks for permission and schedules the reminder of a room with a dua date', async () => {
    const newRoom = { ...buildZikirRoom(99), duaDate: '2099-01-21' };
    const { notifications, roomId } = await renderForm(newRoom);
    await pressButton('Join room');
    expect(notifications.pending.dua).toMatchObject([{ key: roomId }]);
  });
});
