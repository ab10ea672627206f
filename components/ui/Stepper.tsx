import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface Props {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export const Stepper = ({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="subheadStrong"
        align="center"
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 48 },
});
