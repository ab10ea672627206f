import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export const SearchButton = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="search-outline"
      label={t('quran.search.title')}
      onPress={() => router.push('/quran/search')}
    />
  );
};
