import { useTranslation } from 'react-i18next';

import type { EpochDay } from '@/lib/prayer/epochDay';
import { toHijriDate } from '@/lib/prayer/hijriDate';

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

/** "7 Şaban 1448". */
export const useHijriDate = (epochDay: EpochDay): string => {
  const { t } = useTranslation();
  const { year, month, day } = toHijriDate(epochDay);
  return `${day} ${t(`prayer.hijriMonths.${month as MonthNumber}`)} ${year}`;
};
