import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/contexts/ServicesContext';

/** Shown while the keychain or the stored rooms cannot be read. */
export const RoomsLoadError = (): ReactElement => {
  const { t } = useTranslation();
  const { roomSync } = useServices();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('rooms.list.failedTitle')}
      message={t('rooms.list.failedMessage')}
    >
      <Button label={t('common.retry')} onPress={roomSync.start} />
    </EmptyState>
  );
};
