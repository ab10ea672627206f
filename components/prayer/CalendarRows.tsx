import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReligiousDayRow } from '@/components/prayer/ReligiousDayRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { listUpcomingReligiousDays } from '@/lib/prayer/religiousDays';

interface Props {
  status: CityPrayerStatus;
  onChangeMethod(): void;
}

export const CalendarRows = ({
  status: { today, method },
  onChangeMethod,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const religiousDays = listUpcomingReligiousDays(today);

  return (
    <>
      <RowGroup>
        {religiousDays[0] && (
          <ReligiousDayRow
            icon="moon-outline"
            religiousDay={religiousDays[0]}
            today={today}
            onPress={() => setIsListOpen(true)}
          />
        )}
        <Row
          icon="calendar-outline"
          title={t('prayer.month.title')}
          onPress={() => router.push('/adhan/month')}
        />
        <Row
          icon="options-outline"
          title={t('prayer.method.title')}
          subtitle={t(`prayer.method.${method}.name`)}
          onPress={onChangeMethod}
        />
      </RowGroup>
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('prayer.religiousDays.title')}
      >
        <Text variant="subhead" color="textSecondary">
          {t('prayer.religiousDays.note')}
        </Text>
        <RowGroup>
          {religiousDays.map((religiousDay) => (
            <ReligiousDayRow key={religiousDay.name} religiousDay={religiousDay} today={today} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
