import { useWindowDimensions } from 'react-native';

import { SCREEN_INSET, TOUCH_TARGET } from '@/constants/theme';

export const CELL_SIZE = TOUCH_TARGET;
/** Larger text would not fit the fixed rows. The board and the sheets show it at full size. */
export const MAX_GRID_FONT_SCALE = 1.4;

const NAME_WIDTH = 104;

interface GridMetrics {
  nameWidth: number;
  /** The visible width of the cells. */
  viewportWidth: number;
}

export const useGridMetrics = (): GridMetrics => {
  const { width, fontScale } = useWindowDimensions();
  const nameWidth = NAME_WIDTH * Math.min(fontScale, MAX_GRID_FONT_SCALE);
  return { nameWidth, viewportWidth: width - 2 * SCREEN_INSET - nameWidth };
};
