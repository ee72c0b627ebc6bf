import { where } from '../../domain/collections';
import { useAppStore } from '../../hooks/useAppStore';

export const useWeighs = (taskId: string) =>
  useAppStore('records', ({ weighs }) => where(weighs, (weigh) => weigh.taskId === taskId));
