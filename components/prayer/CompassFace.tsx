import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { createStarPath } from '@/components/brand/starPath';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);
const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const STAR_PATH = createStarPath(0, 0, 76);
const NEEDLE_PATH = 'M0 -104L10 0L0 22L-10 0Z';

interface Props {
  bearing: number;
  isAligned: boolean;
}

/** The compass card with north at the top, and the needle and the Kaaba at `bearing`. */
export const CompassFace = memo(function CompassFace({ bearing, isAligned }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const needleColor = isAligned ? colors.success : colors.accent;

  return (
    <Svg width="100%" height="100%" viewBox="-160 -160 320 320">
      <Circle
        r={157}
        fill={colors.surface}
        stroke={isAligned ? colors.success : colors.separator}
        strokeWidth={isAligned ? 4 : 1}
      />
      {TICK_ANGLES.map((angle) => (
        <Line
          key={angle}
          y1={-149}
          y2={angle % 30 === 0 ? -136 : -143}
          stroke={colors.textSecondary}
          strokeOpacity={angle % 30 === 0 ? 1 : 0.5}
          transform={`rotate(${angle})`}
        />
      ))}
      {CARDINAL_POINTS.map((point, index) => (
        <SvgText
          key={point}
          y={-110}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={17}
          fill={point === 'north' ? colors.text : colors.textSecondary}
          transform={`rotate(${index * 90})`}
        >
          {t(`prayer.qibla.points.${point}`)}
        </SvgText>
      ))}
      <G transform={`rotate(${bearing})`}>
        <Path d={STAR_PATH} fill="none" stroke={colors.accent} strokeOpacity={0.3} />
        <Path d={NEEDLE_PATH} fill={needleColor} />
        <Circle r={4} fill={colors.surface} />
        <Circle cy={-134} r={22} fill={colors.accent} />
        <Rect x={-10} y={-144} width={20} height={20} rx={2} fill={colors.onAccent} />
        <Rect x={-10} y={-139} width={20} height={2.5} fill={colors.accent} />
      </G>
    </Svg>
  );
});
