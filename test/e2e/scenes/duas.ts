import { createLoadErrorScene, createLoadingScene } from '@/test/e2e/support/packScenes';

const openPath = (path, textKey) => async (openDevice) => {
  const device = await openDevice({ path });
  await device.getText(device.t(textKey)).waitFor();
  return device;
};

const searchFor = (query, getExpectedText) => async (openDevice) => {
  const device = await openPath('/read/duas', 'duas.counterSubtitle')(openDevice);
  await device.page.getByRole('searchbox', { name: device.t('duas.search') }).fill(query);
  await device.getText(getExpectedText(device)).first().waitFor();
  return device;
};

export const scenes = {
  categories: openPath('/read/duas', 'duas.counterSubtitle'),
  'well-being': openPath('/read/duas?category=well-being', 'duas.medicalNote'),
  search: searchFor('rabbena', () => /^(Our Lord|Rabbimiz)/),
  'no-results': searchFor('zzzz', ({ t }) => t('duas.noResults.title')),
  'group-dua': openPath('/(tabs)/(read)/dua/tevhid', 'duas.startRoom'),
  'well-being-dua': openPath('/(tabs)/(read)/dua/sifa-duasi', 'duas.medicalNote'),
  surah: openPath('/(tabs)/(read)/dua/felak', 'duas.count'),
  loading: createLoadingScene('duas', { path: '/read/duas' }),
  'load-error': createLoadErrorScene('duas', { path: '/read/duas' }),
  missing: openPath('/(tabs)/(read)/dua/unknown', 'duas.missing.title'),
};
