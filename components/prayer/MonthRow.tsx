import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLUMN_WEIGHTS } from '@/components/prayer/MonthHeadings';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { useFormatters } from '@/hooks/useLanguage';
import { toDeviceDate, type EpochDay } from '@/lib/prayer/epochDay';
import { calculatePrayerTimes } from '@/lib/prayer/prayerTimes';
import type { ReligiousDay } from '@/lib/prayer/religiousDays';
import { TIME_NAMES, type TimeName } from '@/lib/prayer/types';
import { formatClockTime } from '@/lib/prayer/zoneTime';

interface Props extends Pick<ViewProps, 'onLayout'> {
  status: CityPrayerStatus;
  day: EpochDay;
  religiousDays: ReligiousDay[];
  timeVariant: 'subhead' | 'footnote';
}

export const MonthRow = ({
  status,
  day,
  religiousDays,
  timeVariant,
  onLayout,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const date = toDeviceDate(day);
  const times = calculatePrayerTimes(status.city, status.method, day);
  const formatTime = (name: TimeName): string => formatClockTime(status.city.timeZone, times[name]);
  const occasion = religiousDays.map(({ name }) => t(`prayer.religiousDays.names.${name}`));
  const isToday = day === status.today;
  const color = isToday ? 'accentText' : 'text';
  const stripeColor = day % 2 === 0 ? colors.surface : colors.background;
  const label = [
    ...(isToday ? [t('prayer.month.today')] : []),
    formatDate(date, 'weekdayDayMonth'),
    ...occasion,
    ...TIME_NAMES.map((name) => `${t(`prayer.names.${name}`)} ${formatTime(name)}`),
  ].join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.row, { backgroundColor: isToday ? colors.highlight : stripeColor }]}
    >
      <View style={styles.cells}>
        <View style={styles.date}>
          <Text variant="subheadStrong" color={color}>
            {date.getDate()}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(date, 'shortWeekday')}
          </Text>
        </View>
        {TIME_NAMES.map((name) => (
          <Text
            key={name}
            variant={isToday ? `${timeVariant}Strong` : timeVariant}
            color={color}
            align="center"
            style={[styles.time, { flex: COLUMN_WEIGHTS[name] }]}
          >
            {formatTime(name)}
          </Text>
        ))}
      </View>
      {occasion.length > 0 && (
        <Text variant="footnoteStrong" color="accentText" align="center">
          {occasion.join(' · ')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderRadius: radii.cell },
  cells: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: COLUMN_WEIGHTS.date, alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
