import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Verse } from '@/lib/content/types';
import { findItemIndex, findVerseAtFraction, getVerseFraction } from '@/lib/quran/itemPositions';
import type { ReaderItem } from '@/lib/quran/readerItems';

/** The current verse is the one this far below the top of the list. */
const READING_OFFSET = 72;
const END_TOLERANCE = 8;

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

  const scrollToInitialVerse = async (): Promise<void> => {
    const list = listRef.current;
    const item = items[initialIndex];
    if (!list || !item) return;
    const height = list.getLayout(initialIndex)?.height ?? 0;
    const viewOffset = Math.max(0, height * getVerseFraction(item, initialVerse) - READING_OFFSET);
    await list.scrollToIndex({ index: initialIndex, viewOffset, animated: false });
  };

  // `initialScrollIndex` misses when items differ this much in height. The first scroll works from
  // estimated heights while the list is hidden, and the second from those that it has measured.
  const positionList = async (): Promise<void> => {
    if (initialIndex > 0) {
      await scrollToInitialVerse();
      setIsPositioned(true);
      await scrollToInitialVerse();
    }
    isTrackingRef.current = true;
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
