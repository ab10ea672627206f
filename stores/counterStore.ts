import Joi from 'joi';

import {
  addStep,
  EMPTY_SESSION,
  getLastStep,
  removeLastStep,
  type CounterSession,
} from '@/lib/counter/counterSession';
import { toDateKey } from '@/lib/dates/dateKey';
import { createPersistedStore } from '@/stores/createPersistedStore';
import { recordCount } from '@/stores/historyStore';

export type SessionKey = `${'dua' | 'room' | 'reflection'}/${string}`;

interface CounterState {
  sessions: Record<string, CounterSession>;
  /** The dua of the personal counter that was used last. */
  lastDuaId: string | null;
}

/** Applies to room and reflection sessions. The catalogue's size bounds the others. */
const MAX_TEMPORARY_SESSION_COUNT = 40;

const runSchema = Joi.object({ date: Joi.string(), amount: Joi.number(), stepCount: Joi.number() });
const sessionSchema = Joi.object({
  count: Joi.number().integer().min(0),
  target: Joi.number().integer().min(1).allow(null),
  undoRuns: Joi.array().items(runSchema.optional()),
});

export const useCounterStore = createPersistedStore<CounterState>({
  key: 'counter',
  version: 1,
  schema: Joi.object({
    sessions: Joi.object().pattern(Joi.string(), sessionSchema),
    lastDuaId: Joi.string().allow(null),
  }).prefs({ presence: 'required' }),
  initialState: { sessions: {}, lastDuaId: null },
});

export const selectSession = (state: CounterState, key: SessionKey): CounterSession =>
  state.sessions[key] ?? EMPTY_SESSION;

export const getSession = (key: SessionKey): CounterSession =>
  selectSession(useCounterStore.getState(), key);

const saveSession = (key: SessionKey, session: CounterSession): void => {
  const sessions = { ...useCounterStore.getState().sessions, [key]: session };
  const temporaryKeys = Object.keys(sessions).filter((candidate) => !candidate.startsWith('dua/'));
  temporaryKeys.slice(0, -MAX_TEMPORARY_SESSION_COUNT).forEach((oldKey) => delete sessions[oldKey]);
  useCounterStore.setState({ sessions });
};

/** Adds `amount` to the session, and to today's history under `duaId`. */
export const addToSession = (key: SessionKey, duaId: string | undefined, amount: number): void => {
  const date = toDateKey(new Date());
  saveSession(key, addStep(getSession(key), { date, amount }));
  recordCount({ date, duaId, amount });
};

/** Subtracts the last step from the session, and from the day that it was filed under. */
export const undoLastStep = (key: SessionKey, duaId: string | undefined): void => {
  const step = getLastStep(getSession(key));
  if (!step) return;
  saveSession(key, removeLastStep(getSession(key)));
  recordCount({ date: step.date, duaId, amount: -step.amount });
};

/** The history keeps what was counted. */
export const resetSession = (key: SessionKey): void =>
  saveSession(key, { ...EMPTY_SESSION, target: getSession(key).target });

export const setSessionTarget = (key: SessionKey, target: number): void =>
  saveSession(key, { ...getSession(key), target });

export const setLastDuaId = (lastDuaId: string): void => useCounterStore.setState({ lastDuaId });
