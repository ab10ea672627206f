import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

/** Rounds up, so that zero appears only once `target` has arrived. */
export const getSecondsUntil = (target: number, now: number): number =>
  Math.max(0, Math.ceil((target - now) / millisecondsInSecond));

export const splitSeconds = (
  totalSeconds: number,
): Record<'hours' | 'minutes' | 'seconds', number> => ({
  hours: Math.floor(totalSeconds / secondsInHour),
  minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
  seconds: totalSeconds % secondsInMinute,
});

/** `H:mm:ss`. */
export const formatCountdown = (totalSeconds: number): string => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
};
