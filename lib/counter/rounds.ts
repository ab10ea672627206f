/** Past its target the counter goes round again, as a tesbih does. */
export interface Rounds {
  completedRoundCount: number;
  /** 0 to `target`. The count that completes a round shows a full ring, not an empty one. */
  countInRound: number;
}

export const getRounds = (count: number, target: number): Rounds => {
  // A share is 0 when a room has more members than counts left.
  if (count === 0 || target === 0) return { completedRoundCount: 0, countInRound: 0 };
  return {
    completedRoundCount: Math.floor(count / target),
    countInRound: ((count - 1) % target) + 1,
  };
};

export const completesRound = (previousCount: number, count: number, target: number): boolean =>
  getRounds(count, target).completedRoundCount >
  getRounds(previousCount, target).completedRoundCount;
