import { RoomError } from '@/lib/api/roomError';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import { advanceTime } from '@/test/fakeServer/arrangeRoom';

jest.useFakeTimers();
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

const recordAttempts = (error) => {
  const startMs = Date.now();
  const attemptTimes = [];
  const task = createRetryingTask(async () => {
    attemptTimes.push(Date.now() - startMs);
    throw error;
  });
  return { task, attemptTimes };
};

it('doubles its delay up to a ceiling, with jitter down to half', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { task, attemptTimes } = recordAttempts(new RoomError('unreachable', 'No route'));

  task.request();
  await advanceTime(25_000);

  expect(attemptTimes).toEqual([0, 500, 1500, 3500, 7500, 15_000, 22_500]);
});

it('waits out Retry-After, whatever is requested meanwhile', async () => {
  const error = new RoomError('rate_limited', 'Too many', { retryAfterMs: 60_000 });
  const { task, attemptTimes } = recordAttempts(error);
  await task.runNow();

  task.request();
  await advanceTime(60_000);

  expect(attemptTimes).toEqual([0]);
});

it('lets a programming error propagate', async () => {
  await expect(recordAttempts(new TypeError('Bug')).task.runNow()).rejects.toThrow(TypeError);
});
