import { createRoom } from '@/test/e2e/support/rooms';
import { readBuiltPack } from '@/test/fakes/packFiles';

const READING = {
  quran: { ref: null, bookmarks: [] },
  cevsen: { ref: '12', bookmarks: ['57', '3'] },
  taskRefs: {},
};

const openShare = async (openDevice, writePaths) => {
  const member = await createRoom({ type: 'cevsen', title: 'Haftalık Cevşen' });
  for (const writePath of writePaths) await member.write(writePath);
  const path = `/(tabs)/(rooms)/cevsen/1?roomId=${member.roomId}`;
  const device = await openDevice({ ...member.deviceOptions, path });
  await device.getText('Yâ Allâh').waitFor();
  await device.getText(/^Haftalık Cevşen/).waitFor();
  return device;
};

export const scenes = {
  sections: async (openDevice) => {
    const device = await openDevice({ path: '/read/cevsen', stores: { reading: READING } });
    await device.getButton(device.t('cevsen.section', { section: 1 })).waitFor();
    return device;
  },
  section: async (openDevice) => {
    const device = await openDevice({ path: '/(tabs)/(read)/cevsen/2' });
    await device.getText("Yâ seyyide's-sâdât").waitFor();
    return device;
  },
  refrain: async (openDevice) => {
    const readerPreferences = {
      textSizePercent: 150,
      showsTranslation: true,
      quranLayout: 'verses',
    };
    const device = await openDevice({
      path: '/(tabs)/(read)/cevsen/2',
      stores: { readerPreferences },
    });
    await device
      .getText(readBuiltPack('cevsen').items[1].refrain.transliteration)
      .scrollIntoViewIfNeeded();
    return device;
  },
  closing: async (openDevice) => {
    const device = await openDevice({ path: '/(tabs)/(read)/cevsen/closing' });
    await device.getText(/^Allâhümme rabbenâ hallisnâ/).waitFor();
    return device;
  },
  share: (openDevice) => openShare(openDevice, ['tasks/claim']),
  'share-done': (openDevice) => openShare(openDevice, ['tasks/claim', 'tasks/1/complete']),
  'share-closed': (openDevice) => openShare(openDevice, ['tasks/claim', 'close']),
};
