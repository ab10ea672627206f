import Joi from 'joi';

import { createPersistedStore } from '@/stores/createPersistedStore';

export type Book = 'quran' | 'cevsen';

interface ReadingPosition {
  /** `2:255` in the Qur'an; a section number or `closing` in the Cevşen. */
  ref: string | null;
  /** Refs, newest first. */
  bookmarks: string[];
}

interface ReadingState extends Record<Book, ReadingPosition> {
  /** The verse ref reached in each hatim task, by `getTaskKey`. */
  taskRefs: Record<string, string>;
}

/** Several hatims' worth of tasks. The least recently read are dropped past it. */
const MAX_TASK_REF_COUNT = 200;

const positionSchema = Joi.object({
  ref: Joi.string().allow(null),
  bookmarks: Joi.array().items(Joi.string().optional()),
});

export const useReadingStore = createPersistedStore<ReadingState>({
  key: 'reading',
  version: 1,
  schema: Joi.object({
    quran: positionSchema,
    cevsen: positionSchema,
    taskRefs: Joi.object().pattern(Joi.string(), Joi.string()),
  }).prefs({ presence: 'required' }),
  initialState: {
    quran: { ref: null, bookmarks: [] },
    cevsen: { ref: null, bookmarks: [] },
    taskRefs: {},
  },
});

export const getTaskKey = (roomId: string, index: number): string => `${roomId}/${index}`;

export const savePosition = (book: Book, ref: string): void =>
  useReadingStore.setState((state) => ({ [book]: { ...state[book], ref } }));

export const saveTaskPosition = (taskKey: string, ref: string): void =>
  useReadingStore.setState(({ taskRefs }) => {
    const otherEntries = Object.entries(taskRefs).filter(([key]) => key !== taskKey);
    return {
      taskRefs: Object.fromEntries([...otherEntries, [taskKey, ref]].slice(-MAX_TASK_REF_COUNT)),
    };
  });

export const toggleBookmark = (book: Book, ref: string): void =>
  useReadingStore.setState((state) => {
    const { bookmarks } = state[book];
    const nextBookmarks = bookmarks.includes(ref)
      ? bookmarks.filter((bookmark) => bookmark !== ref)
      : [ref, ...bookmarks];
    return { [book]: { ...state[book], bookmarks: nextBookmarks } };
  });
