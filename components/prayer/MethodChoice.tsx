import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PrayerCity } from '@/lib/cities/prayerCity';
import { calculatePrayerTimes } from '@/lib/prayer/prayerTimes';
import { PRAYER_METHODS, type PrayerMethod } from '@/lib/prayer/types';
import { formatClockTime, getZoneDay } from '@/lib/prayer/zoneTime';

interface Props {
  city: PrayerCity;
  method: PrayerMethod;
  onChange(method: PrayerMethod): void;
}

/** Both methods with today's maghrib, the difference that matters most to someone fasting. */
export const MethodChoice = ({ city, method, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [mountedAt] = useState(Date.now);
  const today = getZoneDay(city.timeZone, mountedAt);

  const describeMaghrib = (option: PrayerMethod): string => {
    const time = formatClockTime(city.timeZone, calculatePrayerTimes(city, option, today).maghrib);
    return t('prayer.method.maghribAt', { time });
  };

  return (
    <View role="radiogroup" aria-label={t('prayer.method.title')}>
      <RowGroup>
        {PRAYER_METHODS.map((option) => (
          <ChoiceRow
            key={option}
            isStrong
            title={t(`prayer.method.${option}.name`)}
            value={describeMaghrib(option)}
            subtitle={t(`prayer.method.${option}.description`)}
            isSelected={option === method}
            onPress={() => onChange(option)}
          />
        ))}
      </RowGroup>
    </View>
  );
};
