import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Verse } from '@/lib/content/types';
import { findItemIndex, findVerseAtFraction, getVerseFraction } from '@/lib/quran/itemPositions';
import type { ReaderItem } from '@/lib/quran/readerItems';

/** The current verse is the one this far below the top of the list. */
const READING_OFFSET = 72;
const END_TOLERANCE = 8;
const MAX_SCROLL_COUNT = 5;
/** The events of a programmatic scroll arrive within this time, and must not change the verse. */
const SCROLL_EVENT_DELAY_MS = 250;
/** A verse's position in flowing text is an estimate. This keeps its first line on screen. */
const FRACTION_MARGIN = 0.04;

type ListProps = Pick<FlashListProps<ReaderItem>, 'style' | 'onLoad' | 'onScroll'> & {
  ref: RefObject<FlashListRef<ReaderItem> | null>;
};

/** FlashList props that open the list at `initialVerse` and report the verse being read. */
export const useVerseScroll = (
  items: ReaderItem[],
  initialVerse: Verse,
  onVerseChange: (verse: Verse) => void,
): ListProps => {
  const listRef = useRef<FlashListRef<ReaderItem>>(null);
  const isTrackingRef = useRef(false);
  const initialIndex = findItemIndex(items, initialVerse);
  const [isPositioned, setIsPositioned] = useState(initialIndex === 0);

  /** Resolves to whether to scroll again: the list moved, so newly measured items may have shifted. */
  const scrollToInitialVerse = async (isFirstScroll: boolean): Promise<boolean> => {
    const list = listRef.current;
    const item = items[initialIndex];
    if (!list || !item) return false;
    const startOffset = list.getAbsoluteLastScrollOffset();
    const height = list.getLayout(initialIndex)?.height ?? 0;
    const fraction = getVerseFraction(item, initialVerse) - FRACTION_MARGIN;
    const viewOffset = Math.max(0, height * fraction - READING_OFFSET);
    await list.scrollToIndex({ index: initialIndex, viewOffset, animated: false });

    // `scrollToIndex` never scrolls into the footer, which leaves the last verses under the tab bar.
    const offset = (list.getLayout(initialIndex)?.y ?? 0) + viewOffset;
    if (offset > list.getChildContainerDimensions().height - list.getWindowSize().height) {
      list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false });
      return false;
    }
    return isFirstScroll || Math.abs(list.getAbsoluteLastScrollOffset() - startOffset) > 1;
  };

  // `initialScrollIndex` misses when items differ this much in height. The first scroll works from
  // estimated heights while the list is hidden, and each later one from those measured since.
  const positionList = async (): Promise<void> => {
    let shouldScroll = initialIndex > 0;
    for (let scrollCount = 0; shouldScroll && scrollCount < MAX_SCROLL_COUNT; scrollCount++) {
      shouldScroll = await scrollToInitialVerse(scrollCount === 0);
      setIsPositioned(true);
    }
    setTimeout(() => (isTrackingRef.current = true), SCROLL_EVENT_DELAY_MS);
  };

  const findVerseAtOffset = (list: FlashListRef<ReaderItem>, offset: number): Verse | undefined => {
    const { startIndex, endIndex } = list.computeVisibleIndices();
    for (let index = startIndex; index <= endIndex; index++) {
      const item = items[index];
      const layout = list.getLayout(index);
      if (item && layout && offset < layout.y + layout.height) {
        return findVerseAtFraction(item, (offset - layout.y) / layout.height);
      }
    }
    return undefined;
  };

  const reportVerse = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const list = listRef.current;
    const lastItem = items[items.length - 1];
    if (!list || !lastItem || !isTrackingRef.current) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE;
    const verse = isAtEnd
      ? findVerseAtFraction(lastItem, 1)
      : findVerseAtOffset(list, contentOffset.y - list.getFirstItemOffset() + READING_OFFSET);
    if (verse) onVerseChange(verse);
  };

  return {
    ref: listRef,
    style: { opacity: isPositioned ? 1 : 0 },
    onLoad: () => void positionList(),
    onScroll: reportVerse,
  };
};
