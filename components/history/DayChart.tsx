import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/hooks/useLanguage';
import { parseDateKey } from '@/lib/dates/dateKey';
import type { DayCount } from '@/lib/history/summaries';

const BAR_HEIGHT = { min: 4, max: 104 };
const MAX_LABELLED_DAY_COUNT = 7;

const ChartLabel = ({ children }: { children: string }): ReactElement => (
  <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
    {children}
  </Text>
);

interface Props {
  /** Oldest first. */
  days: DayCount[];
}

/** A week labels each bar. A longer period labels its scale and its first and last dates. */
export const DayChart = ({ days }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const maxCount = Math.max(...days.map((day) => day.count));
  const hasBarLabels = days.length <= MAX_LABELLED_DAY_COUNT;
  const formatDay = ({ date }: DayCount): string => formatDate(parseDateKey(date), 'dayMonth');

  const getBarStyle = (count: number): { height: number; backgroundColor: string } => ({
    height: Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * count) / Math.max(maxCount, 1)),
    backgroundColor: count > 0 ? colors.accent : colors.track,
  });

  return (
    <View style={styles.chart}>
      {!hasBarLabels && (
        <View aria-hidden style={[styles.scale, { borderColor: colors.separator }]}>
          <ChartLabel>{formatNumber(maxCount)}</ChartLabel>
        </View>
      )}
      <View style={styles.bars}>
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={t('history.dayTotal', { date: formatDay(day), value: day.count })}
            style={styles.column}
          >
            {hasBarLabels && day.count > 0 && <ChartLabel>{formatNumber(day.count)}</ChartLabel>}
            <View style={[styles.bar, getBarStyle(day.count)]} />
            {hasBarLabels && (
              <ChartLabel>{formatDate(parseDateKey(day.date), 'shortWeekday')}</ChartLabel>
            )}
          </View>
        ))}
      </View>
      {!hasBarLabels && (
        <View aria-hidden style={styles.axis}>
          {[...days.slice(0, 1), ...days.slice(-1)].map((day) => (
            <ChartLabel key={day.date}>{formatDay(day)}</ChartLabel>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  scale: { borderBottomWidth: 1, marginBottom: -spacing.xs },
  bars: { minHeight: BAR_HEIGHT.max, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '62%', borderRadius: spacing.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
