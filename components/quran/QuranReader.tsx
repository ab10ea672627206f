import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ReaderEnd } from '@/components/quran/ReaderEnd';
import { SearchButton } from '@/components/quran/SearchButton';
import { VerseList } from '@/components/quran/VerseList';
import { ReaderOptions } from '@/components/reader/ReaderOptions';
import { TaskFooter } from '@/components/reader/TaskFooter';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useCurrentVerse } from '@/hooks/quran/useCurrentVerse';
import type { QuranTexts } from '@/hooks/quran/useQuranTexts';
import { useLanguage } from '@/hooks/useLanguage';
import type { VersePosition } from '@/lib/content/types';
import { selectVerses, type ReaderScope } from '@/lib/quran/scope';
import { formatVerseName, getSurah } from '@/lib/quran/verses';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';
import { getTaskKey } from '@/stores/readingStore';

interface Props {
  texts: QuranTexts;
  scope: ReaderScope;
  requestedPosition?: VersePosition;
  roomId?: string;
}

export const QuranReader = ({ texts, scope, requestedPosition, roomId }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { quranLayout, textSizePercent, showsTranslation } = useReaderPreferencesStore();
  const { index, quran, translation, commentary } = texts;
  const { type, number } = scope;
  const verses = useMemo(() => selectVerses(quran.items, { type, number }), [quran, type, number]);
  const taskKey = roomId && getTaskKey(roomId, number);
  const [verse, setVerse] = useCurrentVerse({ index, verses, requestedPosition, taskKey });

  const isSurah = type === 'surah';
  const title = isSurah
    ? getSurah(index, number).name[language]
    : t('quran.part', { part: number });
  const subtitle = isSurah
    ? t('quran.location', { part: verse.part, page: verse.page })
    : t('quran.verseLocation', {
        verse: formatVerseName(index, verse, language),
        page: verse.page,
      });
  // Each of these changes the heights of the items, so the list opens anew at the current verse.
  const listKey = [
    quranLayout,
    textSizePercent,
    showsTranslation,
    language,
    quran.version,
    translation.version,
    commentary.version,
  ].join();

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {!roomId && <SearchButton />}
          <ReaderOptions book="quran" />
        </>
      }
      pinned={
        <ProgressBar
          label={t('quran.progress')}
          fraction={verses.indexOf(verse) / (verses.length - 1)}
        />
      }
      footer={
        roomId ? (
          <TaskFooter
            roomId={roomId}
            roomType="hatim"
            index={number}
            name={title}
            onCompleted={goBack}
          />
        ) : undefined
      }
    >
      <VerseList
        key={listKey}
        texts={texts}
        verses={verses}
        defaultVerse={verse}
        onVerseChange={setVerse}
        footer={<ReaderEnd texts={texts} scope={scope} isTask={Boolean(roomId)} />}
      />
    </Screen>
  );
};
