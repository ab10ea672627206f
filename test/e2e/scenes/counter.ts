import { getCounterPath } from '@/lib/routes';
import { createZikirRoom, getCountButton, tapCounter } from '@/test/e2e/support/counter';
import { createLoadErrorScene, createLoadingScene } from '@/test/e2e/support/packScenes';
import { joinRoom } from '@/test/e2e/support/rooms';

const openCounter = async (openDevice, params = {}, options = {}) => {
  const device = await openDevice({ ...options, path: `/(tabs)/(read)${getCounterPath(params)}` });
  await getCountButton(device).waitFor();
  return device;
};

const openRoomCounter = (openDevice, member) =>
  openCounter(openDevice, { roomId: member.roomId }, member.deviceOptions);

const openSheet = (buttonKey, rowKey?) => async (openDevice) => {
  const device = await openCounter(openDevice);
  await device.getButton(device.t(buttonKey)).click();
  if (rowKey) await device.getText(device.t(rowKey)).click();
  await device.page.getByRole('dialog', { name: device.t(rowKey ?? buttonKey) }).waitFor();
  return device;
};

export const scenes = {
  beads: async (openDevice) => {
    const device = await openCounter(openDevice);
    await tapCounter(device, 21);
    return device;
  },
  'target-reached': async (openDevice) => {
    const device = await openCounter(openDevice, { duaId: 'ihlas', target: 3 });
    await tapCounter(device, 3);
    await device.getText(device.t('counter.roundsDone', { count: 1 })).waitFor();
    return device;
  },
  'longest-text': (openDevice) => openCounter(openDevice, { duaId: 'amenerresulu' }),
  'well-being': (openDevice) => openCounter(openDevice, { duaId: 'agri-icin' }),
  loading: createLoadingScene('duas', { path: '/(tabs)/(read)/counter' }),
  'load-error': createLoadErrorScene('duas', { path: '/(tabs)/(read)/counter' }),
  options: openSheet('counter.options.title'),
  'dua-picker': openSheet('counter.options.title', 'counter.options.dua'),
  'add-amount': openSheet('counter.add.title'),
  'room-offline': async (openDevice) => {
    const creator = await createZikirRoom(70000);
    const member = await joinRoom(creator.code, 'Mehmet');
    await member.write('zikir-deltas', { delta: 21600 });
    const device = await openRoomCounter(openDevice, member);
    await device.setOffline(true);
    await tapCounter(device, 3);
    await device.getText(device.t('common.offline')).waitFor();
    return device;
  },
  'room-reset': async (openDevice) => {
    const creator = await createZikirRoom(100, { zikirText: 'Yâ Fettâh, yâ Rezzâk' });
    const device = await openRoomCounter(openDevice, creator);
    await device.getButton(device.t('counter.reset.action')).click();
    await device.getText(device.t('counter.reset.roomMessage')).waitFor();
    return device;
  },
  'room-completed': async (openDevice) => {
    const creator = await createZikirRoom(100);
    await creator.write('zikir-deltas', { delta: 100 });
    return openRoomCounter(openDevice, creator);
  },
  'room-completed-offline': async (openDevice) => {
    const device = await openRoomCounter(openDevice, await createZikirRoom(4));
    await device.setOffline(true);
    const failedWrite = device.page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/zikir-deltas'),
    );
    await tapCounter(device, 3);
    await failedWrite;
    await tapCounter(device, 1);
    await device.getText(device.t('counter.room.completed')).waitFor();
    return device;
  },
  'room-missing': async (openDevice) => {
    const device = await openDevice({ path: '/(tabs)/(rooms)/counter?roomId=unknown' });
    await device.getText(device.t('counter.room.missingTitle')).waitFor();
    return device;
  },
};
