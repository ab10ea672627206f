import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/ui/Overline';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing, TOUCH_TARGET } from '@/constants/theme';

interface Props {
  title: string;
  action?: { label: string; onPress(): void };
}

export const SectionHeader = ({ title, action }: Props): ReactElement => (
  <View style={styles.header}>
    <Overline role="heading" style={styles.title}>
      {title}
    </Overline>
    {action && (
      <PressableScale onPress={() => action.onPress()} style={styles.action}>
        <Text variant="subheadStrong" color="tint">
          {action.label}
        </Text>
      </PressableScale>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginVertical: -spacing.md },
});
