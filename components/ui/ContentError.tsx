import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  onRetry(): void;
}

/** Shown where a content pack could not be read. */
export const ContentError = ({ onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.contentError.title')}
      message={t('common.contentError.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
};
