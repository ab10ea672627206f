import type { PrayerCity } from '@/lib/cities/prayerCity';

export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

export const PRAYER_METHODS = ['standard', 'diyanet'] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

/** Epoch milliseconds, on whole minutes. */
export type DayTimes = Record<TimeName, number>;

export type PrayerLocation = Pick<PrayerCity, 'lat' | 'lon' | 'country' | 'tz' | 'timeZone'>;
