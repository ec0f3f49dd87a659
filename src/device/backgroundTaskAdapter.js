import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'queue-sync';
// Android's minimum. Both systems run the task when they choose, and only with a network.
const INTERVAL_MINUTES = 15;

/** Sends the queue after an offline Complete, when no location callback wakes the app any more. */
export const backgroundTaskAdapter = {
  defineTask(runSync) {
    TaskManager.defineTask(TASK_NAME, async () => {
      await runSync();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  setRegistered: (isRegistered) =>
    isRegistered
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
