import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySheet } from '@/components/prayer/CitySheet';
import { MethodSheet } from '@/components/prayer/MethodSheet';
import { Row } from '@/components/ui/Row';
import { Separator } from '@/components/ui/Separator';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCityLabel, type PrayerCity } from '@/lib/cities/prayerCity';
import { setPrayerCity, usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

export const PrayerSettingRows = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city, method } = usePrayerSettingsStore();
  const [openSheet, setOpenSheet] = useState<'city' | 'method' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const selectCity = (selectedCity: PrayerCity): void => {
    setPrayerCity(selectedCity);
    closeSheet();
  };

  return (
    <>
      <Row
        icon="location-outline"
        title={t('settings.city')}
        subtitle={city ? formatCityLabel(city, language) : t('prayer.city.missingTitle')}
        onPress={() => setOpenSheet('city')}
      />
      <Separator />
      <Row
        icon="time-outline"
        title={t('prayer.method.title')}
        subtitle={t(`prayer.method.${method}.name`)}
        disabled={!city}
        onPress={() => setOpenSheet('method')}
      />
      <CitySheet
        isOpen={openSheet === 'city'}
        selectedCityId={city?.id}
        onSelect={selectCity}
        onClose={closeSheet}
      />
      <MethodSheet isOpen={openSheet === 'method'} onClose={closeSheet} />
    </>
  );
};
