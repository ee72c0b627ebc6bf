import { weighsOfTask } from '../../domain/weighing';
import { useAppStore } from '../../hooks/useAppStore';
import { useTaskInHand } from '../../hooks/useTodaysTasks';

export function useWeighs(taskId: string) {
  const task = useTaskInHand(taskId);
  return useAppStore('records', ({ weighs }) => (task ? weighsOfTask(weighs, task) : []));
}
