export interface CounterProgress {
  count: number;
  target: number;
  /** Past its target a personal counter goes round again, as a tesbih does. A share stays full. */
  hasRounds: boolean;
}

interface Rounds {
  completedRoundCount: number;
  /** 0 to `target`. The count that completes a round shows a full ring, not an empty one. */
  countInRound: number;
}

export const getRounds = ({ count, target, hasRounds }: CounterProgress): Rounds => {
  // A share is 0 when a room has more members than counts left.
  if (count === 0 || target === 0) return { completedRoundCount: 0, countInRound: 0 };
  const ringCount = hasRounds ? count : Math.min(count, target);
  return {
    completedRoundCount: Math.floor(ringCount / target),
    countInRound: ((ringCount - 1) % target) + 1,
  };
};

export const completesRound = (previous: CounterProgress, next: CounterProgress): boolean =>
  getRounds(next).completedRoundCount > getRounds(previous).completedRoundCount;
