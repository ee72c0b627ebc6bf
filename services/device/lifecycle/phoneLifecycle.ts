import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createListeners } from '../listeners';
import type { Lifecycle } from './lifecycle';
import { onForeground } from './onForeground';

const TASK_NAME = 'binnacle.sync';
const SHORTEST_INTERVAL_MINUTES = 15;

const handlers = createListeners();

// Defined as the bundle loads: an event for a task that is not defined unregisters it.
defineTask(TASK_NAME, () =>
  handlers.notify().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

export const phoneLifecycle: Lifecycle = {
  onForeground,
  onBackgroundRun(handler) {
    registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(
      (error: unknown) => console.warn('Background sync could not be scheduled.', error),
    );
    return handlers.add(handler);
  },
};
