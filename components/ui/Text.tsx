import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Text that is large already grows less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  largeTitle: 1.3,
  title: 1.5,
};

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};
