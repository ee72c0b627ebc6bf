import { weighsOfTask } from '../../domain/weighing';
import { useAppStore } from '../../hooks/useAppStore';

export const useWeighs = (taskId: string) =>
  useAppStore('records', (records) => weighsOfTask(records, taskId));
