import { toDateKey } from '@/lib/dates/dateKey';
import { addCompletedTasks, addCount, EMPTY_HISTORY } from '@/lib/history/history';

const countDaily = (dayCount) =>
  Array.from({ length: dayCount }, (_, day) => toDateKey(new Date(2027, 0, 1 + day))).reduce(
    (history, date) => addCount(history, { date, duaId: 'tevhid', amount: 100 }),
    EMPTY_HISTORY,
  );

test('a count is filed under its day and its zikir', () => {
  const history = addCount(EMPTY_HISTORY, { date: '2027-01-15', duaId: 'tevhid', amount: 33 });

  expect(history.countsByDay).toEqual({ '2027-01-15': 33 });
  expect(history.totalsByZikir).toEqual({ tevhid: 33 });
});

test('an undo never takes a day below zero', () => {
  const history = addCount(EMPTY_HISTORY, { date: '2027-01-15', amount: -1 });

  expect(history.countsByDay).toEqual({ '2027-01-15': 0 });
});

test('five years of daily use store under 8 kB', () => {
  expect(JSON.stringify(countDaily(1826)).length).toBeLessThan(8000);
});

test('totals include the days that were dropped', () => {
  expect(countDaily(1826).totalsByZikir).toEqual({ tevhid: 182_600 });
});

test('completed parts and sections are counted apart', () => {
  const history = addCompletedTasks(EMPTY_HISTORY, 'cevsen', 1);

  expect(history.completedTaskCounts).toEqual({ hatim: 0, cevsen: 1 });
});
