import Joi from 'joi';

import {
  addCompletedTasks,
  addCount,
  EMPTY_HISTORY,
  type CountEntry,
  type History,
} from '@/lib/history/history';
import { createPersistedStore } from '@/stores/createPersistedStore';

const countsSchema = Joi.object().pattern(Joi.string(), Joi.number());

export const useHistoryStore = createPersistedStore<History>({
  key: 'history',
  version: 1,
  schema: Joi.object({
    countsByDay: countsSchema,
    totalsByZikir: countsSchema,
    completedTaskCounts: Joi.object({ hatim: Joi.number(), cevsen: Joi.number() }),
  }).prefs({ presence: 'required' }),
  initialState: EMPTY_HISTORY,
});

export const recordCount = (entry: CountEntry): void =>
  useHistoryStore.setState((history) => addCount(history, entry));

/** `amount` is -1 when "done" is undone. */
export const recordCompletedTask = (roomType: 'hatim' | 'cevsen', amount: 1 | -1): void =>
  useHistoryStore.setState((history) => addCompletedTasks(history, roomType, amount));
