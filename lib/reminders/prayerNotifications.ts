import { getCityName, type PrayerCity } from '@/lib/cities/prayerCity';
import type { NotificationGroup, PlannedNotification } from '@/lib/device/notifications';
import { i18n } from '@/lib/i18n/i18n';
import { selectLanguage } from '@/lib/i18n/language';
import { formatIsoDate } from '@/lib/prayer/epochDay';
import type { PrayerMethod } from '@/lib/prayer/types';
import { formatClockTime } from '@/lib/prayer/zoneTime';
import { planReminderTriggers, type Reminder } from '@/lib/reminders/prayerReminders';

export interface PrayerSettings {
  /** Null until one is chosen. */
  city: PrayerCity | null;
  method: PrayerMethod;
  reminders: Reminder[];
}

export const getPrayerGroup = (): NotificationGroup => ({
  id: 'prayer',
  name: i18n.t('prayer.reminders.channelName'),
});

/**
 * The coming week's notifications, worded in the current language. The last one asks the user to
 * open the app: each rescheduling replaces it, so it fires only if the daily task did not run.
 */
export const planPrayerNotifications = (
  { city, method, reminders }: PrayerSettings,
  now: number,
): PlannedNotification[] => {
  if (!city) return [];
  const cityName = getCityName(city, selectLanguage([i18n.language]));
  const triggers = planReminderTriggers(city, method, reminders, now);
  const lastTriggerAt = Math.max(...triggers.map(({ triggerAt }) => triggerAt));
  return triggers.map(({ event, minutesBefore, triggerAt }) => {
    const name = i18n.t(`prayer.names.${event.name}`);
    const body = `${formatClockTime(city.timeZone, event.instant)} · ${cityName}`;
    return {
      key: `${formatIsoDate(event.day)}-${event.name}`,
      title:
        minutesBefore === 0
          ? i18n.t('prayer.reminders.dueNow', { name })
          : i18n.t('prayer.reminders.dueSoon', { name, minutes: minutesBefore }),
      body: triggerAt === lastTriggerAt ? `${body}\n${i18n.t('prayer.reminders.renewal')}` : body,
      triggerAt,
      path: '/adhan',
    };
  });
};
