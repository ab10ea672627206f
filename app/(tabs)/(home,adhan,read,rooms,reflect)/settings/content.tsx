import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { PackCard } from '@/components/settings/PackCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { PACK_NAMES } from '@/lib/content/types';

const ContentScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.content.title')}>
      <ScreenScrollView>
        <Notice icon="cloud-done-outline" message={t('settings.content.intro')} />
        {PACK_NAMES.map((name) => (
          <PackCard key={name} name={name} />
        ))}
        <Text variant="footnote" color="textSecondary">
          {t('settings.content.fonts')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
};

export default ContentScreen;
