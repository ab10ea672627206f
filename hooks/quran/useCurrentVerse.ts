import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { QuranIndexPack, Verse, VersePosition } from '@/lib/content/types';
import { formatVersePosition } from '@/lib/content/verseReference';
import { findVerse } from '@/lib/quran/scope';
import { parseVersePosition } from '@/lib/quran/verses';
import { savePosition, saveTaskPosition, useReadingStore } from '@/stores/readingStore';

interface Options {
  index: QuranIndexPack;
  verses: Verse[];
  requestedPosition?: VersePosition;
  /** A task keeps a position of its own and leaves the personal one alone. */
  taskKey?: string;
}

const findSavedVerse = ({ index, verses, taskKey }: Options): Verse | undefined => {
  const { quran, taskRefs } = useReadingStore.getState();
  const verse = findVerse(
    verses,
    parseVersePosition(index, taskKey ? taskRefs[taskKey] : quran.ref),
  );
  // A surah or part that was read to its end starts again. A task waits there to be marked done.
  return taskKey || verse !== verses[verses.length - 1] ? verse : undefined;
};

/** The verse being read: at first the requested, the saved or the first one. It is kept saved. */
export const useCurrentVerse = (options: Options): [Verse, (verse: Verse) => void] => {
  const { verses, requestedPosition, taskKey } = options;
  const [position, setPosition] = useState(() => requestedPosition ?? findSavedVerse(options));
  // Looked up by position, because a content update replaces the verse objects.
  const verse = findVerse(verses, position) ?? verses[0];
  if (!verse) throw new RangeError('verses is empty');
  const ref = formatVersePosition(verse);

  useFocusEffect(
    useCallback(() => {
      if (taskKey) saveTaskPosition(taskKey, ref);
      else savePosition('quran', ref);
    }, [taskKey, ref]),
  );

  return [verse, setPosition];
};
