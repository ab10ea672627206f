import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Verse } from '@/lib/content/types';
import { findItemIndex, findVerseAtFraction, getVerseFraction } from '@/lib/quran/itemPositions';
import type { ReaderItem } from '@/lib/quran/readerItems';

/** The current verse is the one this far below the top of the list. */
const READING_OFFSET = 72;
const END_TOLERANCE = 8;
/** For 100 ms after it loads, FlashList undoes any scroll by applying `initialScrollIndex` again. */
const INITIAL_SCROLL_DURATION_MS = 120;

type ListProps = Pick<
  FlashListProps<ReaderItem>,
  'initialScrollIndex' | 'style' | 'onLoad' | 'onScroll'
> & {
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
  const initialItem = items[initialIndex];
  const initialFraction = initialItem ? getVerseFraction(initialItem, initialVerse) : 0;
  const [isLoaded, setIsLoaded] = useState(false);
  const [isPositioned, setIsPositioned] = useState(initialFraction === 0);

  // `initialScrollIndex` reaches the top of an item, by estimated heights. This goes on to the
  // verse inside the item, by measured ones.
  useEffect(() => {
    if (!isLoaded || isTrackingRef.current) return;
    const timer = setTimeout(async () => {
      const list = listRef.current;
      const height = list?.getLayout(initialIndex)?.height ?? 0;
      const viewOffset = Math.max(0, height * initialFraction - READING_OFFSET);
      setIsPositioned(true);
      if (initialIndex > 0)
        await list?.scrollToIndex({ index: initialIndex, viewOffset, animated: false });
      isTrackingRef.current = true;
    }, INITIAL_SCROLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, initialIndex, initialFraction]);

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
    initialScrollIndex: initialIndex > 0 ? initialIndex : undefined,
    style: { opacity: isPositioned ? 1 : 0 },
    onLoad: () => setIsLoaded(true),
    onScroll: reportVerse,
  };
};
