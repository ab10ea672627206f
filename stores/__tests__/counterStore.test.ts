import {
  addToSession,
  getSession,
  resetSession,
  setSessionTarget,
  undoLastStep,
  useCounterStore,
} from '@/stores/counterStore';
import { useHistoryStore } from '@/stores/historyStore';

const KEY = 'dua/tevhid';
const addAmount = (amount) => addToSession(KEY, 'tevhid', amount);
const undoStep = () => undoLastStep(KEY, 'tevhid');
const getCountsByDay = () => useHistoryStore.getState().countsByDay;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 23, 59, 59) });
  useCounterStore.reset();
  useHistoryStore.reset();
});

test('taps on either side of midnight are filed under their own days', () => {
  addAmount(1);
  addAmount(1);
  jest.advanceTimersByTime(2000);
  addAmount(1);

  expect(getCountsByDay()).toEqual({ '2027-01-14': 2, '2027-01-15': 1 });
  expect(getSession(KEY).count).toBe(3);
});

test('an undo after midnight is taken from the day of its tap', () => {
  addAmount(1);
  addAmount(1);
  jest.advanceTimersByTime(2000);
  addAmount(1);

  undoStep();
  undoStep();

  expect(getCountsByDay()).toEqual({ '2027-01-14': 1, '2027-01-15': 0 });
});

test('one undo takes back a whole added amount', () => {
  addAmount(1);
  addAmount(500);

  undoStep();

  expect(getSession(KEY).count).toBe(1);
  expect(useHistoryStore.getState().totalsByZikir).toEqual({ tevhid: 1 });
});

test('a reset keeps the target and the history, and cannot be undone into them', () => {
  setSessionTarget(KEY, 500);
  addAmount(40);

  resetSession(KEY);
  undoStep();

  expect(getSession(KEY)).toEqual({ count: 0, target: 500, undoRuns: [] });
  expect(getCountsByDay()).toEqual({ '2027-01-14': 40 });
});

test('five years of daily acts store under 6 kB and keep the count of a dua', () => {
  for (let dayIndex = 0; dayIndex < 1826; dayIndex += 1) {
    addAmount(1);
    addToSession(`reflection/${dayIndex}`, 'salavat', 33);
    jest.advanceTimersByTime(86_400_000);
  }

  expect(JSON.stringify(useCounterStore.getState()).length).toBeLessThan(6000);
  expect(getSession(KEY).count).toBe(1826);
});
