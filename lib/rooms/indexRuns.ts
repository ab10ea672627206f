/** `[7, 1, 2, 3]` becomes "1–3, 7". */
export const formatIndexRuns = (indexes: number[]): string => {
  const runs: { first: number; last: number }[] = [];
  for (const index of [...new Set(indexes)].sort((a, b) => a - b)) {
    const run = runs[runs.length - 1];
    if (run?.last === index - 1) run.last = index;
    else runs.push({ first: index, last: index });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
};
