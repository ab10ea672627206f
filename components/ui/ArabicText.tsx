import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  ARABIC_FONT_SIZE,
  ARABIC_LINE_HEIGHT_RATIO,
  fonts,
  type ColorName,
} from '@/constants/theme';

interface Props extends TextProps {
  size?: number;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const ArabicText = ({
  size = ARABIC_FONT_SIZE,
  align = 'right',
  style,
  ...textProps
}: Props): ReactElement => (
  <Text
    align={align}
    accessibilityLanguage="ar"
    maxFontSizeMultiplier={1.4}
    style={[styles.text, { fontSize: size, lineHeight: size * ARABIC_LINE_HEIGHT_RATIO }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: { fontFamily: fonts.arabic, writingDirection: 'rtl' },
});
