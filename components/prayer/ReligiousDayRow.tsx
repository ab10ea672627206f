import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useLanguage';
import { toDeviceDate, type EpochDay } from '@/lib/prayer/epochDay';
import type { ReligiousDay } from '@/lib/prayer/religiousDays';

interface Props extends Pick<ComponentProps<typeof Row>, 'icon' | 'onPress'> {
  religiousDay: ReligiousDay;
  today: EpochDay;
}

export const ReligiousDayRow = ({
  religiousDay: { name, firstDay },
  today,
  ...rowProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // A bayram that has begun is shown with today's date.
  const day = Math.max(firstDay, today);

  const describeDistance = (): string => {
    if (day === today) return t('prayer.religiousDays.today');
    if (day === today + 1) return t('prayer.religiousDays.tomorrow');
    return t('prayer.religiousDays.inDays', { days: day - today });
  };

  return (
    <Row
      title={t(`prayer.religiousDays.names.${name}`)}
      subtitle={`${formatDate(toDeviceDate(day), 'weekdayDayMonth')} · ${describeDistance()}`}
      {...rowProps}
    />
  );
};
