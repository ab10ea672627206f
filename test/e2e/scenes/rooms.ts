import { randomUUID } from 'node:crypto';

import { createDemoRooms } from '@/dev/demo/demoRooms';
import { createRoom, joinRoom } from '@/test/e2e/support/rooms';
import { blockKeychain } from '@/test/e2e/support/roomScreen';

const LONGEST_TITLE = 'Rahmetli Abdurrahman dedemizin ruhu için Ramazan-ı Şerif hatmi'.slice(0, 60);
const TIME = '2027-01-08T16:42:00+03:00';

const openDemoDevice = async (openDevice, path) => {
  const creatorParticipantId = randomUUID();
  const [hatim] = await createDemoRooms({
    serverUrl: process.env.E2E_SERVER_URL,
    creatorParticipantId,
    zikirMemberCount: 6,
  });
  const position = { ref: null, bookmarks: [] };
  const taskRefs = { [`${hatim.id}/7`]: '6:10' };
  const device = await openDevice({
    path,
    time: TIME,
    stores: { reading: { quran: position, cevsen: position, taskRefs } },
    localStorage: { 'secure:halka.participantId': creatorParticipantId },
  });
  await device.page.getByText('Aile hatmi').waitFor();
  await device.page.getByText('Perşembe tevhidi').waitFor();
  return device;
};

const openLongestRoom = async (openDevice, path) => {
  const creator = await createRoom({ title: LONGEST_TITLE, type: 'cevsen', duaDate: '2099-09-30' });
  const indexes = Array.from({ length: 40 }, (_, index) => index * 2 + 1);
  await creator.write('tasks/claim-batch', { indexes });
  const device = await openDevice({ ...creator.deviceOptions, path, time: TIME });
  await device.page.getByText(LONGEST_TITLE).waitFor();
  return device;
};

const openCreateForm = async (openDevice, query = '') => {
  const device = await openDevice({ path: `/rooms/create${query}` });
  await device.getButton(device.t('rooms.create.submit')).waitFor();
  return device;
};

export const scenes = {
  list: (openDevice) => openDemoDevice(openDevice, '/rooms'),

  'list-empty': async (openDevice) => {
    const device = await openDevice({ path: '/rooms' });
    await device.getText(device.t('rooms.list.emptyTitle')).waitFor();
    return device;
  },

  'list-loading': async (openDevice) => {
    const device = await openDevice({ path: '/rooms', ...blockKeychain('loading') });
    await device.getButton(device.t('rooms.list.create')).waitFor();
    return device;
  },

  'list-error': async (openDevice) => {
    const device = await openDevice({ path: '/rooms', ...blockKeychain('failed') });
    await device.getText(device.t('rooms.list.failedTitle')).waitFor();
    return device;
  },

  'list-longest-offline': async (openDevice) => {
    const device = await openLongestRoom(openDevice, '/rooms');
    await device.setOffline(true);
    await device.getText(device.t('common.offline')).waitFor();
    return device;
  },

  'open-shares': async (openDevice) => {
    const device = await openDemoDevice(openDevice, '/');
    await device.getText(/128.*140$/).waitFor();
    return device;
  },

  'open-shares-longest': (openDevice) => openLongestRoom(openDevice, '/'),

  'open-shares-none': async (openDevice) => {
    const device = await openDevice({ ...(await createRoom()).deviceOptions, time: TIME });
    await device.getText(device.t('rooms.shares.noShares')).waitFor();
    return device;
  },

  create: (openDevice) => openCreateForm(openDevice),

  'create-zikir': (openDevice) => openCreateForm(openDevice, '?duaId=tevhid'),

  'create-errors': async (openDevice) => {
    const device = await openCreateForm(openDevice);
    await device.getText(device.t('rooms.types.zikir')).click();
    await device.getButton(device.t('rooms.create.submit')).click();
    await device.getButton(device.t('common.close')).click();
    await device.getText(device.t('errors.field.zikirTextRequired')).scrollIntoViewIfNeeded();
    return device;
  },

  'create-dua-picker': async (openDevice) => {
    const device = await openCreateForm(openDevice, '?duaId=tevhid');
    await device.getButton(new RegExp(`^${device.t('rooms.create.dua')}:`)).click();
    await device.getText(device.t('rooms.create.ownText')).waitFor();
    return device;
  },

  'create-discard': async (openDevice) => {
    const device = await openCreateForm(openDevice);
    await device.page.getByLabel(device.t('rooms.create.roomTitle')).fill('Aile hatmi');
    await device.getButton(device.t('common.back')).click();
    await device.getText(device.t('rooms.create.discardTitle')).waitFor();
    return device;
  },

  created: async (openDevice) => {
    const { roomId, deviceOptions } = await createRoom();
    const path = `/(tabs)/(rooms)/room/${roomId}/invite?created=true`;
    const device = await openDevice({ ...deviceOptions, path });
    await device.getText(device.t('rooms.invite.creatorNote')).waitFor();
    return device;
  },

  invite: async (openDevice) => {
    const { roomId, code } = await createRoom({ title: LONGEST_TITLE });
    const { deviceOptions } = await joinRoom(code, 'Mehmet');
    const path = `/(tabs)/(rooms)/room/${roomId}/invite`;
    const device = await openDevice({ ...deviceOptions, path });
    await device.getText(device.t('rooms.invite.hint')).waitFor();
    return device;
  },

  'invite-missing': async (openDevice) => {
    const device = await openDevice({ path: '/(tabs)/(rooms)/room/unknown/invite' });
    await device.getText(device.t('room.missing.message')).waitFor();
    return device;
  },

  join: async (openDevice) => {
    const device = await openDevice({ path: '/rooms/join' });
    await device.getText(device.t('rooms.join.codeHint')).waitFor();
    return device;
  },

  'join-offline': async (openDevice) => {
    const device = await openDevice({ path: '/join/K7M4QX' });
    await device.setOffline(true);
    await device.getButton(device.t('rooms.join.submit')).click();
    await device.getText(device.t('errors.room.unreachable')).waitFor();
    return device;
  },

  'join-nickname-taken': async (openDevice) => {
    const { code } = await createRoom();
    const device = await openDevice({ path: `/join/${code}` });
    await device.getButton(device.t('rooms.join.submit')).click();
    await device.getText(device.t('errors.room.nickname_taken')).waitFor();
    return device;
  },
};
