import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface Props {
  text: string;
}

export const Footnote = ({ text }: Props): ReactElement => (
  <View style={styles.note}>
    <Icon name="information-circle-outline" size={17} color="textSecondary" />
    <Text variant="footnote" color="textSecondary" style={styles.text}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
