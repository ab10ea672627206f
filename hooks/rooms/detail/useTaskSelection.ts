import { useCallback, useState } from 'react';

import { addRangeEnd, getSelectedIndexes, type RangeEnds } from '@/lib/roomStatus/taskSelection';
import type { RoomView } from '@/lib/sync/roomView';

export interface TaskSelection {
  isActive: boolean;
  /** A task that someone else takes meanwhile drops out. */
  indexes: number[];
  startSelection(): void;
  selectTask(index: number): void;
  endSelection(): void;
}

export const useTaskSelection = ({ room, tasks }: RoomView): TaskSelection => {
  const [ends, setEnds] = useState<RangeEnds | null>(null);
  const isActive = ends !== null && room.status === 'open';
  return {
    isActive,
    indexes: isActive ? getSelectedIndexes(tasks, ends) : [],
    startSelection: () => setEnds([]),
    selectTask: useCallback(
      (index) => setEnds((previous) => addRangeEnd(previous ?? [], index)),
      [],
    ),
    endSelection: () => setEnds(null),
  };
};
