import type { ReactElement } from 'react';

import { BookmarkButton } from '@/components/reader/BookmarkButton';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuranIndexPack, VersePosition } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';
import { formatVerseName } from '@/lib/quran/verses';

interface Props {
  index: QuranIndexPack;
  position: VersePosition;
}

export const VerseBookmarkButton = ({ index, position }: Props): ReactElement => (
  <BookmarkButton
    isPlain
    book="quran"
    bookmarkRef={formatVersePosition(position)}
    name={formatVerseName(index, position, useLanguage())}
  />
);
