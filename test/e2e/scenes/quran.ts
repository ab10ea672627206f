import { createRoom } from '@/test/e2e/support/rooms';

const READING = {
  quran: { ref: '16:90', bookmarks: ['16:90', '2:255', '36:1'] },
  cevsen: { ref: '12', bookmarks: [] },
  taskRefs: {},
};
const PAGE_LAYOUT = { textSizePercent: 100, showsTranslation: true, quranLayout: 'pages' };

const createTextScene = (options, key, values?) => async (openDevice) => {
  const device = await openDevice(options);
  await device.getText(device.t(key, values)).first().waitFor();
  return device;
};

const createVerseScene = (surah, verse, stores?) => async (openDevice) => {
  const path = `/(tabs)/(read)/quran/surah/${surah}?verse=${verse}`;
  const device = await openDevice({ path, stores: { reading: READING, ...stores } });
  await device.page.getByTestId(`verse-${surah}:${verse}`).waitFor();
  return device;
};

const createSearchScene = (query, resultPattern) => async (openDevice) => {
  const device = await openDevice({ path: '/(tabs)/(read)/quran/search' });
  await device.page.getByRole('searchbox').fill(query);
  await device.getText(resultPattern).first().waitFor();
  return device;
};

export const scenes = {
  hub: createTextScene({ path: '/read', stores: { reading: READING } }, 'quran.location', {
    part: 14,
    page: 276,
  }),
  'hub-first-use': createTextScene({ path: '/read' }, 'quran.surahSummary.mecca', {
    verseCount: 7,
  }),
  surahs: createTextScene({ path: '/read/quran' }, 'quran.surahSummary.mecca', { verseCount: 7 }),
  parts: createTextScene({ path: '/read/quran?list=parts' }, 'quran.part', { part: 1 }),
  bookmarks: createTextScene(
    { path: '/read/quran?list=bookmarks', stores: { reading: READING } },
    'quran.location',
    { part: 14, page: 276 },
  ),
  'bookmarks-empty': createTextScene(
    { path: '/read/quran?list=bookmarks' },
    'quran.noBookmarks.title',
  ),
  'surah-start': createVerseScene(36, 1),
  'surah-end': createVerseScene(96, 19),
  commentary: async (openDevice) => {
    const device = await createVerseScene(16, 90)(openDevice);
    const verses = device.t('quran.verseRange', { from: 90, to: 100 });
    await device.getButton(device.t('quran.commentary.title', { verses })).click();
    return device;
  },
  'translation-defect': createVerseScene(12, 81),
  pages: createVerseScene(32, 15, { readerPreferences: PAGE_LAYOUT }),
  'largest-text': createVerseScene(2, 282, {
    readerPreferences: { textSizePercent: 200, showsTranslation: true, quranLayout: 'verses' },
  }),
  options: async (openDevice) => {
    const device = await createVerseScene(1, 1)(openDevice);
    await device.getButton(device.t('quran.reader.options')).click();
    await device.getText(device.t('quran.reader.textSize')).waitFor();
    return device;
  },
  share: async (openDevice) => {
    const member = await createRoom();
    await member.write('tasks/claim', { index: 7 });
    const device = await openDevice({
      ...member.deviceOptions,
      path: `/(tabs)/(rooms)/quran/part/7?roomId=${member.roomId}`,
      stores: { readerPreferences: PAGE_LAYOUT },
    });
    await device.getButton(device.t('common.markDone')).click({ trial: true });
    return device;
  },
  'share-not-assigned': async (openDevice) => {
    const member = await createRoom();
    const device = await openDevice({
      ...member.deviceOptions,
      path: `/(tabs)/(rooms)/quran/part/30?roomId=${member.roomId}`,
    });
    await device.getText(device.t('quran.task.notAssigned')).waitFor();
    return device;
  },
  search: createTextScene({ path: '/(tabs)/(read)/quran/search' }, 'quran.search.hintTitle'),
  'search-results': createSearchScene('isra', /^(Bakara|Al-Baqarah) 40$/),
  'search-no-results': createSearchScene('qqqq', /^(Nothing found|Sonuç bulunamadı)$/),
  'not-found': createTextScene({ path: '/(tabs)/(read)/quran/surah/115' }, 'common.notFound.title'),
  loading: async (openDevice) => {
    const device = await openDevice({
      path: '/(tabs)/(read)/quran/surah/1',
      // A route that is never answered keeps the pack loading.
      prepare: (context) => context.route(/commentary-tr.*\.pack/, () => undefined),
    });
    await device.page.getByRole('progressbar', { name: device.t('common.loading') }).waitFor();
    return device;
  },
  'load-error': createTextScene(
    {
      path: '/(tabs)/(read)/quran/surah/1',
      prepare: (context) => context.route(/commentary-tr.*\.pack/, (route) => route.abort()),
    },
    'common.contentError.title',
  ),
};
