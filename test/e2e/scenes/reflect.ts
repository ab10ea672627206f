import { createLoadErrorScene, createLoadingScene } from '@/test/e2e/support/packScenes';

const TODAY = { path: '/reflect', time: '2027-01-15T09:00:00+03:00' };

const openOnDate = (date) => async (openDevice) => {
  const device = await openDevice({ path: '/reflect', time: `${date}T09:00:00+03:00` });
  await device.getButton(device.t('reflect.act.start')).waitFor();
  return device;
};

export const scenes = {
  verse: openOnDate('2027-01-03'),
  hadith: openOnDate('2027-05-04'),
  'parable-done': async (openDevice) => {
    const device = await openOnDate('2027-01-02')(openDevice);
    await device.getButton(device.t('reflect.act.markDone')).click();
    await device.getText(device.t('reflect.act.done')).waitFor();
    return device;
  },
  earlier: async (openDevice) => {
    const device = await openOnDate('2027-01-15')(openDevice);
    await device.getButton(device.t('reflect.earlier.all')).click();
    await device.getButton(/^(5 January|5 Ocak)/).waitFor();
    return device;
  },
  'earlier-day': async (openDevice) => {
    const device = await openOnDate('2027-01-15')(openDevice);
    await device.getButton(/^(14 January|14 Ocak)/).click();
    await device.getText(/^(Thursday, 14 January|14 Ocak Perşembe)$/).waitFor();
    return device;
  },
  loading: createLoadingScene('reflections', TODAY),
  'load-error': createLoadErrorScene('reflections', TODAY),
  'missing-day': async (openDevice) => {
    const device = await openDevice({ path: '/reflect/1999-01-01' });
    await device.getText(device.t('reflect.earlier.missingTitle')).waitFor();
    return device;
  },
};
