import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import type {BackgroundTask} from '../types/ports';

const TASK_NAME = 'friday-notice';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called at the entry module's top level, because a background launch mounts no component. */
export function defineBackgroundTask(
  runTask: () => Promise<void>,
): BackgroundTask {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  return {
    schedule: () =>
      registerTaskAsync(TASK_NAME, {minimumInterval: MINIMUM_INTERVAL_MINUTES}),
    cancel: () => unregisterTaskAsync(TASK_NAME),
  };
}
