import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ReadHub } from '@/components/read/ReadHub';
import { savePosition } from '@/stores/readingStore';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

beforeEach(() => jest.clearAllMocks());

test('a new reader is offered the first surah', async () => {
  renderWithServices(<ReadHub />);
  fireEvent.press(await screen.findByRole('button', { name: 'Start reading: Al-Fatihah' }));
  expect(router.push).toHaveBeenCalledWith('/quran/surah/1?verse=1');
});

test('the saved verse is offered', async () => {
  savePosition('quran', '16:90');
  renderWithServices(<ReadHub />);
  fireEvent.press(await screen.findByRole('button', { name: 'Continue reading: An-Nahl 90' }));
  expect(router.push).toHaveBeenCalledWith('/quran/surah/16?verse=90');
});

test('the saved section is offered', async () => {
  savePosition('cevsen', '12');
  renderWithServices(<ReadHub />);
  await screen.findByText('Al-Fatihah');
  fireEvent.press(screen.getByText('Section 12'));
  expect(router.push).toHaveBeenCalledWith('/cevsen/12');
});
