import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  children: ReactNode;
  /** Gold-tinted, for what belongs to the user. */
  isHighlighted?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({
  children,
  isHighlighted = false,
  onPress,
  accessibilityLabel,
  style,
}: Props): ReactElement => {
  const { colors, elevation } = useTheme();
  const cardStyle = [
    styles.card,
    elevation,
    isHighlighted
      ? { backgroundColor: colors.highlight, borderColor: colors.highlightBorder }
      : { backgroundColor: colors.surface },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg },
});
