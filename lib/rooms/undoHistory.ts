/**
 * A share's counts in the order they were sent, from the first one that the limit cut off.
 * Undo walks it backwards, so that it never subtracts a count that the room did not receive.
 */
export type UndoHistory = { count: number; wasApplied: boolean }[];

const appendRun = (history: UndoHistory, count: number, wasApplied: boolean): UndoHistory => {
  const last = history[history.length - 1];
  if (count <= 0 || (!last && wasApplied)) return history;
  return last?.wasApplied === wasApplied
    ? [...history.slice(0, -1), { count: last.count + count, wasApplied }]
    : [...history, { count, wasApplied }];
};

export const recordDelta = (
  history: UndoHistory,
  delta: number,
  appliedDelta: number,
): UndoHistory =>
  delta > 0
    ? appendRun(appendRun(history, appliedDelta, true), delta - appliedDelta, false)
    : history;

/** Undoes the last `amount` counts, and returns how many of them the room had received. */
export const undoCounts = (
  history: UndoHistory,
  amount: number,
): { history: UndoHistory; appliedCount: number } => {
  const last = history[history.length - 1];
  if (!last || amount === 0) return { history, appliedCount: amount };
  const undoneCount = Math.min(last.count, amount);
  const shortened = appendRun(history.slice(0, -1), last.count - undoneCount, last.wasApplied);
  const rest = undoCounts(shortened, amount - undoneCount);
  return { ...rest, appliedCount: rest.appliedCount + (last.wasApplied ? undoneCount : 0) };
};
