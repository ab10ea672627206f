import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toDateKey, type DateKey } from '@/lib/dates/dateKey';

const subscribeToDateChange = (onChange: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleMidnightTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(handleChange, startOfDay(addDays(new Date(), 1)).getTime() - Date.now());
  };
  const handleChange = (): void => {
    onChange();
    scheduleMidnightTimer();
  };

  scheduleMidnightTimer();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

/** The device's calendar date. Re-renders at midnight. */
export const useToday = (): DateKey =>
  useSyncExternalStore(subscribeToDateChange, () => toDateKey(new Date()));
