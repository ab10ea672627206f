import { createUpdateScheduler } from '@/lib/content/updateScheduler';

const MINUTE_MS = 60_000;
const SUCCESS = { updatedPacks: [], errors: [] };
const FAILURE = { updatedPacks: [], errors: [new Error('offline')] };

const startScheduler = (getResult: (minute: number) => typeof FAILURE) => {
  const checkMinutes: number[] = [];
  const scheduler = createUpdateScheduler({
    checkForUpdates: async () => {
      checkMinutes.push(Date.now() / MINUTE_MS);
      return getResult(Date.now() / MINUTE_MS);
    },
  });
  scheduler.resume();
  return { scheduler, checkMinutes };
};

const advanceMinutes = (minutes: number) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('UpdateScheduler', () => {
  it('checks at once and then hourly', async () => {
    const { checkMinutes } = startScheduler(() => SUCCESS);

    await advanceMinutes(130);

    expect(checkMinutes).toEqual([0, 60, 120]);
  });

  it('retries with a doubling delay until a check succeeds', async () => {
    const { checkMinutes } = startScheduler((minute) => (minute < 3 ? FAILURE : SUCCESS));

    await advanceMinutes(70);

    expect(checkMinutes).toEqual([0, 0.5, 1.5, 3.5, 63.5]);
  });

  it.each([
    [10, [0]],
    [200, [0, 200]],
  ])('on resuming after a pause of %i minutes has checked at %j', async (minutes, expected) => {
    const { scheduler, checkMinutes } = startScheduler(() => SUCCESS);
    scheduler.pause();
    await advanceMinutes(minutes);

    scheduler.resume();

    expect(checkMinutes).toEqual(expected);
  });
});
