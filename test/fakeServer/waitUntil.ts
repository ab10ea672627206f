import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Under real timers: repeats `assertion` until it stops throwing, or throws its last error. */
export const waitUntil = async (assertion: () => unknown, timeoutMs = 50_000) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
};
