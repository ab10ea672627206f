import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/showToast';
import { useStorageErrorStore } from '@/stores/createPersistedStore';

export const useStorageErrorToast = (): void => {
  const { t } = useTranslation();
  useEffect(
    () => useStorageErrorStore.subscribe(() => showToast(t('common.saveFailed'), 'error')),
    [t],
  );
};
