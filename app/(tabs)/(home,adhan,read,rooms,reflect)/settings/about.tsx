import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/brand/Wordmark';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { PrivacyTopics } from '@/components/settings/PrivacyTopics';

const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')} sky="brand">
      <ScreenScrollView>
        <Wordmark tagline={t('settings.about.intro')} />
        <PrivacyTopics />
      </ScreenScrollView>
    </Screen>
  );
};

export default AboutScreen;
