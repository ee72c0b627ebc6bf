import type { Change } from './changes';
import { sortedBy } from './collections';
import type { Task } from './records';
import type { Instant } from './time';

export type TaskStep = Change<
  'task.start' | 'task.arrive' | 'task.noOneOnSite' | 'task.complete' | 'task.fail'
>;

export const isFinished = (task: Task) => task.finishedAt !== null;
export const isOpen = (task: Task) => !isFinished(task) && task.cancelledAt === null;
export const needsSignature = (task: Task) => task.type !== 'bin_collection';

/** With no chips expected there is nothing to mismatch. */
export const chipMatches = (task: Task, chipCode: string) =>
  task.expectedBinChips.length === 0 || task.expectedBinChips.includes(chipCode);

/** What stands between a task and Complete, in words, or null if nothing does. */
export function missingProof(task: Task, has: { photo: boolean; signature: boolean }) {
  const missing = [
    !has.photo && 'take at least one photo',
    needsSignature(task) &&
      !has.signature &&
      !task.noOneOnSite &&
      'get a signature, or mark “No one on site”',
  ].filter(Boolean);
  return missing.length > 0 ? `To complete this task, ${missing.join(' and ')}.` : null;
}

/**
 * The fields that a driver's step sets: only ones the operator owns, so the office's edits stand.
 * Status never goes backwards, and of two outcomes the later one holds.
 */
export function stepEffect(task: Task, step: TaskStep, operatorId: string): Partial<Task> {
  const finish = (outcome: Partial<Task>) =>
    task.finishedAt !== null && task.finishedAt > step.at
      ? {}
      : { ...outcome, finishedAt: step.at, finishedBy: operatorId };

  switch (step.type) {
    case 'task.start':
      return { status: task.status === 'assigned' ? 'en_route' : task.status };
    case 'task.arrive':
      return { status: isFinished(task) ? task.status : 'on_site' };
    case 'task.noOneOnSite':
      return { noOneOnSite: step.data.noOneOnSite };
    case 'task.complete':
      return finish({ status: 'completed', completedAt: step.at, failReason: null });
    case 'task.fail':
      return finish({ status: 'failed', completedAt: null, failReason: step.data.reason });
  }
}

export type NewTask = Pick<
  Task,
  'id' | 'companyId' | 'source' | 'type' | 'customerName' | 'address'
> &
  Partial<Task>;

export function newTask(fields: NewTask, at: Instant): Task {
  return {
    assignedVehicleId: null,
    lat: null,
    lng: null,
    containerSize: '',
    expectedBinChips: [],
    instructions: '',
    orderRef: null,
    scheduledDate: null,
    dueFrom: null,
    sortOrder: null,
    status: 'assigned',
    failReason: null,
    noOneOnSite: false,
    createdAt: at,
    updatedAt: at,
    completedAt: null,
    finishedAt: null,
    finishedBy: null,
    cancelledAt: null,
    flags: [],
    ...fields,
  };
}

export function driverTask({ data }: Change<'task.create'>, companyId: string): NewTask {
  const { taskId, vehicleId, ...fields } = data;
  return { ...fields, id: taskId, companyId, assignedVehicleId: vehicleId, source: 'driver' };
}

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
