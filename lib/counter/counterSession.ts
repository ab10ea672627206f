import type { DateKey } from '@/lib/dates/dateKey';

/** Consecutive taps of one day form one run, so this many runs cover a long sitting. */
const MAX_RUN_COUNT = 10;

/** One tap or one added amount, with the day that it was filed under. */
export interface CountStep {
  date: DateKey;
  amount: number;
}

interface StepRun extends CountStep {
  stepCount: number;
}

export interface CounterSession {
  /** Counted since the last reset. */
  count: number;
  /** Null until the user chooses one. */
  target: number | null;
  /** The steps that can be undone, oldest first and run-length encoded. */
  undoRuns: StepRun[];
}

export const EMPTY_SESSION: CounterSession = { count: 0, target: null, undoRuns: [] };

export const getLastStep = ({ undoRuns }: CounterSession): StepRun | undefined =>
  undoRuns[undoRuns.length - 1];

export const addStep = (session: CounterSession, step: CountStep): CounterSession => {
  const lastRun = getLastStep(session);
  const undoRuns =
    lastRun?.date === step.date && lastRun.amount === step.amount
      ? [...session.undoRuns.slice(0, -1), { ...lastRun, stepCount: lastRun.stepCount + 1 }]
      : [...session.undoRuns, { ...step, stepCount: 1 }].slice(-MAX_RUN_COUNT);
  return { ...session, count: session.count + step.amount, undoRuns };
};

export const removeLastStep = (session: CounterSession): CounterSession => {
  const lastRun = getLastStep(session);
  if (!lastRun) return session;
  const undoRuns = session.undoRuns.slice(0, -1);
  if (lastRun.stepCount > 1) undoRuns.push({ ...lastRun, stepCount: lastRun.stepCount - 1 });
  return { ...session, count: session.count - lastRun.amount, undoRuns };
};
