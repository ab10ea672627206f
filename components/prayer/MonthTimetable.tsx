import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { MonthTable } from '@/components/prayer/MonthTable';
import { PeriodNavigator } from '@/components/prayer/PeriodNavigator';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import { getCityName } from '@/lib/cities/prayerCity';
import { listMonthDays, toDeviceDate } from '@/lib/prayer/epochDay';

interface Props {
  status: CityPrayerStatus;
}

export const MonthTimetable = ({ status }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const cityName = getCityName(status.city, useLanguage());
  const [monthOffset, setMonthOffset] = useState(0);
  const days = listMonthDays(status.today, monthOffset);

  return (
    <Screen
      title={t('prayer.month.title')}
      subtitle={cityName}
      pinned={
        <PeriodNavigator
          title={formatDate(toDeviceDate(Math.min(...days)), 'monthYear')}
          subtitle={t(`prayer.method.${status.method}.name`)}
          previousLabel={t('prayer.month.previous')}
          nextLabel={t('prayer.month.next')}
          onStep={(step) => setMonthOffset((offset) => offset + step)}
        />
      }
    >
      <MonthTable key={monthOffset} status={status} days={days} />
    </Screen>
  );
};
