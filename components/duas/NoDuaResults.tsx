import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export const NoDuaResults = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('duas.noResults.title')}
      message={t('duas.noResults.message')}
    />
  );
};
