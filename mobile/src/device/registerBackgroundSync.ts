import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'prepline-background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope of the entry file: a task that is undefined when the system triggers it is unregistered. */
export async function registerBackgroundSync(runSync: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () => ((await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  }
}
