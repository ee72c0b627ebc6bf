import type { OfAttempt, Task, TaskProgress } from '../records';
import type { Instant } from '../time';
import { NOT_STARTED } from './task';

export const attemptOf = ({ attempt = 1 }: OfAttempt) => attempt;

export const progressOf = (task: Task, attempt: number): TaskProgress =>
  task.earlierAttempts?.[attempt - 1] ?? task;

/** The attempt that a change names, or else the one that its vehicle had at the time. */
export function attemptFor(
  { earlierAttempts = [], assignedVehicleId }: Task,
  { at, data }: { at: Instant; data: OfAttempt },
  vehicleId = assignedVehicleId,
): number {
  const attempts = [...earlierAttempts, { assignedVehicleId, endedAt: null }];
  if (data.attempt) return Math.min(data.attempt, attempts.length);
  const own = attempts.filter((each) => each.assignedVehicleId === vehicleId);
  const meant = own.find(({ endedAt }) => endedAt === null || endedAt > at) ?? own.at(-1);
  return meant ? attempts.indexOf(meant) + 1 : attempts.length;
}

/** The fields that put the present attempt away and begin another. */
export function anotherAttempt(task: Task, endedAt: Instant): Partial<Task> {
  const { status, failReason, noOneOnSite, completedAt, finishedAt, finishedBy } = task;
  const progress = { status, failReason, noOneOnSite, completedAt, finishedAt, finishedBy };
  const { assignedVehicleId, scheduledDate, earlierAttempts: earlier = [] } = task;
  const earlierAttempts = [...earlier, { ...progress, assignedVehicleId, scheduledDate, endedAt }];
  return { ...NOT_STARTED, earlierAttempts, attempt: earlierAttempts.length + 1 };
}
