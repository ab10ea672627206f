import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { parseDateKey } from '@/lib/dates/dateKey';
import type { NotificationGroup, PlannedNotification } from '@/lib/device/notifications';
import { i18n } from '@/lib/i18n/i18n';
import { getRoomPath } from '@/lib/routes';
import { hasOpenShare, type RoomView } from '@/lib/sync/roomView';

/** In the device's time zone. The morning leaves a whole day for the reading. */
const REMINDER_HOUR = 10;

export const getDuaReminderGroup = (): NotificationGroup => ({
  id: 'dua',
  name: i18n.t('rooms.reminder.channel'),
});

/** One reminder, on the day before the dua, for each room in which the user's share is open. */
export const planDuaReminders = (views: RoomView[]): PlannedNotification[] =>
  views.flatMap((view) => {
    const { id, title, duaDate } = view.room;
    if (duaDate === null || !hasOpenShare(view)) return [];
    return {
      key: id,
      title,
      body: i18n.t('rooms.reminder.body'),
      triggerAt: setHours(subDays(parseDateKey(duaDate), 1), REMINDER_HOUR).getTime(),
      path: `/(tabs)/(rooms)${getRoomPath(id)}`,
    };
  });
