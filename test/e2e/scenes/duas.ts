const openPath = (path, textKey) => async (openDevice) => {
  const device = await openDevice({ path });
  await device.getText(device.t(textKey)).waitFor();
  return device;
};

const searchFor = (query) => async (openDevice) => {
  const device = await openPath('/read/duas', 'duas.counterSubtitle')(openDevice);
  await device.page.getByRole('searchbox', { name: device.t('duas.search') }).fill(query);
  return device;
};

export const scenes = {
  categories: openPath('/read/duas', 'duas.counterSubtitle'),
  'well-being': openPath('/read/duas?category=well-being', 'duas.medicalNote'),
  search: searchFor('rabbena'),
  'no-results': searchFor('zzzz'),
  'group-dua': openPath('/(tabs)/(read)/dua/tevhid', 'duas.startRoom'),
  'well-being-dua': openPath('/(tabs)/(read)/dua/sifa-duasi', 'duas.medicalNote'),
  missing: openPath('/(tabs)/(read)/dua/unknown', 'duas.missing.title'),
};
