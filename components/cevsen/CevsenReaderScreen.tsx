import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionText } from '@/components/cevsen/SectionText';
import { goBack } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { BookmarkButton } from '@/components/reader/BookmarkButton';
import { PackFallback } from '@/components/reader/PackFallback';
import { PreviousNextButtons } from '@/components/reader/PreviousNextButtons';
import { ReaderOptions } from '@/components/reader/ReaderOptions';
import { ReaderSkeleton } from '@/components/reader/ReaderSkeleton';
import { TaskFooter } from '@/components/reader/TaskFooter';
import { useSectionName } from '@/hooks/cevsen/useSectionName';
import { usePack } from '@/hooks/content/usePack';
import { useKeepAwakeWhileFocused } from '@/hooks/reader/useKeepAwakeWhileFocused';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import { findNextTaskIndex } from '@/lib/cevsen/nextTask';
import { getAdjacentSection, type SectionId } from '@/lib/cevsen/sections';
import { findTask } from '@/lib/rooms/tasks';
import { savePosition } from '@/stores/readingStore';

interface Props {
  sectionId: SectionId;
  /** Opens the section as this room's task. */
  roomId?: string;
}

const showSection = (sectionId: SectionId): void =>
  router.setParams({ section: String(sectionId) });

export const CevsenReaderScreen = ({ sectionId, roomId }: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, pack, retry } = usePack('cevsen');
  const getSectionName = useSectionName();
  const name = getSectionName(sectionId);
  const task = roomId && sectionId !== 'closing' ? { roomId, index: sectionId } : undefined;
  const isTask = task !== undefined;
  const share = useRoomSelector(
    task?.roomId,
    ({ room, myTasks }) =>
      task && {
        roomTitle: room.title,
        isMine: findTask(myTasks, task.index) !== undefined,
        nextIndex: findNextTaskIndex(myTasks, task.index),
      },
  );
  useKeepAwakeWhileFocused();
  useFocusEffect(
    useCallback(() => {
      if (!isTask) savePosition('cevsen', String(sectionId));
    }, [isTask, sectionId]),
  );

  const getHeadings = (): { title: string; subtitle: string } => {
    // The name of the closing prayer is too long for a title on a narrow screen.
    if (sectionId === 'closing') return { title: t('cevsen.title'), subtitle: name };
    if (share?.isMine)
      return { title: name, subtitle: t('quran.task.subtitle', { room: share.roomTitle }) };
    return { title: name, subtitle: share?.roomTitle ?? t('cevsen.title') };
  };

  const footer = task ? (
    <TaskFooter
      {...task}
      roomType="cevsen"
      name={name}
      onCompleted={() => (share?.nextIndex ? showSection(share.nextIndex) : goBack())}
    />
  ) : (
    <PreviousNextButtons
      previous={getAdjacentSection(sectionId, -1)}
      next={getAdjacentSection(sectionId, 1)}
      getName={getSectionName}
      onSelect={showSection}
    />
  );

  return (
    <Screen
      {...getHeadings()}
      actions={
        <>
          {!isTask && <BookmarkButton book="cevsen" bookmarkRef={String(sectionId)} name={name} />}
          <ReaderOptions book="cevsen" />
        </>
      }
      footer={footer}
    >
      {pack ? (
        <SectionText key={sectionId} pack={pack} sectionId={sectionId} />
      ) : (
        <PackFallback
          hasFailed={status === 'error'}
          onRetry={retry}
          skeleton={<ReaderSkeleton />}
        />
      )}
    </Screen>
  );
};
