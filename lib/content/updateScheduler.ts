import type { ContentLibrary } from '@/lib/content/contentLibrary';

const CHECK_INTERVAL_MS = 60 * 60_000;
const FIRST_RETRY_DELAY_MS = 30_000;

export interface UpdateScheduler {
  /** Checks as soon as a check is due, and keeps checking until `pause`. */
  resume(): void;
  pause(): void;
}

/** Checks hourly. After a failure it retries sooner, doubling the delay up to that hour. */
export function createUpdateScheduler(
  library: Pick<ContentLibrary, 'checkForUpdates'>,
): UpdateScheduler {
  let isPaused = true;
  let isChecking = false;
  let failureCount = 0;
  let nextCheckTime = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleCheck = (): void => {
    clearTimeout(timer);
    if (isPaused || isChecking) return;
    // The upper bound covers a device clock that was set back.
    const delayMs = Math.min(nextCheckTime - Date.now(), CHECK_INTERVAL_MS);
    if (delayMs > 0) timer = setTimeout(runCheck, delayMs);
    else void runCheck();
  };

  const runCheck = async (): Promise<void> => {
    isChecking = true;
    const { errors } = await library.checkForUpdates();
    isChecking = false;
    failureCount = errors.length > 0 ? failureCount + 1 : 0;
    const retryDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      CHECK_INTERVAL_MS,
    );
    nextCheckTime = Date.now() + (failureCount > 0 ? retryDelayMs : CHECK_INTERVAL_MS);
    scheduleCheck();
  };

  return {
    resume: () => {
      isPaused = false;
      scheduleCheck();
    },
    pause: () => {
      isPaused = true;
      clearTimeout(timer);
    },
  };
}
