import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { GroupedList } from '@/components/quran/GroupedList';
import { VerseBookmarkButton } from '@/components/quran/VerseBookmarkButton';
import { VerseRow } from '@/components/quran/VerseRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import type { QuranIndexPack } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';
import { parseVersePosition } from '@/lib/quran/verses';
import { useReadingStore } from '@/stores/readingStore';

interface Props {
  index: QuranIndexPack;
  onShowSurahs(): void;
}

export const BookmarkList = ({ index, onShowSurahs }: Props): ReactElement => {
  const { t } = useTranslation();
  const refs = useReadingStore((state) => state.quran.bookmarks);
  const positions = refs.flatMap((ref) => parseVersePosition(index, ref) ?? []);

  if (positions.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="bookmark-outline"
          title={t('quran.noBookmarks.title')}
          message={t('quran.noBookmarks.message')}
        >
          <Button label={t('quran.noBookmarks.action')} onPress={onShowSurahs} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <GroupedList
      items={positions}
      keyExtractor={formatVersePosition}
      renderRow={(position) => (
        <View style={styles.row}>
          <View style={styles.verse}>
            <VerseRow index={index} position={position} trailing={null} />
          </View>
          <VerseBookmarkButton index={index} position={position} />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  verse: { flex: 1 },
});
