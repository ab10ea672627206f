import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import type { TimeZoneOffsets } from '@/lib/content/types';
import { formatClockTime } from '@/lib/prayer/zoneTime';
import {
  MAX_MINUTES_BEFORE,
  MINUTES_BEFORE_STEP,
  type Reminder,
} from '@/lib/reminders/prayerReminders';

interface Props {
  reminder: Reminder;
  /** Today's time of the reminder's prayer, in epoch milliseconds. */
  prayerInstant: number;
  timeZone: TimeZoneOffsets;
  onChange(reminder: Reminder): void;
}

export const ReminderEditor = ({
  reminder,
  prayerInstant,
  timeZone,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { enabled, minutesBefore } = reminder;
  const name = t(`prayer.names.${reminder.prayer}`);
  const time = formatClockTime(timeZone, prayerInstant - minutesBefore * millisecondsInMinute);

  return (
    <View>
      <SwitchRow
        title={name}
        subtitle={enabled ? t('prayer.reminders.ringsAt', { time }) : undefined}
        isOn={enabled}
        onChange={(isOn) => onChange({ ...reminder, enabled: isOn })}
      />
      {enabled && (
        <View style={styles.stepper}>
          <Stepper
            label={t('prayer.reminders.minutesLabel', { name })}
            value={minutesBefore}
            valueText={
              minutesBefore === 0
                ? t('prayer.reminders.onTime')
                : t('prayer.reminders.minutesBefore', { minutes: minutesBefore })
            }
            min={0}
            max={MAX_MINUTES_BEFORE}
            step={MINUTES_BEFORE_STEP}
            onChange={(value) => onChange({ ...reminder, minutesBefore: value })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
