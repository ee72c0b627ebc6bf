import { where } from '../../domain/collections';
import { isFinished, isOpen } from '../../domain/tasks';
import type { NewsCheck } from '../sync/newsCheck';

export const lostTasks: NewsCheck = (before, after) => {
  const vehicleId = after.workday.session?.vehicleId;
  if (!vehicleId || before.tasks === after.tasks) return null;
  const lost = where(before.tasks, (task) => task.assignedVehicleId === vehicleId && isOpen(task))
    .flatMap(({ id }) => after.tasks.get(id) ?? [])
    .filter(
      (task) => !isFinished(task) && (task.cancelledAt || task.assignedVehicleId !== vehicleId),
    );
  const [task] = lost;
  if (!task) return null;
  const what = task.cancelledAt
    ? `cancelled ${task.customerName}`
    : `took ${task.customerName} off this vehicle`;
  return {
    tone: 'warning',
    text: `The office ${lost.length > 1 ? `took ${lost.length} tasks off your list` : what}.`,
  };
};
