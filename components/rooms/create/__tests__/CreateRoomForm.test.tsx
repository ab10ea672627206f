import { fireEvent, screen } from 'expo-router/testing-library';

import { readBuiltPack } from '@/test/fakes/packFiles';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { stopTestDevices } from '@/test/fakeServer/testDevice';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderRoomRoutes,
} from '@/test/support/renderRoomRoutes';

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

const getArabic = (duaId) => readBuiltPack('duas').items.find(({ id }) => id === duaId).arabic;

const renderForm = async (path = '/rooms/create') => {
  const device = createFakeDevice();
  await device.roomSync.start();
  const services = await renderRoomRoutes(path, device);
  const getRoom = () => device.getView(device.getRoomIds()[0]).room;
  return { device, getRoom, ...services };
};

const selectType = async (name) => {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
};

const selectDua = async (name) => {
  await pressButton(/^Dua or zikir:/);
  await pressButton(name);
};

describe('creating a room', () => {
  it('creates a hatim from trimmed input and shows its code', async () => {
    const { getRoom } = await renderForm();
    await fillField('Title', '  Aile hatmi ');
    await pressButton('Create room');
    expect(getRoom()).toMatchObject({ type: 'hatim', title: 'Aile hatmi', note: null, target: 30 });
    expect(screen.getByRole('heading', { name: 'Room created' })).toBeOnTheScreen();
  });

  it('names each missing zikir input and sends nothing', async () => {
    const { device } = await renderForm();
    await selectType(/^Zikir/);
    await pressButton('Create room');
    await pressButton('Close');
    expect(screen.getByText('Choose a dua or write your own.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
    expect(screen.getByText('Give the room a title.')).toBeOnTheScreen();
    expect(device.network.calls).toEqual([]);
  });

  it('opens the picker when the dua is the first missing input', async () => {
    await renderForm();
    await selectType(/^Zikir/);
    await pressButton('Create room');
    expect(screen.getByRole('button', { name: 'Write my own' })).toBeOnTheScreen();
  });

  it('stores the Arabic and the customary target of a catalogue dua', async () => {
    const { getRoom } = await renderForm();
    await selectType(/^Zikir/);
    await selectDua(/Salat al-Tafrijiyya/);
    await pressButton('Create room');
    expect(getRoom()).toMatchObject({
      title: 'Salat al-Tafrijiyya',
      zikirText: getArabic('salat-i-tefriciye'),
      target: 4444,
    });
  });

  it('keeps a typed title when a dua is chosen', async () => {
    await renderForm('/rooms/create?duaId=tevhid');
    await fillField('Title', 'Perşembe');
    await selectDua(/Salawat/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Perşembe');
  });

  it('preselects the dua of the duaId parameter', async () => {
    const { getRoom } = await renderForm('/rooms/create?duaId=tevhid');
    await pressButton('Create room');
    expect(getRoom()).toMatchObject({ zikirText: getArabic('tevhid'), target: 70_000 });
  });

  it('accepts an own text and a target with a separator', async () => {
    const { getRoom } = await renderForm('/rooms/create?duaId=tevhid');
    await selectDua('Write my own');
    await fillField('Dua text', 'Yâ Şâfî');
    await fillField('Target', '12.000');
    await pressButton('Create room');
    expect(getRoom()).toMatchObject({ zikirText: 'Yâ Şâfî', target: 12_000 });
  });

  it('drops the zikir fields when the type changes', async () => {
    const { getRoom } = await renderForm('/rooms/create?duaId=tevhid');
    await selectType(/^Cevşen/);
    await pressButton('Create room');
    expect(getRoom()).toMatchObject({ type: 'cevsen', zikirText: null, target: 100 });
  });

  it('keeps the input after a failure, and makes one room on retry', async () => {
    const { device } = await renderForm();
    device.network.failNext('createRoom', 'lostResponse');
    await fillField('Title', 'Aile hatmi');
    await pressButton('Create room');
    expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Aile hatmi');
    await pressButton('Create room');
    expect(device.getRoomIds()).toHaveLength(1);
  });

  it('does not ask for notification permission without a dua date', async () => {
    const { notifications } = await renderForm();
    await fillField('Title', 'Aile hatmi');
    await pressButton('Create room');
    expect(notifications.permission).toBe('undetermined');
  });

  it('asks before typed text is discarded', async () => {
    await renderForm('/rooms');
    await pressButton('Create');
    await fillField('Title', 'Aile');
    await pressButton('Back');
    expect(screen).toHavePathname('/rooms/create');
    await pressButton('Discard');
    expect(screen).toHavePathname('/rooms');
  });

  it('leaves without a question when only the type was chosen', async () => {
    await renderForm('/rooms');
    await pressButton('Create');
    await selectType(/^Zikir/);
    await pressButton('Back');
    expect(screen).toHavePathname('/rooms');
  });
});
