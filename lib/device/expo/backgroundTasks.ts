import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '@/lib/device/backgroundTasks';

const MINUTES_PER_DAY = 24 * 60;

export const createBackgroundTasks = (): BackgroundTasks => ({
  registerDailyTask: (taskName, run) => {
    defineTask(taskName, async () => {
      await run();
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(taskName, { minimumInterval: MINUTES_PER_DAY });
  },
});
