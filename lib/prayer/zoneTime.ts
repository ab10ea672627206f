import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { TimeZoneOffsets } from '@/lib/content/types';
import type { EpochDay } from '@/lib/prayer/epochDay';

// Offsets come from the cities pack because Hermes's own time zone support is unreliable.
const getOffsetMilliseconds = (zone: TimeZoneOffsets, instant: number): number => {
  let offsetMinutes = zone.initialOffsetMinutes;
  for (const [transitionInstant, nextOffsetMinutes] of zone.transitions) {
    if (transitionInstant > instant) break;
    offsetMinutes = nextOffsetMinutes;
  }
  return offsetMinutes * millisecondsInMinute;
};

export const getZoneDay = (zone: TimeZoneOffsets, instant: number): EpochDay =>
  Math.floor((instant + getOffsetMilliseconds(zone, instant)) / millisecondsInDay);

/** The first instant of `epochDay`, also where a clock change skips or repeats midnight. */
export const getDayStart = (zone: TimeZoneOffsets, epochDay: EpochDay): number => {
  const utcMidnight = epochDay * millisecondsInDay;
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    (shift) => utcMidnight - getOffsetMilliseconds(zone, utcMidnight + shift),
  );
  return Math.min(...candidates.filter((instant) => getZoneDay(zone, instant) >= epochDay));
};

/** `HH:mm` on the zone's clock. */
export const formatClockTime = (zone: TimeZoneOffsets, instant: number): string =>
  new Date(instant + getOffsetMilliseconds(zone, instant)).toISOString().slice(11, 16);
