import { useEffect, useState } from 'react';

import type { Counter } from '@/hooks/counter/useCounter';
import type { Dua } from '@/lib/content/types';
import { findDua } from '@/lib/duas/duas';
import { OTHER_ZIKIR_KEY } from '@/lib/history/history';
import type { CounterParams } from '@/lib/routes';
import {
  selectSession,
  setLastDuaId,
  setSessionTarget,
  useCounterStore,
  type SessionKey,
} from '@/stores/counterStore';

const DEFAULT_TARGET = 33;

interface PersonalCounter {
  counter: Counter & { target: number };
  /** Undefined when counting without a text, and for a dua id that the catalogue lacks. */
  dua: Dua | undefined;
  chooseDua(dua: Dua | undefined): void;
  chooseTarget(target: number): void;
}

/** Each dua keeps its own count and target, and so does each day's reflection. */
export const usePersonalCounter = (
  duas: readonly Dua[],
  { reflectionDate, ...params }: CounterParams,
): PersonalCounter => {
  const [choice, setChoice] = useState(() => ({
    duaId: params.duaId ?? useCounterStore.getState().lastDuaId ?? duas[0]?.id,
    target: params.target,
  }));
  const dua = findDua(duas, choice.duaId);
  const duaKey = dua?.id ?? OTHER_ZIKIR_KEY;
  const sessionKey: SessionKey = reflectionDate ? `reflection/${reflectionDate}` : `dua/${duaKey}`;
  const sessionTarget = useCounterStore((state) => selectSession(state, sessionKey).target);
  const target = choice.target ?? sessionTarget ?? dua?.defaultCount ?? DEFAULT_TARGET;

  useEffect(() => {
    if (!reflectionDate) setLastDuaId(duaKey);
  }, [duaKey, reflectionDate]);

  return {
    counter: { sessionKey, duaId: dua?.id, target, reflectionDate },
    dua,
    chooseDua: (nextDua) => setChoice({ duaId: nextDua?.id, target: undefined }),
    chooseTarget: (nextTarget) => {
      setSessionTarget(sessionKey, nextTarget);
      setChoice({ ...choice, target: undefined });
    },
  };
};
