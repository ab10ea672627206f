import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export const ClosedNotice = (): ReactElement => {
  const { t } = useTranslation();
  return <Notice icon="lock-closed-outline" message={t('room.close.notice')} />;
};
