import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDuaReminderOffer } from '@/hooks/rooms/useDuaReminders';

/** Renders nothing unless a reminder lacks only the notification permission. */
export const DuaReminderPrompt = (): ReactElement | null => {
  const { t } = useTranslation();
  const acceptOffer = useDuaReminderOffer();
  if (!acceptOffer) return null;

  return (
    <RowGroup>
      <Row icon="notifications-outline" title={t('rooms.reminder.offer')} onPress={acceptOffer} />
    </RowGroup>
  );
};
