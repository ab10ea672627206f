import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { QuranReaderScreen } from '@/components/quran/QuranReaderScreen';
import { i18n } from '@/lib/i18n/i18n';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';
import { savePosition, saveTaskPosition, useReadingStore } from '@/stores/readingStore';
import { HATIM } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { createFakePackFiles, readBuiltPack } from '@/test/fakes/packFiles';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

// Nothing has a size under Jest, so the list would render every verse.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The list positions itself on timers, which must run inside `act` or not at all.
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

const BASMALA = readBuiltPack('quran').items[0].text;
const content = createFakeContentLibrary();

const renderReader = async (props, services = {}) => {
  renderWithServices(<QuranReaderScreen {...props} />, { content, ...services });
  await screen.findByRole('button', { name: 'Reading options' });
};

const renderSurah = (number, verseRef?) =>
  renderReader({ scope: { type: 'surah', number }, verseRef });

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('a surah', () => {
  test('shows its translation and the credit', async () => {
    await renderSurah(112);
    expect(screen.getByText('Allah, the Eternal Refuge')).toBeOnTheScreen();
    expect(screen.getByText('Translation by Saheeh International (tanzil.net)')).toBeOnTheScreen();
  });

  test.each([
    [1, 1],
    [9, 0],
    [112, 1],
  ])('number %p shows the basmala %p times', async (number, expectedCount) => {
    await renderSurah(number);
    expect(screen.queryAllByText(BASMALA)).toHaveLength(expectedCount);
  });

  test('hides the translation when it is switched off', async () => {
    await renderSurah(112);
    pressButton('Reading options');
    fireEvent(screen.getByLabelText('Translation'), 'valueChange', false);
    expect(screen.queryByText('Allah, the Eternal Refuge')).toBeNull();
    expect(screen.getByTestId('verse-112:2')).toBeOnTheScreen();
  });

  test('expands its commentary with the language and source lines', async () => {
    await renderSurah(112);
    expect(screen.queryByText(/not reviewed by a scholar/)).toBeNull();
    pressButton('Commentary · Verses 1–4');
    expect(screen.getByText('The commentary is available in Turkish only.')).toBeOnTheScreen();
    expect(screen.getByText(/not reviewed by a scholar/)).toBeOnTheScreen();
  });

  test('flows with verse-end marks in the Arabic-only view', async () => {
    useReaderPreferencesStore.setState({ quranLayout: 'pages' });
    await renderSurah(112);
    expect(screen.getByText('\u06DD٤')).toBeOnTheScreen();
    expect(screen.queryByText('Allah, the Eternal Refuge')).toBeNull();
  });

  test('marks a sajda verse', async () => {
    await renderSurah(96, '96:19');
    expect(await screen.findByText('Sajda verse')).toBeOnTheScreen();
  });

  test('bookmarks a verse', async () => {
    await renderSurah(112);
    pressButton('Add bookmark: Al-Ikhlas 2');
    expect(useReadingStore.getState().quran.bookmarks).toEqual(['112:2']);
  });

  test('has no next after the last one', async () => {
    await renderSurah(114);
    expect(screen.queryByRole('button', { name: /^Next/ })).toBeNull();
    pressButton('Previous: Al-Falaq');
    expect(router.replace).toHaveBeenCalledWith('/quran/surah/113');
  });

  test('reopens at the saved verse', async () => {
    savePosition('quran', '36:60');
    await renderSurah(36);
    expect(screen.getByText('Part 23 · page 443')).toBeOnTheScreen();
  });

  test('starts again once it was read to its end', async () => {
    savePosition('quran', '36:83');
    await renderSurah(36);
    expect(useReadingStore.getState().quran.ref).toBe('36:1');
  });
});

describe('a defect of the Turkish translation', () => {
  const NOTE = 'Kaynak metinde 3. âyetin meali yoktur; buradaki meal sonraki âyete aittir.';

  const renderTekvir = async () => {
    await i18n.changeLanguage('tr');
    renderWithServices(<QuranReaderScreen scope={{ type: 'surah', number: 81 }} />, { content });
    await screen.findByTestId('verse-81:4');
  };

  afterEach(() => act(() => i18n.changeLanguage('en')));

  test('is noted under that translation and no other', async () => {
    await renderTekvir();
    expect(within(screen.getByTestId('verse-81:4')).getByText(NOTE)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Kaynak metinde/)).toHaveLength(1);
  });

  test('is not noted while the translation is switched off', async () => {
    useReaderPreferencesStore.setState({ showsTranslation: false });
    await renderTekvir();
    expect(screen.queryByText(NOTE)).toBeNull();
  });
});

test('a verse that does not exist shows a message', async () => {
  renderWithServices(<QuranReaderScreen scope={{ type: 'surah', number: 1 }} verseRef="1:8" />, {
    content,
  });
  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});

test('a pack that failed to load is loaded again on request', async () => {
  const packFiles = createFakePackFiles();
  jest.spyOn(packFiles, 'readBundled').mockRejectedValueOnce(new Error('Read failed'));
  renderWithServices(<QuranReaderScreen scope={{ type: 'surah', number: 112 }} />, {
    content: createFakeContentLibrary({ packFiles }),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByTestId('verse-112:1')).toBeOnTheScreen();
});

describe('a part opened from a share', () => {
  const renderShare = async () => {
    const device = createFakeDevice();
    const { id: roomId } = await device.roomSync.createRoom(HATIM);
    device.roomSync.claimTasks(roomId, [7]);
    savePosition('quran', '5:100');
    saveTaskPosition(`${roomId}/7`, '6:1');
    await renderReader(
      { scope: { type: 'part', number: 7 }, roomId },
      { roomSync: device.roomSync },
    );
    return () => device.getView(roomId).tasks[6];
  };

  test('opens at its own position and leaves the personal one alone', async () => {
    await renderShare();
    expect(screen.getByText("Al-An'am 1 · page 127")).toBeOnTheScreen();
    expect(useReadingStore.getState().quran.ref).toBe('5:100');
  });

  test('is marked done and goes back', async () => {
    const getTask = await renderShare();
    pressButton('Mark done');
    expect(await screen.findByText('This share has been read.')).toBeOnTheScreen();
    expect(getTask().state).toBe('done');
    expect(router.back).toHaveBeenCalledTimes(1);
  });
});
