import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { QiblaFinder } from '@/components/prayer/QiblaFinder';
import { useLanguage } from '@/hooks/useLanguage';
import { getCityName } from '@/lib/cities/prayerCity';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

const QiblaRoute = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const city = usePrayerSettingsStore((settings) => settings.city);
  if (!city) return <Redirect href="/adhan" />;

  return (
    <Screen title={t('prayer.qibla.title')} subtitle={getCityName(city, language)} sky="isha">
      <ScreenScrollView>
        <QiblaFinder city={city} />
      </ScreenScrollView>
    </Screen>
  );
};

export default QiblaRoute;
