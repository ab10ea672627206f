import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { subscribeToSeconds } from '@/hooks/prayer/subscribeToSeconds';
import { formatCountdown, getSecondsUntil, splitSeconds } from '@/lib/prayer/countdown';

interface Props {
  /** Epoch milliseconds. */
  target: number;
}

/** Holds its own clock, so that a tick re-renders nothing else. */
export const Countdown = ({ target }: Props): ReactElement => {
  const { t } = useTranslation();
  const totalSeconds = useSyncExternalStore(subscribeToSeconds, () =>
    getSecondsUntil(target, Date.now()),
  );
  const { hours, minutes } = splitSeconds(totalSeconds);

  return (
    <Text
      role="timer"
      aria-label={t('prayer.countdown', { hours, minutes })}
      variant="display"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.countdown}
    >
      {formatCountdown(totalSeconds)}
    </Text>
  );
};

const styles = StyleSheet.create({
  // Two-digit hours need part of the screen's inset at 320 pt.
  countdown: { alignSelf: 'center', minWidth: 300, marginHorizontal: -spacing.md },
});
