import { useTranslation } from 'react-i18next';

import { usePack } from '@/hooks/content/usePack';
import { parseVerseReference } from '@/lib/content/verseReference';
import { getPageOfVerse } from '@/lib/quran/pages';
import type { TaskType } from '@/lib/roomStatus/roomTasks';
import { getTaskKey, useReadingStore } from '@/stores/readingStore';

/** "Section 41", "Part 7", or "Part 7 · page 128 of 140" once the part has a saved position. */
export const useTaskTitle = (roomId: string, type: TaskType, index: number): string => {
  const { t } = useTranslation();
  const quranIndex = usePack('quran-index').pack;
  const savedRef = useReadingStore((reading) => reading.taskRefs[getTaskKey(roomId, index)]);
  const taskName = t(`room.${type}.task`, { index });
  const part = quranIndex?.parts[index - 1];
  if (type !== 'hatim' || !savedRef || !quranIndex || !part) return taskName;

  const { surah, from } = parseVerseReference(savedRef);
  return t('rooms.shares.partPage', {
    part: taskName,
    page: getPageOfVerse(quranIndex, { surah, verse: from }),
    lastPage: part.lastPage,
  });
};
