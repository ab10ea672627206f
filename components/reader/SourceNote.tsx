import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { PackSource } from '@/lib/content/types';

interface Props {
  source: PackSource;
}

/** Says how a text was prepared and whether it was reviewed. */
export const SourceNote = ({ source }: Props): ReactElement => (
  <View style={styles.note}>
    <Icon name="information-circle-outline" size={17} color="textSecondary" />
    <Text variant="footnote" color="textSecondary" style={styles.text}>
      {source.preparation[useLanguage()]}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
