import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { toggleBookmark, useReadingStore, type Book } from '@/stores/readingStore';

interface Props {
  book: Book;
  bookmarkRef: string;
  /** Names the verse or section for screen readers. */
  name: string;
  isPlain?: boolean;
}

export const BookmarkButton = ({ book, bookmarkRef, name, isPlain }: Props): ReactElement => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isBookmarked = useReadingStore((state) => state[book].bookmarks.includes(bookmarkRef));
  const unmarkedColor = isPlain ? 'textSecondary' : 'text';

  return (
    <IconButton
      isPlain={isPlain}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : unmarkedColor}
      label={t(`quran.reader.${isBookmarked ? 'removeBookmark' : 'addBookmark'}`, { name })}
      onPress={() => {
        haptics.playSelection();
        toggleBookmark(book, bookmarkRef);
      }}
    />
  );
};
