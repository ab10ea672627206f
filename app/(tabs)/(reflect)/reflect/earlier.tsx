import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { EarlierDayList } from '@/components/reflect/EarlierDayList';

const EarlierDaysRoute = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('reflect.earlier.title')} subtitle={t('common.tabs.reflect')}>
      <EarlierDayList />
    </Screen>
  );
};

export default EarlierDaysRoute;
