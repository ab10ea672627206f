/**
 * The fewest leading columns to scroll out of view so that `taskIndexes` (1-based) are visible. If
 * they do not all fit, the lowest one becomes the first visible column.
 */
export const getHiddenColumnCount = (taskIndexes: number[], visibleColumnCount: number): number =>
  Math.max(
    Math.min(Math.max(...taskIndexes) - visibleColumnCount, Math.min(...taskIndexes) - 1),
    0,
  );
