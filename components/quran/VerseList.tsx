import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { useScreenPadding } from '@/components/navigation/Screen';
import { Commentary } from '@/components/quran/Commentary';
import { PageMarker } from '@/components/quran/PageMarker';
import { PageText } from '@/components/quran/PageText';
import { SurahHeading } from '@/components/quran/SurahHeading';
import { VerseBlock } from '@/components/quran/VerseBlock';
import type { QuranTexts } from '@/hooks/quran/useQuranTexts';
import { useVerseScroll } from '@/hooks/quran/useVerseScroll';
import type { Verse } from '@/lib/content/types';
import {
  createPageItems,
  createVerseItems,
  getItemKey,
  type ReaderItem,
} from '@/lib/quran/readerItems';
import { getSurah } from '@/lib/quran/verses';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';

interface Props {
  texts: QuranTexts;
  verses: Verse[];
  /** The list opens here. Later values are ignored. */
  defaultVerse: Verse;
  onVerseChange(verse: Verse): void;
  footer: ReactElement;
}

const getItemType = (item: ReaderItem): string => item.type;

export const VerseList = ({
  texts,
  verses,
  defaultVerse,
  onVerseChange,
  footer,
}: Props): ReactElement => {
  const { index, quran, translation, commentary } = texts;
  const isPageLayout = useReaderPreferencesStore(({ quranLayout }) => quranLayout === 'pages');
  const [initialVerse] = useState(defaultVerse);
  const highlightedVerse = initialVerse === verses[0] ? undefined : initialVerse;
  const items = useMemo(
    () =>
      isPageLayout
        ? createPageItems(verses)
        : createVerseItems(verses, translation.items, commentary.items),
    [isPageLayout, verses, translation, commentary],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ReaderItem>): ReactElement => {
      switch (item.type) {
        case 'pageMarker':
          return <PageMarker index={index} verse={item.verse} hasBookmark={isPageLayout} />;
        case 'surahHeading':
          return (
            <SurahHeading
              surah={getSurah(index, item.verse.surah)}
              basmala={quran.items[0]?.text}
            />
          );
        case 'pageText':
          return <PageText verses={item.verses} highlightedVerse={highlightedVerse} />;
        case 'verse':
          return (
            <VerseBlock index={index} item={item} isHighlighted={item.verse === highlightedVerse}>
              {item.commentary && <Commentary note={item.commentary} source={commentary.source} />}
            </VerseBlock>
          );
      }
    },
    [index, quran, commentary, isPageLayout, highlightedVerse],
  );

  return (
    <FlashList
      {...useVerseScroll(items, initialVerse, onVerseChange)}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={{ ...useScreenPadding(), paddingTop: 0 }}
      ListFooterComponent={footer}
    />
  );
};
