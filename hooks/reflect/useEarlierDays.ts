import { useShallow } from 'zustand/react/shallow';

import { useToday } from '@/hooks/useToday';
import type { ReflectionDay } from '@/lib/reflections/reflectionDays';
import { useReflectionStore } from '@/stores/reflectionStore';

/** The stored days before today, newest first. */
export const useEarlierDays = (): ReflectionDay[] => {
  const today = useToday();
  return useReflectionStore(useShallow(({ days }) => days.filter((day) => day.date < today)));
};
