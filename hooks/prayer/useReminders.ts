import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { runOnEachForeground } from '@/hooks/runOnEachForeground';
import { showToast } from '@/hooks/showToast';
import type { NotificationPermission } from '@/lib/device/notifications';
import { getPrayerGroup } from '@/lib/reminders/prayerNotifications';
import type { Reminder } from '@/lib/reminders/prayerReminders';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

export interface ReminderControls {
  reminders: Reminder[];
  enabledCount: number;
  /** The user refused notifications, for good or with reminders switched on. */
  isPermissionMissing: boolean;
  /** Asks for permission if a reminder is on. The choices are stored whatever the answer. */
  saveReminders(reminders: Reminder[]): Promise<void>;
}

export const useReminders = (): ReminderControls => {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const reminders = usePrayerSettingsStore((settings) => settings.reminders);
  const [permission, setPermission] = useState<NotificationPermission>('granted');
  const enabledCount = reminders.filter(({ enabled }) => enabled).length;

  useEffect(
    () =>
      runOnEachForeground(() => {
        notifications
          .getPermission()
          .then(setPermission, () => showToast(t('prayer.reminders.failed'), 'error'));
      }),
    [notifications, t],
  );

  const saveReminders = async (changed: Reminder[]): Promise<void> => {
    try {
      if (changed.some(({ enabled }) => enabled)) {
        const answer = await notifications.requestPermission(getPrayerGroup());
        setPermission(answer);
        if (answer === 'granted') showToast(t('prayer.reminders.saved'), 'success');
      }
    } catch {
      showToast(t('prayer.reminders.failed'), 'error');
    }
    // Stored after the answer, because this change is what starts the scheduling.
    usePrayerSettingsStore.setState({ reminders: changed });
  };

  return {
    reminders,
    enabledCount,
    isPermissionMissing: permission === 'denied' || (permission !== 'granted' && enabledCount > 0),
    saveReminders,
  };
};
