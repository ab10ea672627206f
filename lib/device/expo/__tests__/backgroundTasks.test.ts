import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTasks } from '@/lib/device/expo/backgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('registerDailyTask', () => {
  it('defines the task synchronously, as a background launch needs', () => {
    createBackgroundTasks().registerDailyTask('refresh', jest.fn());
    expect(defineTask).toHaveBeenCalledWith('refresh', expect.any(Function));
  });

  it('registers an interval of one day, in minutes', async () => {
    await createBackgroundTasks().registerDailyTask('refresh', jest.fn());
    expect(registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 1440 });
  });

  it('reports success after the work has run', async () => {
    const run = jest.fn();
    await createBackgroundTasks().registerDailyTask('refresh', run);
    const [, executeTask] = defineTask.mock.calls[0];
    expect(await executeTask()).toBe(1);
    expect(run).toHaveBeenCalledTimes(1);
  });
});
