import { randomUUID } from 'node:crypto';

import { createRoom, joinRoom } from '@/test/e2e/support/rooms';
import {
  arrangeTasks,
  blockKeychain,
  chooseMenuAction,
  createRange,
  disconnectDevice,
  joinMembers,
  openRoom,
  selectRoomTab,
} from '@/test/e2e/support/roomScreen';
import { readBuiltPack } from '@/test/fakes/packFiles';

const HATIM = { title: 'Aile hatmi', note: 'Rahmetli dedemizin ruhuna', duaDate: '2027-03-05' };

const createZikirRoom = (target) =>
  createRoom({
    title: 'Perşembe tevhidi',
    type: 'zikir',
    zikirText: readBuiltPack('duas').items.find(({ id }) => id === 'tevhid').arabic,
    target,
  });

const arrangeHatim = async (fields = HATIM) => {
  const creator = await createRoom(fields);
  await arrangeTasks(creator, [1, 2, 5], [1, 2]);
  const members = await joinMembers(creator.code, 6);
  await arrangeTasks(members[0], [3, 4], [3]);
  for (const [memberIndex, member] of members.slice(1).entries()) {
    const indexes = createRange(6 + memberIndex * 3, 8 + memberIndex * 3);
    await arrangeTasks(member, indexes, indexes.slice(0, 1 + (memberIndex % 3)));
  }
  return creator;
};

const openHatim = async (openDevice) =>
  openRoom(openDevice, await arrangeHatim(), { time: '2027-02-08T09:00:00+03:00' });

const openCompletedRoom = async (openDevice, member) => {
  const device = await openRoom(openDevice, member);
  await device.page
    .getByText(/^(Rabbenâ|Sübhâne)/)
    .first()
    .waitFor();
  return device;
};

const openCompletedHatim = async (openDevice) => {
  const creator = await arrangeHatim();
  for (const index of createRange(1, 30)) await creator.write(`tasks/${index}/complete`);
  return openCompletedRoom(openDevice, creator);
};

const createMenuScene = (action) => async (openDevice) => {
  const device = await openHatim(openDevice);
  await chooseMenuAction(device, device.t(`room.${action}.action`));
  return device;
};

const getTaskButton = (device, type, index) =>
  device.getButton(new RegExp(`^${device.t(`room.${type}.task`, { index })},`));

const openTevhid = async (openDevice) => {
  const creator = await createZikirRoom(70_000);
  await creator.write('members', { id: randomUUID(), nickname: 'Babaanne' });
  const members = await joinMembers(creator.code, 8);
  for (const [memberIndex, member] of [creator, ...members].entries()) {
    await member.write('zikir-deltas', { delta: 7000 - ((memberIndex * 1733 + 2100) % 5000) });
  }
  return openRoom(openDevice, creator);
};

