import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** Two tiles share a row only where both get this width at the normal text size. */
const MIN_WIDTH = 156;

interface Props {
  icon: IconName;
  title: string;
  value: string;
  onPress(): void;
}

export const ShortcutTile = ({ icon, title, value, onPress }: Props): ReactElement => {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={`${title}, ${value}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Icon name={icon} size={24} color="accentText" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {value}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
