import { sortedBy } from '../collections';
import type { Task } from '../records';
import type { RecordSet } from '../replay/recordSet';
import { DAY, earlierOf, toEpochMs, toInstant, type Instant } from '../time';
import type { Workday } from '../workday';
import { attemptOf } from './attempts';
import { hasProof } from './proof';
import { isFinished, isOpen } from './task';

/** Today in the company's time zone. */
interface CompanyDay {
  start: Instant;
  end: Instant;
}

export interface WorkingDay extends CompanyDay {
  operatorId: string;
  vehicleId: string;
  clockIn: Instant;
}

export const daysSince = (day: CompanyDay, now: number) =>
  Math.max(0, Math.floor((now - toEpochMs(day.end)) / DAY) + 1);

/** Offline, the last day heard from the server rolls forward. */
export function daysLater(day: CompanyDay, days: number): CompanyDay {
  const end = toEpochMs(day.end) + days * DAY;
  return days === 0 ? day : { start: toInstant(end - DAY), end: toInstant(end) };
}

export function workingDayOf({ shift, lastSession }: Workday, day: CompanyDay | null) {
  if (!shift || !lastSession || !day) return null;
  const { operatorId, vehicleId } = lastSession;
  return { ...day, operatorId, vehicleId, clockIn: shift.clockIn } satisfies WorkingDay;
}

const isDue = (task: Task, day: WorkingDay) =>
  task.assignedVehicleId === day.vehicleId && (task.dueFrom ?? '') < day.end;

export const isOnList = (task: Task, day: WorkingDay) => isOpen(task) && isDue(task, day);

/** How the office took an unfinished task off this driver's list, if it did. */
export function withdrawalOf(task: Task, day: WorkingDay) {
  if (isFinished(task) || isOnList(task, day)) return null;
  if (task.cancelledAt) return 'cancelled';
  return task.assignedVehicleId === day.vehicleId ? 'postponed' : 'reassigned';
}

/** A driver who was on site when the task was moved may have done it, and keeps that attempt. */
export function asSeenOn(task: Task, day: WorkingDay | null): Task {
  const { earlierAttempts = [] } = task;
  const last = earlierAttempts.at(-1);
  if (!day || isFinished(task) || isDue(task, day)) return task;
  if (last?.assignedVehicleId !== day.vehicleId || last.status !== 'on_site') return task;
  return {
    ...task,
    status: 'on_site',
    noOneOnSite: last.noOneOnSite,
    attempt: earlierAttempts.length,
  };
}

type Records = Pick<RecordSet, 'tasks' | 'photos' | 'signatures'>;

/** Whether the driver got far enough with a withdrawn task to have done the work. */
export function mayBeDone(records: Records, seen: Task, day: WorkingDay | null) {
  if (!day || isDue(seen, day)) return seen.status === 'on_site' || hasProof(records, seen);
  return attemptOf(seen) === seen.earlierAttempts?.length;
}

/**
 * Open tasks due by today in the office's order, and those finished today or in this shift. One that
 * was withdrawn after its proof was taken stays open to be completed. Stops keep their numbers as
 * others are finished.
 */
export function tasksOfTheDay(records: Records, day: WorkingDay | null) {
  if (!day) return { open: [], done: [], stopNumbers: new Map<string, number>() };
  const since = earlierOf(day.start, day.clockIn);
  const round: Task[] = [];
  const done: Task[] = [];
  for (const stored of records.tasks.values()) {
    const task = asSeenOn(stored, day);
    const { finishedAt, cancelledAt } = task;
    const movedAt = task === stored ? null : task.earlierAttempts?.at(-1)?.endedAt;
    if ((finishedAt ?? movedAt ?? cancelledAt ?? since) < since) continue;
    const isOwn = task.assignedVehicleId === day.vehicleId || task.finishedBy === day.operatorId;
    if (finishedAt && isOwn) done.push(task);
    if (!movedAt && !isDue(task, day)) continue;
    if (!(movedAt ?? cancelledAt) || hasProof(records, task)) round.push(task);
  }
  const stops = sortedBy(
    sortedBy(round, (task) => task.createdAt + task.id),
    (task) => task.sortOrder ?? Infinity,
  );
  return {
    open: stops.filter((task) => !isFinished(task)),
    done: sortedBy(done, (task) => task.finishedAt!).reverse(),
    stopNumbers: new Map(stops.map(({ id }, index) => [id, index + 1])),
  };
}
