import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

/** The window moves in steps of this many rows, and keeps at least as many above the viewport. */
const STEP_ROW_COUNT = 5;

export interface RowWindow {
  startIndex: number;
  /** Exclusive; may exceed the row count. */
  endIndex: number;
  /** For the scroll view. */
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** For the rows' container, a direct child of the scroll view. */
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * The rows of `rowHeight` that are near the viewport. A list component cannot do this for the
 * grid, whose rows share one horizontal scroll view inside the page's vertical one.
 */
export const useRowWindow = (rowHeight: number): RowWindow => {
  const { height } = useWindowDimensions();
  const containerTopRef = useRef(0);
  const [topIndex, setTopIndex] = useState(0);

  return {
    startIndex: Math.max(topIndex - STEP_ROW_COUNT, 0),
    endIndex: topIndex + Math.ceil(height / rowHeight) + STEP_ROW_COUNT,
    onScroll: ({ nativeEvent }) => {
      const offset = Math.max(nativeEvent.contentOffset.y - containerTopRef.current, 0);
      setTopIndex(Math.floor(offset / rowHeight / STEP_ROW_COUNT) * STEP_ROW_COUNT);
    },
    onLayout: ({ nativeEvent }) => {
      containerTopRef.current = nativeEvent.layout.y;
    },
  };
};
