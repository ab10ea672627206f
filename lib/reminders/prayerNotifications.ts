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

/** The coming week's notifications, worded in the current language. */
export const planPrayerNotifications = (
  { city, method, reminders }: PrayerSettings,
  now: number,
): PlannedNotification[] => {
  if (!city) return [];
  const cityName = getCityName(city, selectLanguage([i18n.language]));
  return planReminderTriggers(city, method, reminders, now).map(
    ({ event, minutesBefore, triggerAt }) => {
      const name = i18n.t(`prayer.names.${event.name}`);
      return {
        key: `${formatIsoDate(event.day)}-${event.name}`,
        title:
          minutesBefore === 0
            ? i18n.t('prayer.reminders.dueNow', { name })
            : i18n.t('prayer.reminders.dueSoon', { name, minutes: minutesBefore }),
        body: `${formatClockTime(city.timeZone, event.instant)} · ${cityName}`,
        triggerAt,
        path: '/adhan',
      };
    },
  );
};
