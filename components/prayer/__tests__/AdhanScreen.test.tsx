import { act, fireEvent, screen } from '@testing-library/react-native';

import AdhanScreen from '@/app/(tabs)/(adhan)/adhan/index';
import { Countdown } from '@/components/prayer/Countdown';
import { usePrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';
import { createFakeNotifications } from '@/test/fakes/notifications';
import { createFakeSystemSettings } from '@/test/fakes/systemSettings';
import { mockAppState } from '@/test/support/appState';
import { createPrayerSettings } from '@/test/support/prayerSettings';
import { renderWithServices } from '@/test/support/renderWithServices';

const renderAdhan = async ({ now = '2027-01-15T16:42+03:00', settings, services } = {}) => {
  jest.setSystemTime(Date.parse(now));
  usePrayerSettingsStore.setState(createPrayerSettings(settings));
  const rendered = renderWithServices(<AdhanScreen />, services);
  await act(async () => {});
  return rendered;
};

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const advanceSeconds = (seconds) => {
  for (let elapsed = 0; elapsed < seconds; elapsed += 1) act(() => jest.advanceTimersByTime(1000));
};

let returnToForeground;

beforeEach(() => {
  jest.useFakeTimers();
  returnToForeground = mockAppState();
});
afterEach(() => jest.useRealTimers());

describe('the timetable', () => {
  it('shows the countdown, the next prayer, the Hijri date and the method', async () => {
    await renderAdhan();
    expect(screen.getByRole('timer')).toHaveTextContent('1:24:00');
    expect(screen.getByLabelText('Maghrib, 18:06, next')).toBeOnTheScreen();
    expect(screen.getByText('7 Sha’ban 1448 · Diyanet calendar')).toBeOnTheScreen();
  });

  it('moves to the next prayer when one arrives', async () => {
    await renderAdhan({ now: '2027-01-15T18:05:59+03:00' });
    advanceSeconds(1);
    expect(screen.getByText('until Isha')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('1:25:00');
  });

  it("moves to the next date at the city's midnight", async () => {
    await renderAdhan({ now: '2027-01-15T23:59:59+03:00' });
    advanceSeconds(1);
    expect(screen.getByText('Saturday, 16 January')).toBeOnTheScreen();
  });

  it('follows a clock that is set back', async () => {
    await renderAdhan();
    jest.setSystemTime(Date.parse('2027-01-15T12:00+03:00'));
    advanceSeconds(1);
    expect(screen.getByText('until Dhuhr')).toBeOnTheScreen();
  });

  it('steps to another day and back', async () => {
    await renderAdhan();
    await press('button', 'Next day');
    expect(screen.getByLabelText('Maghrib, 18:08')).toBeOnTheScreen();
    await press('button', 'Back to today');
    expect(screen.getByText('Friday, 15 January')).toBeOnTheScreen();
  });

  it('names the next religious day', async () => {
    await renderAdhan();
    expect(screen.getByRole('button', { name: 'Berat Kandili' })).toHaveTextContent(
      /Friday, 22 January · In 7 days/,
    );
  });

  it('ticks without rendering the owner of the countdown', () => {
    jest.setSystemTime(Date.parse('2027-01-15T16:42+03:00'));
    usePrayerSettingsStore.setState(createPrayerSettings());
    const Owner = jest.fn(function Owner() {
      return <Countdown target={usePrayerStatus().next.instant} />;
    });
    renderWithServices(<Owner />);
    advanceSeconds(5);
    expect(screen.getByRole('timer')).toHaveTextContent('1:23:55');
    expect(Owner).toHaveBeenCalledTimes(1);
  });
});

describe('city and method', () => {
  it('offers both methods with their maghrib after a city is chosen', async () => {
    await renderAdhan();
    await press('button', 'İstanbul, change city');
    fireEvent.changeText(screen.getByLabelText('Search for a city or district'), 'ankara');
    await press('button', 'Ankara');
    expect(screen.getByRole('radio', { name: 'Standard method' })).toHaveTextContent(/17:48/);
    expect(screen.getByRole('radio', { name: 'Diyanet calendar' })).toHaveTextContent(/17:54/);
  });

  it('shows the times of the chosen method', async () => {
    await renderAdhan();
    await press('button', 'Calculation method');
    await press('radio', 'Standard method');
    await press('button', 'Done');
    expect(screen.getByLabelText('Maghrib, 18:00, next')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const WITH_REMINDER = { minutesBefore: { maghrib: 60 } };

  it('asks for permission when a bell is switched on', async () => {
    const { notifications } = await renderAdhan();
    await press('switch', 'Asr reminder');
    expect(notifications.permission).toBe('granted');
    expect(screen.getByRole('button', { name: 'Reminders, 1 on' })).toBeOnTheScreen();
  });

  it('stops at 60 minutes', async () => {
    await renderAdhan({ settings: WITH_REMINDER });
    await press('button', 'Reminders, 1 on');
    expect(screen.getByRole('button', { name: 'Increase: minutes before Maghrib' })).toBeDisabled();
  });

  it('clears the banner on return once permission is granted', async () => {
    const notifications = createFakeNotifications();
    notifications.permission = 'denied';
    const { systemSettings } = await renderAdhan({
      settings: WITH_REMINDER,
      services: { notifications },
    });
    await press('button', 'Open settings');
    expect(systemSettings.openedPages).toEqual(['app']);
    notifications.permission = 'granted';
    await returnToForeground();
    expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
  });

  it('asks once for exact alarms on Android 12 and later', async () => {
    const systemSettings = { ...createFakeSystemSettings(), hasExactAlarmSetting: true };
    await renderAdhan({ services: { systemSettings } });
    await press('switch', 'Fajr reminder');
    await press('button', 'Allow on-time reminders');
    expect(systemSettings.openedPages).toEqual(['exactAlarm']);
    expect(screen.queryByText('Allow on-time reminders')).not.toBeOnTheScreen();
  });
});
