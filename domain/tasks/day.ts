import { sortedBy } from '../collections';
import type { Task } from '../records';
import type { Instant } from '../time';
import { isOpen } from './task';

export interface WorkingDay {
  operatorId: string;
  vehicleId: string;
  clockIn: Instant;
  /** Today in the company's time zone. */
  start: Instant;
  end: Instant;
}

/** Open tasks due by today in the office's order, and those finished today or in this shift. */
export function tasksOfTheDay(tasks: Iterable<Task>, day: WorkingDay) {
  const open: Task[] = [];
  const done: Task[] = [];
  for (const task of tasks) {
    const onThisVehicle = task.assignedVehicleId === day.vehicleId;
    if (task.finishedAt !== null) {
      const recent = task.finishedAt >= day.start || task.finishedAt >= day.clockIn;
      if (recent && (onThisVehicle || task.finishedBy === day.operatorId)) done.push(task);
    } else if (onThisVehicle && isOpen(task) && (task.dueFrom ?? '') < day.end) {
      open.push(task);
    }
  }
  return {
    open: sortedBy(
      sortedBy(open, (task) => task.createdAt),
      (task) => task.sortOrder ?? Infinity,
    ),
    done: sortedBy(done, (task) => task.finishedAt!).reverse(),
  };
}
