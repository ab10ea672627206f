export const scenes = {
  'not-found': async (openDevice) => {
    const device = await openDevice({ path: '/no/such/page' });
    await device.getText(device.t('common.notFound.title')).waitFor();
    return device;
  },
};
