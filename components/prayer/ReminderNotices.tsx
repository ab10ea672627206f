import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSystemSettingsLinks } from '@/hooks/prayer/useSystemSettingsLinks';

export const PermissionBanner = (): ReactElement => {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemSettingsLinks();
  return (
    <Notice isError icon="notifications-off-outline" message={t('prayer.reminders.denied')}>
      <Button isCompact label={t('prayer.reminders.openSettings')} onPress={openAppSettings} />
    </Notice>
  );
};

interface ExactAlarmNoticeProps {
  /** Keeps the notice after the user has visited the system page. */
  isPermanent?: boolean;
}

export const ExactAlarmNotice = ({
  isPermanent = false,
}: ExactAlarmNoticeProps): ReactElement | null => {
  const { t } = useTranslation();
  const { hasExactAlarmSetting, hasOpenedExactAlarmSettings, openExactAlarmSettings } =
    useSystemSettingsLinks();
  if (!hasExactAlarmSetting || (hasOpenedExactAlarmSettings && !isPermanent)) return null;

  return (
    <Notice icon="alarm-outline" message={t('prayer.reminders.exactAlarm')}>
      <Button
        isCompact
        variant="secondary"
        label={t('prayer.reminders.allowExactAlarm')}
        onPress={openExactAlarmSettings}
      />
    </Notice>
  );
};
