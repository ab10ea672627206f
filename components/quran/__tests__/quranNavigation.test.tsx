import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { QuranListsScreen } from '@/components/quran/QuranListsScreen';
import { QuranSearchScreen } from '@/components/quran/QuranSearchScreen';
import { toggleBookmark } from '@/stores/readingStore';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

beforeEach(() => jest.clearAllMocks());

describe('the lists', () => {
  test('a part shows its first and last verse and opens', async () => {
    renderWithServices(<QuranListsScreen initialList="parts" />);
    fireEvent.press(await screen.findByText('Al-Fatihah 1 – Al-Baqarah 141\npages 0–20'));
    expect(router.push).toHaveBeenCalledWith('/quran/part/1');
  });

  test('a bookmark opens its verse', async () => {
    toggleBookmark('quran', '2:255');
    renderWithServices(<QuranListsScreen initialList="bookmarks" />);
    fireEvent.press(await screen.findByText('Al-Baqarah 255'));
    expect(router.push).toHaveBeenCalledWith('/quran/surah/2?verse=255');
  });

  test('removing the last bookmark leaves the empty state', async () => {
    toggleBookmark('quran', '2:255');
    renderWithServices(<QuranListsScreen initialList="bookmarks" />);
    fireEvent.press(await screen.findByRole('button', { name: 'Remove bookmark: Al-Baqarah 255' }));
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  const searchFor = async (query) => {
    renderWithServices(<QuranSearchScreen />);
    await screen.findByText('What are you looking for?');
    fireEvent.changeText(screen.getByLabelText('Surah, verse or word'), query);
  };

  test('words of the translation open their verse', async () => {
    await searchFor('eternal refuge');
    fireEvent.press(await screen.findByText('Al-Ikhlas 2', {}, { timeout: 20_000 }));
    expect(router.push).toHaveBeenCalledWith('/quran/surah/112?verse=2');
  });

  test('a verse past the end of its surah gets the reason', async () => {
    await searchFor('2:300');
    expect(await screen.findByText('Al-Baqarah has 286 verses.')).toBeOnTheScreen();
  });

  test('a query without matches says so', async () => {
    await searchFor('115:1');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});
