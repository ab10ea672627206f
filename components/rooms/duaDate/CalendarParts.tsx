import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { parseDateKey, toDateKey } from '@/lib/dates/dateKey';

interface HeaderProps {
  month: { getFullYear(): number; getMonth(): number };
  addMonth(monthCount: number): void;
}

/** Replaces the library's header, whose names and labels follow a global locale of its own. */
export const CalendarHeader = ({ month, addMonth }: HeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const firstDay = new Date(month.getFullYear(), month.getMonth(), 1);
  const weekdays = Array.from({ length: 7 }, (_, dayIndex) =>
    formatDate(addDays(startOfISOWeek(firstDay), dayIndex), 'shortWeekday'),
  );
  const monthName = formatDate(firstDay, 'monthYear');
  useAnnouncement(monthName);

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('room.duaDate.previousMonth')}
          disabled={toDateKey(firstDay) <= today}
          onPress={() => addMonth(-1)}
        />
        <Text variant="bodyStrong" align="center" style={styles.column}>
          {monthName}
        </Text>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('room.duaDate.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
};

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
}

export const CalendarDay = ({ date, state, marking, onPress }: DayProps): ReactElement | null => {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (!date) return null;
  const isPast = date.dateString < today;
  const isSelected = marking?.selected === true;
  const todayColor = state === 'today' ? colors.highlight : undefined;

  return (
    <Pressable
      role="button"
      aria-label={formatDate(parseDateKey(date.dateString), 'weekdayDayMonth')}
      accessibilityState={{ selected: isSelected }}
      disabled={isPast}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isPast && styles.past,
        { backgroundColor: isSelected ? colors.primary : todayColor },
      ]}
    >
      <Text color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  day: {
    alignSelf: 'stretch',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  past: { opacity: 0.35 },
});
