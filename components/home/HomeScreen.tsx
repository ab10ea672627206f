import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountedTodayRow } from '@/components/home/CountedTodayRow';
import { NextPrayerHero } from '@/components/home/NextPrayerHero';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { TodayReflectionCard } from '@/components/reflect/TodayReflectionCard';
import { OpenShares } from '@/components/rooms/shares/OpenShares';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useHijriDate } from '@/hooks/prayer/useHijriDate';
import { usePrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { useFormatters } from '@/hooks/useLanguage';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useToday } from '@/hooks/useToday';
import { parseIsoDate, toDeviceDate } from '@/lib/prayer/epochDay';

export const HomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openAdhanTab = useOpenTab('adhan');
  const { formatDate } = useFormatters();
  const status = usePrayerStatus();
  const deviceToday = parseIsoDate(useToday());
  const today = status?.today ?? deviceToday;
  const hijriDate = useHijriDate(today);

  return (
    <Screen
      isRoot
      title={t('common.appName')}
      subtitle={`${formatDate(toDeviceDate(today), 'weekday')} · ${hijriDate}`}
      sky={status?.period ?? 'brand'}
    >
      <ScreenScrollView>
        {status ? (
          <NextPrayerHero status={status} />
        ) : (
          <Notice icon="location-outline" message={t('prayer.city.missingMessage')}>
            <Button isCompact label={t('prayer.city.title')} onPress={openAdhanTab} />
          </Notice>
        )}
        <OpenShares />
        <TodayReflectionCard />
        <CountedTodayRow />
      </ScreenScrollView>
    </Screen>
  );
};
