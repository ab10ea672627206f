import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { CitySheet } from '@/components/prayer/CitySheet';
import { MethodSheet } from '@/components/prayer/MethodSheet';
import { PrayerOverview } from '@/components/prayer/PrayerOverview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import type { PrayerCity } from '@/lib/cities/prayerCity';
import { setPrayerCity } from '@/stores/prayerSettingsStore';

const AdhanRoute = (): ReactElement => {
  const { t } = useTranslation();
  const status = usePrayerStatus();
  const [openSheet, setOpenSheet] = useState<'city' | 'method' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // The methods differ by place, so the choice is offered again with each new city.
  const selectCity = (city: PrayerCity): void => {
    setPrayerCity(city);
    setOpenSheet('method');
  };

  return (
    <Screen isRoot title={t('common.tabs.adhan')} sky={status?.period}>
      <ScreenScrollView>
        {status ? (
          <PrayerOverview
            status={status}
            onChangeCity={() => setOpenSheet('city')}
            onChangeMethod={() => setOpenSheet('method')}
          />
        ) : (
          <EmptyState
            icon="location-outline"
            title={t('prayer.city.missingTitle')}
            message={t('prayer.city.missingMessage')}
          >
            <Button label={t('prayer.city.title')} onPress={() => setOpenSheet('city')} />
          </EmptyState>
        )}
      </ScreenScrollView>
      <CitySheet
        isOpen={openSheet === 'city'}
        selectedCityId={status?.city.id}
        onSelect={selectCity}
        onClose={closeSheet}
      />
      <MethodSheet isOpen={openSheet === 'method'} onClose={closeSheet} />
    </Screen>
  );
};

export default AdhanRoute;
