import type { PrayerMethod, PrayerName } from '@/lib/prayer/types';
import { DEFAULT_REMINDERS } from '@/lib/reminders/prayerReminders';
import { getBundledCity } from '@/test/support/cities';

interface Options {
  cityName?: string;
  method?: PrayerMethod;
  /** The enabled reminders. */
  minutesBefore?: Partial<Record<PrayerName, number>>;
}

/** A complete state of the prayer settings store. */
export const createPrayerSettings = ({
  cityName = 'İstanbul',
  method = 'diyanet',
  minutesBefore = {},
}: Options = {}) => ({
  city: getBundledCity(cityName),
  method,
  reminders: DEFAULT_REMINDERS.map(({ prayer }) => ({
    prayer,
    enabled: prayer in minutesBefore,
    minutesBefore: minutesBefore[prayer] ?? 0,
  })),
  hasOpenedExactAlarmSettings: false,
});
