import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { TIME_NAMES } from '@/lib/prayer/types';

/** The longer headings get wider columns, so that all six fit 320 pt. */
export const COLUMN_WEIGHTS = {
  date: 0.85,
  fajr: 1,
  sunrise: 1.1,
  dhuhr: 1,
  asr: 1,
  maghrib: 1.2,
  isha: 1,
};

export const MonthHeadings = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      <View style={{ flex: COLUMN_WEIGHTS.date }} />
      {TIME_NAMES.map((name) => (
        <Text
          key={name}
          variant="caption"
          color="textSecondary"
          align="center"
          style={{ flex: COLUMN_WEIGHTS[name] }}
        >
          {t(`prayer.names.${name}`)}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
});
