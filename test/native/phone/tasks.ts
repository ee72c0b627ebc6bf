import type { TaskManagerError, TaskManagerTaskExecutor } from 'expo-task-manager';

const tasks = new Map<string, TaskManagerTaskExecutor>();

export function defineTask(taskName: string, executor: TaskManagerTaskExecutor): void {
  tasks.set(taskName, executor);
}

/** Delivers an event as the system does, and settles when the system may suspend the app again. */
export function runTask(taskName: string, data?: unknown, error: TaskManagerError | null = null) {
  return tasks.get(taskName)!({ data, error, executionInfo: { taskName, eventId: '1' } });
}
