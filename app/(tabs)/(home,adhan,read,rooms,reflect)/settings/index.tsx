import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { expo as appConfig } from '@/app.json';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { NicknameRow } from '@/components/settings/NicknameRow';
import { PrayerSettingRows } from '@/components/settings/PrayerSettingRows';
import { PreferenceRows } from '@/components/settings/PreferenceRows';
import { ResetRow } from '@/components/settings/ResetRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.settings')}>
      <ScreenScrollView>
        <Section title={t('settings.you')}>
          <RowGroup>
            <NicknameRow />
            <PrayerSettingRows />
          </RowGroup>
        </Section>
        <Section title={t('settings.app')}>
          <PreferenceRows />
          <RowGroup>
            <Row
              icon="library-outline"
              title={t('settings.content.title')}
              subtitle={t('settings.content.summary')}
              onPress={() => router.push('/settings/content')}
            />
            <Row
              icon="shield-checkmark-outline"
              title={t('settings.about.title')}
              onPress={() => router.push('/settings/about')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.data')}>
          <RowGroup>
            <Row
              icon="stats-chart-outline"
              title={t('settings.history')}
              onPress={() => router.push('/history')}
            />
            <ResetRow />
          </RowGroup>
        </Section>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('settings.appVersion', { version: appConfig.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
