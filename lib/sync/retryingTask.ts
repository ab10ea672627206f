import { RoomError } from '@/lib/api/roomError';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Runs an operation until it succeeds, one attempt at a time, with jittered backoff. */
export interface RetryingTask {
  /** Asks for one more attempt. A backoff delay in progress is left to run. */
  request(): void;
  /** Asks for an attempt after a backoff delay. */
  schedule(): void;
  /** Ends a backoff delay in progress. Does nothing otherwise. */
  skipDelay(): void;
  /** Attempts without delay. Resolves with null on success, or with the error being retried. */
  runNow(): Promise<RoomError | null>;
  stop(): void;
}

export const createRetryingTask = (operation: () => Promise<void>): RetryingTask => {
  let running: Promise<RoomError | null> | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;
  let isRequested = false;
  let isStopped = false;

  const clearTimer = (): void => {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  };

  const scheduleAttempt = (minimumDelayMs = 0): void => {
    if (isStopped || timer !== null) return;
    const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    timer = setTimeout(runNow, minimumDelayMs + (ceilingMs * (1 + Math.random())) / 2);
  };

  const runAttempts = async (): Promise<RoomError | null> => {
    try {
      while (isRequested && !isStopped) {
        isRequested = false;
        await operation();
        failureCount = 0;
      }
      return null;
    } catch (error) {
      const isExpected = error instanceof RoomError;
      scheduleAttempt(isExpected ? error.retryAfterMs : 0);
      failureCount += 1;
      if (isExpected) return error;
      throw error;
    } finally {
      running = null;
    }
  };

  const runNow = (): Promise<RoomError | null> => {
    clearTimer();
    isRequested = true;
    running ??= Promise.resolve().then(runAttempts);
    return running;
  };

  return {
    request: () => {
      if (timer === null) void runNow();
    },
    schedule: () => scheduleAttempt(),
    skipDelay: () => {
      if (timer !== null) void runNow();
    },
    runNow,
    stop: () => {
      isStopped = true;
      clearTimer();
    },
  };
};
