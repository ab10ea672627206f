import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStarPath } from '@/components/brand/starPath';
import { Text } from '@/components/ui/Text';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const SIZE = 40;
const STAR_PATH = createStarPath(SIZE / 2, SIZE / 2, SIZE / 2 - 1);

interface Props {
  number: number;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
}

export const NumberStar = ({ number, accessibilityLabel, isHighlighted }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.star}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={STAR_PATH}
          stroke={colors.accent}
          fill={isHighlighted ? colors.highlightBorder : 'none'}
        />
      </Svg>
      <Text
        role={accessibilityLabel ? 'heading' : undefined}
        aria-label={accessibilityLabel}
        variant="caption"
        maxFontSizeMultiplier={1.1}
        style={styles.number}
      >
        {number}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  star: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: fonts.semibold },
});
