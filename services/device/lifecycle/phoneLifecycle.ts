import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { reportingAs } from '../errors/phoneErrors';
import { createListeners } from '../listeners';
import type { Lifecycle } from './lifecycle';
import { onForeground } from './onForeground';

const TASK_NAME = 'binnacle.sync';
const SHORTEST_INTERVAL_MINUTES = 15;

export function createPhoneLifecycle(): Lifecycle {
  const handlers = createListeners();
  defineTask(TASK_NAME, () =>
    handlers.notify().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

  let headless = AppState.currentState === 'background';
  onForeground(() => (headless = false));

  return {
    isHeadless: () => headless,
    onForeground,
    onBackgroundRun(handler) {
      registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(
        reportingAs('backgroundRun.register'),
      );
      return handlers.add(handler);
    },
  };
}
