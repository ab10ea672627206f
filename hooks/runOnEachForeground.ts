import { AppState } from 'react-native';

/** Calls `run` now and on each return to the foreground, until the result is called. */
export const runOnEachForeground = (run: () => void): (() => void) => {
  run();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') run();
  });
  return () => subscription.remove();
};
