import type { BackgroundTasks } from '@/lib/device/backgroundTasks';
import type { Notifications } from '@/lib/device/notifications';
import { getPrayerGroup, planPrayerNotifications } from '@/lib/reminders/prayerNotifications';
import { applyLanguage } from '@/stores/applyLanguage';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';
import { useProfileStore } from '@/stores/profileStore';

const DAILY_TASK_NAME = 'schedule-prayer-reminders';

/** Replaces the pending prayer notifications with those of the stored settings. */
export const schedulePrayerReminders = async (notifications: Notifications): Promise<void> => {
  // A background launch has loaded nothing, and the default settings would cancel every reminder.
  await Promise.all([usePrayerSettingsStore.hydrate(), useProfileStore.hydrate()]);
  applyLanguage();
  const planned = planPrayerNotifications(usePrayerSettingsStore.getState(), Date.now());
  await notifications.replaceGroup(getPrayerGroup(), planned);
};

/** Keeps reminders a week ahead while the app stays closed. Call it at module scope. */
export const registerDailyReminderTask = (
  backgroundTasks: BackgroundTasks,
  notifications: Notifications,
): Promise<void> =>
  backgroundTasks.registerDailyTask(DAILY_TASK_NAME, () => schedulePrayerReminders(notifications));
