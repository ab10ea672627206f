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
    return device;
  },
  earlier: async (openDevice) => {
    const device = await openOnDate('2027-01-15')(openDevice);
    await device.getButton(device.t('reflect.earlier.all')).click();
    return device;
  },
  'missing-day': async (openDevice) => {
    const device = await openDevice({ path: '/reflect/1999-01-01' });
    await device.getText(device.t('reflect.earlier.missingTitle')).waitFor();
    return device;
  },
};
