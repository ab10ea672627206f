import type { EpochDay } from '@/lib/prayer/epochDay';
import { calculatePrayerTimes } from '@/lib/prayer/prayerTimes';
import {
  type PrayerLocation,
  type PrayerMethod,
  TIME_NAMES,
  type TimeName,
} from '@/lib/prayer/types';
import { getDayStart, getZoneDay } from '@/lib/prayer/zoneTime';

export interface PrayerEvent {
  name: TimeName;
  /** The date whose timetable lists the event. A late isha belongs to the date before. */
  day: EpochDay;
  instant: number;
}

export interface PrayerStatus {
  /** The date in the city. */
  today: EpochDay;
  /** The time that passed most recently. */
  period: TimeName;
  /** Sunrise counts too, because it ends the time of fajr. */
  next: PrayerEvent;
  /** The next event or the city's midnight, whichever comes first. */
  expiresAt: number;
}

/** The events of the dates `firstDay` to `lastDay`, inclusive, in chronological order. */
export const listPrayerEvents = (
  location: PrayerLocation,
  method: PrayerMethod,
  firstDay: EpochDay,
  lastDay: EpochDay,
): PrayerEvent[] =>
  Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index)
    .flatMap((day) => {
      const times = calculatePrayerTimes(location, method, day);
      return TIME_NAMES.map((name) => ({ name, day, instant: times[name] }));
    })
    .sort((first, second) => first.instant - second.instant);

export const getPrayerStatus = (
  location: PrayerLocation,
  method: PrayerMethod,
  now: number,
): PrayerStatus => {
  const today = getZoneDay(location.timeZone, now);
  const events = listPrayerEvents(location, method, today - 1, today + 1);
  const nextIndex = events.findIndex(({ instant }) => instant > now);
  const previous = events[nextIndex - 1];
  const next = events[nextIndex];
  if (!previous || !next) {
    throw new Error(`No prayer times around now=${now} at lat=${location.lat}`);
  }
  return {
    today,
    period: previous.name,
    next,
    expiresAt: Math.min(next.instant, getDayStart(location.timeZone, today + 1)),
  };
};

/** Returns a reader whose result keeps its identity until it expires or the clock is set back. */
export const createPrayerStatusReader = (
  location: PrayerLocation,
  method: PrayerMethod,
): (() => PrayerStatus) => {
  let calculatedAt = Date.now();
  let status = getPrayerStatus(location, method, calculatedAt);
  return () => {
    const now = Date.now();
    if (now >= status.expiresAt || now < calculatedAt) {
      calculatedAt = now;
      status = getPrayerStatus(location, method, now);
    }
    return status;
  };
};
