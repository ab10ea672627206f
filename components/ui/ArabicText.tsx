import { use, type ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  ARABIC_FONT_SIZE,
  ARABIC_LINE_HEIGHT_RATIO,
  fonts,
  type ColorName,
} from '@/constants/theme';
import { FontScaleContext } from '@/contexts/FontScaleContext';

const MAX_FONT_SCALE = 1.4;

/**
 * How far the font's marks reach above the first line and below the last, in em. A native text view
 * clips at its bounds, so padding extends them, and a negative margin keeps the layout unchanged.
 */
const OVERFLOW_TOP_EM = 0.25;
const OVERFLOW_BOTTOM_EM = 0.37;

interface Props extends TextProps {
  maxFontSizeMultiplier?: number;
  size?: number;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const ArabicText = ({
  size = ARABIC_FONT_SIZE,
  align = 'right',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: Props): ReactElement => {
  const scaledSize = size * Math.min(use(FontScaleContext), maxFontSizeMultiplier);
  const paddingTop = Math.ceil(scaledSize * OVERFLOW_TOP_EM);
  const paddingBottom = Math.ceil(scaledSize * OVERFLOW_BOTTOM_EM);

  return (
    <Text
      align={align}
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        { fontSize: size, lineHeight: size * ARABIC_LINE_HEIGHT_RATIO },
        { paddingTop, paddingBottom, marginTop: -paddingTop, marginBottom: -paddingBottom },
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: { fontFamily: fonts.arabic, writingDirection: 'rtl' },
});
