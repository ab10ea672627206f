import type { Task } from '@/lib/api/types';

/** The first unread task after `completedIndex`, or else the first unread one before it. */
export const findNextTaskIndex = (myTasks: Task[], completedIndex: number): number | undefined => {
  const openIndexes = myTasks
    .filter((task) => task.state === 'assigned' && task.index !== completedIndex)
    .map((task) => task.index);
  return openIndexes.find((index) => index > completedIndex) ?? openIndexes[0];
};
