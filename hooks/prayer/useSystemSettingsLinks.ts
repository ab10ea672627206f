import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/hooks/showToast';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

interface SystemSettingsLinks {
  hasExactAlarmSetting: boolean;
  hasOpenedExactAlarmSettings: boolean;
  openAppSettings(): void;
  openExactAlarmSettings(): void;
}

export const useSystemSettingsLinks = (): SystemSettingsLinks => {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const hasOpenedExactAlarmSettings = usePrayerSettingsStore(
    (settings) => settings.hasOpenedExactAlarmSettings,
  );
  const reportFailure = (): void => showToast(t('prayer.reminders.settingsFailed'), 'error');

  return {
    hasExactAlarmSetting: systemSettings.hasExactAlarmSetting,
    hasOpenedExactAlarmSettings,
    openAppSettings: () => void systemSettings.openAppSettings().catch(reportFailure),
    openExactAlarmSettings: () =>
      void systemSettings
        .openExactAlarmSettings()
        .then(
          () => usePrayerSettingsStore.setState({ hasOpenedExactAlarmSettings: true }),
          reportFailure,
        ),
  };
};