export const scenes = {
  new: async (openDevice) => openRoom(openDevice, await createRoom()),
  'share-done': async (openDevice) => {
    const creator = await createRoom({ title: 'Haftalık Cevşen', type: 'cevsen' });
    await arrangeTasks(creator, [1, 2], [1, 2]);
    return openRoom(openDevice, creator);
  },
  people: openHatim,
  parts: async (openDevice) => {
    const device = await openHatim(openDevice);
    await selectRoomTab(device, device.t('room.hatim.tasks'));
    return device;
  },
  selection: async (openDevice) => {
    const creator = await createRoom({ title: 'Haftalık Cevşen', type: 'cevsen' });
    await arrangeTasks(await joinRoom(creator.code, 'Mehmet'), createRange(31, 40), [31, 32, 33]);
    const device = await openRoom(openDevice, creator);
    await selectRoomTab(device, device.t('room.cevsen.tasks'));
    await device.getButton(device.t('room.board.selectSeveral')).click();
    await getTaskButton(device, 'cevsen', 41).click();
    await getTaskButton(device, 'cevsen', 50).click();
    return device;
  },
  offline: async (openDevice) => {
    const creator = await arrangeHatim();
    const device = await openRoom(openDevice, creator);
    await disconnectDevice(device, creator.code);
    await device.getButton(device.t('room.task.release')).click();
    await device.getButton(device.t('room.hatim.takeNext', { index: 5 })).click();
    await device.getButton(device.t('room.hatim.takeNext', { index: 21 })).click();
    return device;
  },
  'longest-text': async (openDevice) => {
    const creator = await createRoom({
      title: 'Karaosmanoğulları ailesinin Ramazan-ı Şerif mukabele hatmi 1',
      note: 'Başta Peygamber Efendimiz olmak üzere, ahirete göçmüş bütün büyüklerimizin, hocalarımızın ve üzerimizde hakkı bulunanların ruhlarına hediye.',
    });
    await arrangeTasks(creator, createRange(2, 12));
    await arrangeTasks(await joinRoom(creator.code, 'Abdurrahman Karaosmanlar'), [1], [1]);
    return openRoom(openDevice, creator);
  },
  '200-members': async (openDevice) => {
    const creator = await createRoom({ title: 'Cami Cevşeni', type: 'cevsen' });
    const members = await joinMembers(creator.code, 199);
    for (const index of createRange(1, 20))
      await arrangeTasks(members[index + 99], [index], index % 3 ? [index] : []);
    const device = await openRoom(openDevice, creator);
    await device.page.mouse.move(160, 300);
    await device.page.mouse.wheel(0, 4700);
    await device.getButton('Zeynep F.').waitFor();
    return device;
  },
  task: async (openDevice) => {
    const device = await openHatim(openDevice);
    await getTaskButton(device, 'hatim', 4).click();
    return device;
  },
  assign: async (openDevice) => {
    const device = await scenes.task(openDevice);
    await device.getButton(device.t('room.task.reassign')).click();
    return device;
  },
  member: async (openDevice) => {
    const device = await openHatim(openDevice);
    await device.getButton('Zeynep A.').click();
    return device;
  },
  menu: async (openDevice) => {
    const device = await openHatim(openDevice);
    await device.getButton(device.t('room.menu.open')).click();
    return device;
  },
  split: createMenuScene('split'),
  'add-person': createMenuScene('addPerson'),
  delete: createMenuScene('delete'),
  edit: async (openDevice) => {
    const device = await createMenuScene('edit')(openDevice);
    await device.getButton(new RegExp(`^${device.t('room.duaDate.label')}:`)).click();
    return device;
  },
  zikir: openTevhid,
  'zikir-longest-offline': async (openDevice) => {
    const creator = await createZikirRoom(1_000_000);
    const member = await joinRoom(creator.code, 'Abdurrahman Karaosmanlar');
    await member.write('zikir-deltas', { delta: 888_888 });
    const device = await openRoom(openDevice, creator);
    await device.setOffline(true);
    await device.getText(device.t('common.offline')).waitFor();
    return device;
  },
  'zikir-member': async (openDevice) => {
    const device = await openTevhid(openDevice);
    await device.getButton(/^Babaanne/).click();
    return device;
  },
  'zikir-last-count': async (openDevice) => {
    const device = await scenes['zikir-member'](openDevice);
    await device.page.getByLabel(device.t('room.member.amount')).fill('70000');
    await device.getButton(device.t('room.member.addCount')).click();
    await device.getText(device.t('room.member.lastCount')).waitFor();
    return device;
  },
  'zikir-completed': async (openDevice) => {
    const creator = await createZikirRoom(1000);
    const member = await joinRoom(creator.code, 'Mehmet');
    await creator.write('zikir-deltas', { delta: 1000 });
    return openCompletedRoom(openDevice, member);
  },
  completed: openCompletedHatim,
  restart: async (openDevice) => {
    const device = await openCompletedHatim(openDevice);
    await device.getButton(device.t('room.restart.action')).click();
    return device;
  },
  closed: async (openDevice) => {
    const creator = await arrangeHatim();
    await creator.write('close');
    return openRoom(openDevice, creator);
  },
  loading: async (openDevice) => {
    const path = '/(tabs)/(rooms)/room/unknown';
    const device = await openDevice({ path, ...blockKeychain('loading') });
    await device.getText(device.t('room.missing.header')).waitFor();
    return device;
  },
  missing: async (openDevice) => {
    const device = await openDevice({ path: '/(tabs)/(rooms)/room/unknown' });
    await device.getButton(device.t('room.missing.action')).waitFor();
    return device;
  },
};
