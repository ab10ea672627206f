import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { useScreenPadding } from '@/components/navigation/Screen';
import { MonthHeadings } from '@/components/prayer/MonthHeadings';
import { MonthRow } from '@/components/prayer/MonthRow';
import { spacing } from '@/constants/theme';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import type { EpochDay } from '@/lib/prayer/epochDay';
import { listUpcomingReligiousDays } from '@/lib/prayer/religiousDays';

/** At the normal text size. With larger text the table scrolls sideways. */
const MIN_TABLE_WIDTH = 320;
const MIN_WIDTH_FOR_LARGER_TIMES = 375;

interface Props {
  status: CityPrayerStatus;
  days: EpochDay[];
}

export const MonthTable = ({ status, days }: Props): ReactElement => {
  const { width, fontScale } = useWindowDimensions();
  const { paddingBottom } = useScreenPadding();
  const scrollRef = useRef<ScrollView>(null);
  const religiousDays = listUpcomingReligiousDays(Math.min(...days));

  const scrollToRow = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - 2 * layout.height), animated: false });

  return (
    <ScrollView horizontal bounces={false}>
      <View style={[styles.table, { width: Math.max(width, MIN_TABLE_WIDTH * fontScale) }]}>
        <MonthHeadings />
        <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={{ paddingBottom }}>
          {days.map((day) => (
            <MonthRow
              key={day}
              status={status}
              day={day}
              timeVariant={width >= MIN_WIDTH_FOR_LARGER_TIMES * fontScale ? 'subhead' : 'footnote'}
              religiousDays={religiousDays.filter(
                ({ firstDay, lastDay }) => firstDay <= day && day <= lastDay,
              )}
              onLayout={day === status.today ? scrollToRow : undefined}
            />
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.sm },
});
