import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionGrid } from '@/components/cevsen/SectionGrid';
import { Screen } from '@/components/navigation/Screen';

const CevsenSectionsRoute = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('cevsen.title')} subtitle={t('cevsen.summary')}>
      <SectionGrid />
    </Screen>
  );
};

export default CevsenSectionsRoute;
