import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null leaves nothing. */
  trailing?: ReactNode;
  isStrong?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

export const Row = ({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isStrong = false,
  isDestructive = false,
  onPress,
  ...pressableProps
}: Props): ReactElement => {
  const { colors } = useTheme();
  const dangerColor = isDestructive ? 'danger' : undefined;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;

  const content = (
    <>
      {leading ?? (icon && <IconBadge name={icon} color={dangerColor} />)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant={isStrong ? 'bodyStrong' : 'body'} color={dangerColor} style={styles.text}>
            {title}
          </Text>
          {value ? (
            <Text color="textSecondary" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.overlay },
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
