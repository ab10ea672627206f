import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PeriodNavigator } from '@/components/prayer/PeriodNavigator';
import { TimeRow, type TimeState } from '@/components/prayer/TimeRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useHijriDate } from '@/hooks/prayer/useHijriDate';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import type { ReminderControls } from '@/hooks/prayer/useReminders';
import { useFormatters } from '@/hooks/useLanguage';
import { toDeviceDate } from '@/lib/prayer/epochDay';
import { calculatePrayerTimes } from '@/lib/prayer/prayerTimes';
import { TIME_NAMES } from '@/lib/prayer/types';
import { formatClockTime } from '@/lib/prayer/zoneTime';
import { replaceReminder } from '@/lib/reminders/prayerReminders';

interface Props {
  status: CityPrayerStatus;
  controls: ReminderControls;
}

export const DayTimetable = ({
  status: { city, method, today, next },
  controls: { reminders, saveReminders },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [dayOffset, setDayOffset] = useState(0);
  const day = today + dayOffset;
  const hijriDate = useHijriDate(day);
  const times = calculatePrayerTimes(city, method, day);

  const getTimeState = (instant: number): TimeState => {
    if (instant === next.instant) return 'next';
    return instant < next.instant ? 'past' : 'upcoming';
  };

  return (
    <>
      <PeriodNavigator
        title={formatDate(toDeviceDate(day), 'weekdayDayMonth')}
        subtitle={`${hijriDate} · ${t(`prayer.method.${method}.name`)}`}
        previousLabel={t('prayer.previousDay')}
        nextLabel={t('prayer.nextDay')}
        onStep={(step) => setDayOffset((offset) => offset + step)}
      />
      <Card style={styles.card}>
        {TIME_NAMES.map((name) => (
          <TimeRow
            key={name}
            name={name}
            time={formatClockTime(city.timeZone, times[name])}
            state={getTimeState(times[name])}
            reminder={reminders.find(({ prayer }) => prayer === name)}
            onChangeReminder={(changed) => void saveReminders(replaceReminder(reminders, changed))}
          />
        ))}
      </Card>
      {dayOffset !== 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="today-outline"
          label={t('prayer.backToToday')}
          onPress={() => setDayOffset(0)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: 6 },
});
