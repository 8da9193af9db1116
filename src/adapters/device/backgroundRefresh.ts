import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { MINUTE_MS } from '@domain/durations';
import type { BackgroundRefresh, Logger } from '@/services/system';

// The system stores this name, so it must stay the same across app updates.
const TASK_NAME = 'saltmark-refresh';

export function createBackgroundRefresh(logger: Logger): BackgroundRefresh {
  return {
    defineTask(handleRefresh) {
      TaskManager.defineTask(TASK_NAME, async () => {
        try {
          await handleRefresh();
          return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
          logger.logError(TASK_NAME, error);
          return BackgroundTask.BackgroundTaskResult.Failed;
        }
      });
    },
    registerTask: (minIntervalMs) =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: minIntervalMs / MINUTE_MS }),
    unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
