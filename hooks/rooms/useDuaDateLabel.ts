import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useLanguage';
import type { Room } from '@/lib/api/types';
import { parseDateKey } from '@/lib/dates/dateKey';

/** "Dua on Thu 21 Jan", or null for a room without a dua date. */
export const useDuaDateLabel = ({ duaDate }: Room): string | null => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (duaDate === null) return null;
  return t('room.duaDate.on', { date: formatDate(parseDateKey(duaDate), 'shortWeekdayDayMonth') });
};
