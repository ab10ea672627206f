import { act, screen } from '@testing-library/react-native';

import { HomeScreen } from '@/components/home/HomeScreen';
import * as TextModule from '@/components/ui/Text';
import { recordCount } from '@/stores/historyStore';
import { setPrayerCity } from '@/stores/prayerSettingsStore';
import { getBundledCity } from '@/test/support/cities';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderHomeAt = async (now) => {
  jest.useFakeTimers({ now: new Date(now) });
  setPrayerCity(getBundledCity('İstanbul'));
  const { roomSync } = renderWithServices(<HomeScreen />);
  await act(() => roomSync.start());
  await advanceTime(0);
};

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the next prayer moves on when its time comes', async () => {
  await renderHomeAt('2027-01-15T17:59:58+03:00');
  expect(screen.getByText('Maghrib')).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.getByText('Isha')).toBeOnTheScreen();
});

test("today's count returns to zero at midnight", async () => {
  recordCount({ date: '2027-01-15', duaId: 'tevhid', amount: 412 });
  await renderHomeAt('2027-01-15T23:59:58');
  expect(screen.getByRole('button', { name: 'Counted today' })).toHaveTextContent(
    'Counted today412',
  );

  await advanceTime(3000);

  expect(screen.getByRole('button', { name: 'Counted today' })).toHaveTextContent('Counted today0');
});

test('a tick re-renders no text but the countdown', async () => {
  const textSpy = jest.spyOn(TextModule, 'Text');
  await renderHomeAt('2027-01-15T16:42:00+03:00');
  textSpy.mockClear();

  await advanceTime(1000);

  expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual(['1:17:59']);
});
