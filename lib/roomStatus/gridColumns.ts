/**
 * How many leading columns to scroll out of view: none if the lowest of `taskIndexes` is visible
 * already, otherwise as few as show the most of them.
 */
export const getHiddenColumnCount = (taskIndexes: number[], visibleColumnCount: number): number => {
  const lowestIndex = Math.min(...taskIndexes);
  if (taskIndexes.length === 0 || lowestIndex <= visibleColumnCount) return 0;
  return Math.min(Math.max(...taskIndexes) - visibleColumnCount, lowestIndex - 1);
};
