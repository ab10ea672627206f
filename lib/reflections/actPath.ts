import { parseVerseReference } from '@/lib/content/verseReference';
import type { ReflectionDay } from '@/lib/reflections/reflectionDays';
import { getCounterPath, getSurahPath } from '@/lib/routes';

/** The screen that "Do it" opens. */
export const getActPath = ({ date, reflection: { act } }: ReflectionDay): string => {
  if (act.type === 'zikir') {
    return getCounterPath({ duaId: act.ref, target: act.count, reflectionDate: date });
  }
  const { surah, from } = parseVerseReference(act.ref);
  return getSurahPath(surah, from);
};
