import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayChart } from '@/components/history/DayChart';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { listDayCounts } from '@/lib/history/summaries';
import { useHistoryStore } from '@/stores/historyStore';

const DAY_COUNTS = { week: 7, month: 30 };
const PERIODS = ['week', 'month'] as const;

type Period = (typeof PERIODS)[number];

export const RecentCounts = (): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const countsByDay = useHistoryStore((history) => history.countsByDay);
  const [period, setPeriod] = useState<Period>('week');
  const days = listDayCounts(countsByDay, useToday(), DAY_COUNTS[period]);
  const options = PERIODS.map((value) => ({
    value,
    label: t('history.lastDays', { dayCount: DAY_COUNTS[value] }),
  }));

  return (
    <>
      <SegmentedControl<Period> options={options} value={period} onChange={setPeriod} />
      <Card style={styles.card}>
        <View accessible>
          <Text variant="largeTitle">
            {formatNumber(days.reduce((total, day) => total + day.count, 0))}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {t('history.periodTotal', { dayCount: days.length })}
          </Text>
        </View>
        <DayChart days={days} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
