import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import type { ZikirShare } from '@/lib/api/types';
import { getLastStep } from '@/lib/counter/counterSession';
import { completesRound, getRounds, type CounterProgress } from '@/lib/counter/rounds';
import type { DateKey } from '@/lib/dates/dateKey';
import { wouldReachTarget } from '@/lib/rooms/progress';
import type { RoomView } from '@/lib/sync/roomView';
import {
  addToSession,
  getSession,
  resetSession,
  selectSession,
  undoLastStep,
  useCounterStore,
  type SessionKey,
} from '@/stores/counterStore';
import { setActDone } from '@/stores/reflectionStore';

/** What a counter counts. It holds no count, so a tap does not re-render its owner. */
export interface Counter {
  sessionKey: SessionKey;
  /** The history files the counts under this dua. */
  duaId: string | undefined;
  /** The count and the target shown are then those of the user's share in this room. */
  roomId?: string;
  /** Personal counters only. */
  target?: number;
  reflectionDate?: DateKey;
}

interface CounterActions {
  addAmount(amount: number): void;
  wouldCompleteRoom(amount: number): boolean;
  undoStep(): void;
  resetCount(): void;
}

const getProgress = (
  { target = 0 }: Counter,
  sessionCount: number,
  share: ZikirShare | null | undefined,
): CounterProgress =>
  share
    ? { count: share.count, target: share.share, hasRounds: false }
    : { count: sessionCount, target, hasRounds: true };

export const useSessionCount = (sessionKey: SessionKey): number =>
  useCounterStore((state) => selectSession(state, sessionKey).count);

export const useCanUndo = (sessionKey: SessionKey): boolean =>
  useCounterStore((state) => selectSession(state, sessionKey).undoRuns.length > 0);

export const useCounterProgress = (counter: Counter): CounterProgress => {
  const share = useRoomSelector(counter.roomId, (view) => view.myShare);
  return getProgress(counter, useSessionCount(counter.sessionKey), share);
};

/** The actions read the stores when called, so that taps between two renders all count. */
export const useCounterActions = (counter: Counter): CounterActions => {
  const { t } = useTranslation();
  const { haptics, roomSync } = useServices();
  const { sessionKey, duaId, roomId, reflectionDate } = counter;

  const readRoomView = (): RoomView | undefined =>
    roomId === undefined ? undefined : roomSync.store.getState().roomViews[roomId];

  const readProgress = (): CounterProgress =>
    getProgress(counter, getSession(sessionKey).count, readRoomView()?.myShare);

  const wouldCompleteRoom = (amount: number): boolean => {
    const view = readRoomView();
    if (!view?.myShare) return false;
    return wouldReachTarget(view.progress, view.myShare, amount);
  };

  const addAmount = (amount: number): void => {
    const previousProgress = readProgress();
    addToSession(sessionKey, duaId, amount);
    if (roomId !== undefined) roomSync.countZikir(roomId, amount);
    if (!completesRound(previousProgress, readProgress())) return haptics.playCount();

    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(t('counter.targetReached'));
    if (reflectionDate) setActDone(reflectionDate, true);
  };

  const undoStep = (): void => {
    const step = getLastStep(getSession(sessionKey));
    if (!step || (roomId !== undefined && !roomSync.undoZikir(roomId, step.amount))) return;
    const wasAtTarget = getRounds(readProgress()).completedRoundCount > 0;
    undoLastStep(sessionKey, duaId);
    haptics.playSelection();
    if (reflectionDate && wasAtTarget) {
      setActDone(reflectionDate, getRounds(readProgress()).completedRoundCount > 0);
    }
  };

  return { addAmount, wouldCompleteRoom, undoStep, resetCount: () => resetSession(sessionKey) };
};
