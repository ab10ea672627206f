import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { CalendarDay, CalendarHeader } from '@/components/rooms/duaDate/CalendarParts';
import { PickerFrame } from '@/components/rooms/PickerFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { parseDateKey, type DateKey } from '@/lib/dates/dateKey';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface Props {
  value: DateKey | null;
  onChange(value: DateKey | null): void;
}

/** The calendar unfolds under the field, so the field also works inside a sheet. */
export const DuaDateField = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('room.duaDate.label');
  const valueText = value
    ? formatDate(parseDateKey(value), 'weekdayDayMonth')
    : t('room.duaDate.none');

  const toggleCalendar = (): void => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };

  const selectDate = (date: DateKey | null): void => {
    setIsExpanded(false);
    onChange(date);
  };

  return (
    <PickerFrame label={label} isActive={isExpanded}>
      <View style={styles.line}>
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isExpanded}
          onPress={toggleCalendar}
          style={[styles.line, styles.toggle]}
        >
          <Icon name="calendar-outline" size={20} color="accentText" />
          <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
            {valueText}
          </Text>
        </Pressable>
        {value && (
          <IconButton
            isPlain
            icon="close-circle"
            color="textSecondary"
            label={t('room.duaDate.clear')}
            onPress={() => selectDate(null)}
          />
        )}
      </View>
      {isExpanded && (
        <Calendar
          hideExtraDays
          firstDay={MONDAY}
          initialDate={value && value > today ? value : today}
          markedDates={value ? { [value]: { selected: true } } : undefined}
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
          onDayPress={(day) => selectDate(day.dateString)}
        />
      )}
    </PickerFrame>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  toggle: { flex: 1, minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.lg },
  value: { flex: 1, paddingVertical: spacing.sm },
  calendar: { paddingBottom: spacing.sm },
});
