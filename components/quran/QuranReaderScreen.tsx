import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { QuranReader } from '@/components/quran/QuranReader';
import { PackFallback } from '@/components/reader/PackFallback';
import { ReaderSkeleton } from '@/components/reader/ReaderSkeleton';
import { TextNotFoundScreen } from '@/components/reader/TextNotFoundScreen';
import { useQuranTexts } from '@/hooks/quran/useQuranTexts';
import { useKeepAwakeWhileFocused } from '@/hooks/reader/useKeepAwakeWhileFocused';
import type { ReaderScope } from '@/lib/quran/scope';
import { parseVersePosition } from '@/lib/quran/verses';

interface Props {
  scope: ReaderScope;
  /** The verse to open at, as in `2:255`. Absent: the saved position, or the first verse. */
  verseRef?: string;
  /** Opens a part as this room's task. */
  roomId?: string;
}

export const QuranReaderScreen = ({ scope, verseRef, roomId }: Props): ReactElement => {
  const { t } = useTranslation();
  const { texts, hasFailed, retry } = useQuranTexts();
  useKeepAwakeWhileFocused();

  if (!texts) {
    return (
      <Screen title={t('quran.title')}>
        <PackFallback hasFailed={hasFailed} onRetry={retry} skeleton={<ReaderSkeleton />} />
      </Screen>
    );
  }

  const requestedPosition = parseVersePosition(texts.index, verseRef);
  if (verseRef && !requestedPosition) return <TextNotFoundScreen book="quran" />;

  return (
    <QuranReader
      key={[scope.number, verseRef, roomId].join()}
      texts={texts}
      scope={scope}
      requestedPosition={requestedPosition}
      roomId={roomId}
    />
  );
};
