import { useEffect } from 'react';

import { usePack } from '@/hooks/content/usePack';
import { useToday } from '@/hooks/useToday';
import { createReflectionDay, findDay, type ReflectionDay } from '@/lib/reflections/reflectionDays';
import { recordRecentDays, useReflectionStore } from '@/stores/reflectionStore';

interface TodayReflection {
  /** Undefined while the pack is loading, and when it failed to load. */
  day: ReflectionDay | undefined;
  hasError: boolean;
  retry(): void;
}

/** Today's item. Showing it stores it, which fixes it against later pack updates. */
export const useTodayReflection = (): TodayReflection => {
  const today = useToday();
  const { status, pack, retry } = usePack('reflections');
  const storedDay = useReflectionStore((state) => findDay(state.days, today));

  useEffect(() => {
    if (pack && !storedDay) recordRecentDays(pack.items, today);
  }, [pack, storedDay, today]);

  const day = storedDay ?? (pack && createReflectionDay(pack.items, today));
  return { day, hasError: !day && status === 'error', retry };
};
