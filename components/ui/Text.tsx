import { use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { FontScaleContext } from '@/contexts/FontScaleContext';
import { useTheme } from '@/contexts/ThemeContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const DEFAULT_MAX_FONT_SCALE = 2;

/** Text that is large already grows less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  largeTitle: 1.3,
  title: 1.5,
};

/**
 * Applies the system's text size itself. Android scales the font and the line height by different
 * factors and caps only the font, which makes lines of Arabic collide.
 */
export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: Props): ReactElement => {
  const { colors } = useTheme();
  const scale = Math.min(use(FontScaleContext), maxFontSizeMultiplier ?? DEFAULT_MAX_FONT_SCALE);
  const { fontSize, lineHeight } = { ...typography[variant], ...StyleSheet.flatten(style) };

  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      ]}
    />
  );
};
