import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  subtitle: string;
  previousLabel: string;
  nextLabel: string;
  onStep(step: 1 | -1): void;
}

/** Steps through days or months. */
export const PeriodNavigator = ({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
}: Props): ReactElement => (
  <View style={styles.navigator}>
    <IconButton isPlain icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
    <View aria-live="polite" style={styles.titles}>
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      <Text variant="footnote" align="center">
        {subtitle}
      </Text>
    </View>
    <IconButton isPlain icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
  </View>
);

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  titles: { flex: 1 },
});
