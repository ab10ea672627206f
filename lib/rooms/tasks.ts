import type { Task } from '@/lib/api/types';

export const getFreeIndexes = (tasks: Task[]): number[] =>
  tasks.filter((task) => task.state === 'free').map((task) => task.index);

export const findLowestFreeIndex = (tasks: Task[]): number | undefined =>
  tasks.find((task) => task.state === 'free')?.index;

export const findTask = (tasks: Task[], index: number): Task | undefined =>
  tasks.find((task) => task.index === index);

/** True when marking `index` done would complete the room and make it read-only. */
export const isLastOpenTask = (tasks: Task[], index: number): boolean =>
  tasks.every((task) => (task.state === 'done') !== (task.index === index));
