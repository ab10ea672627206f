import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { TimeName } from '@/lib/prayer/types';
import type { Reminder } from '@/lib/reminders/prayerReminders';

export type TimeState = 'past' | 'next' | 'upcoming';

const COLORS: Record<TimeState, ColorName> = {
  past: 'textSecondary',
  next: 'accentText',
  upcoming: 'text',
};

const ICONS: Record<TimeName, IconName> = {
  fajr: 'cloudy-night-outline',
  sunrise: 'partly-sunny-outline',
  dhuhr: 'sunny-outline',
  asr: 'sunny-outline',
  maghrib: 'partly-sunny-outline',
  isha: 'moon-outline',
};

interface Props {
  name: TimeName;
  time: string;
  state: TimeState;
  /** Absent for sunrise. */
  reminder?: Reminder;
  onChangeReminder(reminder: Reminder): void;
}

export const TimeRow = ({ name, time, state, reminder, onChangeReminder }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = COLORS[state];
  const isNext = state === 'next';
  const title = t(`prayer.names.${name}`);

  return (
    <View style={[styles.row, isNext && { backgroundColor: colors.highlight }]}>
      <Icon name={ICONS[name]} color={color} />
      <View
        accessible
        role="group"
        aria-label={isNext ? t('prayer.nextTime', { name: title, time }) : `${title}, ${time}`}
        style={styles.texts}
      >
        <Text variant={isNext ? 'bodyStrong' : 'body'} color={color}>
          {title}
        </Text>
        <Text variant={state === 'past' ? 'body' : 'bodyStrong'} color={color} style={styles.time}>
          {time}
        </Text>
      </View>
      {reminder ? (
        <PressableScale
          role="switch"
          aria-checked={reminder.enabled}
          aria-label={t('prayer.reminders.toggle', { name: title })}
          onPress={() => onChangeReminder({ ...reminder, enabled: !reminder.enabled })}
          style={styles.bell}
        >
          <Icon
            name={reminder.enabled ? 'notifications' : 'notifications-off-outline'}
            size={20}
            color={reminder.enabled ? color : 'textSecondary'}
          />
        </PressableScale>
      ) : (
        <View style={styles.bell} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.md,
  },
  time: { fontVariant: ['tabular-nums'] },
  bell: { width: 48, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
