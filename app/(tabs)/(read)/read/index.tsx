import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { SearchButton } from '@/components/quran/SearchButton';
import { ReadHub } from '@/components/read/ReadHub';

const ReadRoute = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen isRoot sky="brand" title={t('common.tabs.read')} actions={<SearchButton />}>
      <ReadHub />
    </Screen>
  );
};

export default ReadRoute;
