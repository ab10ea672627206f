import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The action that leads out of the state. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, message, children }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors.highlight }]}>
        <Icon name={icon} size={32} color="accentText" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="subhead" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  circle: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: spacing.md, minWidth: 180, maxWidth: '100%', gap: spacing.sm },
});
