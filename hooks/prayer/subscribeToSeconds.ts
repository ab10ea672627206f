import { millisecondsInSecond } from 'date-fns/constants';

/**
 * Calls `onTick` as each second of the wall clock begins. Reading the clock every second, unlike
 * one long timer, also catches a resumed app and a clock that was changed.
 */
export const subscribeToSeconds = (onTick: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    const delay = millisecondsInSecond - (Date.now() % millisecondsInSecond);
    timer = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delay);
  };
  scheduleTick();
  return () => clearTimeout(timer);
};
