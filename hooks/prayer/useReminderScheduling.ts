import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { runOnEachForeground } from '@/hooks/runOnEachForeground';
import { useCityRefresh } from '@/hooks/prayer/useCityRefresh';
import { showToast } from '@/hooks/showToast';
import { useLanguage } from '@/hooks/useLanguage';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';
import { schedulePrayerReminders } from '@/stores/schedulePrayerReminders';

/** Reschedules on launch, on foreground and after any change of settings or language. */
export const useReminderScheduling = (): void => {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const settings = usePrayerSettingsStore();
  const language = useLanguage();
  useCityRefresh();

  useEffect(
    () =>
      runOnEachForeground(() => {
        schedulePrayerReminders(notifications).catch(() =>
          showToast(t('prayer.reminders.failed'), 'error'),
        );
      }),
    [notifications, settings, language, t],
  );
};
