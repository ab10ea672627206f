import { millisecondsInMinute } from 'date-fns/constants';

import { listPrayerEvents, type PrayerEvent } from '@/lib/prayer/prayerStatus';
import {
  PRAYER_NAMES,
  type PrayerLocation,
  type PrayerMethod,
  type PrayerName,
} from '@/lib/prayer/types';
import { getZoneDay } from '@/lib/prayer/zoneTime';

export const MAX_MINUTES_BEFORE = 60;
export const MINUTES_BEFORE_STEP = 5;
const PLANNED_DAY_COUNT = 7;

export interface Reminder {
  prayer: PrayerName;
  enabled: boolean;
  minutesBefore: number;
}

export const DEFAULT_REMINDERS: Reminder[] = PRAYER_NAMES.map((prayer) => ({
  prayer,
  enabled: false,
  minutesBefore: 0,
}));

interface ReminderTrigger {
  event: PrayerEvent;
  minutesBefore: number;
  triggerAt: number;
}

/** The next PLANNED_DAY_COUNT triggers after `now` of each enabled reminder. */
export const planReminderTriggers = (
  location: PrayerLocation,
  method: PrayerMethod,
  reminders: readonly Reminder[],
  now: number,
): ReminderTrigger[] => {
  const today = getZoneDay(location.timeZone, now);
  // Yesterday's isha can fall after midnight, and tomorrow's fajr reminder before it.
  const events = listPrayerEvents(location, method, today - 1, today + PLANNED_DAY_COUNT + 1);
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap(({ prayer, minutesBefore }) =>
      events
        .filter(({ name }) => name === prayer)
        .map((event) => ({
          event,
          minutesBefore,
          triggerAt: event.instant - minutesBefore * millisecondsInMinute,
        }))
        .filter(({ triggerAt }) => triggerAt > now)
        .slice(0, PLANNED_DAY_COUNT),
    );
};

/** Returns `reminders` with the entry of the same prayer replaced by `changed`. */
export const replaceReminder = (reminders: readonly Reminder[], changed: Reminder): Reminder[] =>
  reminders.map((reminder) => (reminder.prayer === changed.prayer ? changed : reminder));
