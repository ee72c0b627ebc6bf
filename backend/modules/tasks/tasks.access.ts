import type { OfAttempt, Task } from '../../../domain/records';
import { attemptFor } from '../../../domain/tasks';
import { laterOf, type Instant } from '../../../domain/time';
import type { Scope } from '../../core/context';
import { notFound } from '../../core/errors';
import { tasks } from './tasks.model';

/** A scan that ends as it begins, as a deactivated driver's does, took the vehicle from nobody. */
const HELD_BY_ANOTHER = `exists (
  select from vehicle_sessions
  where vehicle_id = scan.vehicle_id and start_at < scan.start_at
    and tstzrange(start_at, end_at) @> scan.start_at)`;

/** The vehicle that a driver was in. Refuses unless the task is or was on one they held lately. */
export async function vehicleWorking({ sql }: Scope, operatorId: string, task: Task, at: Instant) {
  const held = await sql.rows<{ vehicleId: string }>(
    `select vehicle_id as "vehicleId" from vehicle_sessions scan
     where $1 in (operator_id, scanned_by) and not void
       and coalesce(end_at, 'infinity') >= $3::timestamptz - interval '24 hours'
       and (end_at is distinct from start_at or not ${HELD_BY_ANOTHER})
     order by start_at > $2, start_at desc, id desc`,
    // A date from before the task existed must not bring back a vehicle held long ago.
    [operatorId, at, laterOf(at, task.createdAt)],
  );
  const wasOn = [task, ...(task.earlierAttempts ?? [])].map((each) => each.assignedVehicleId);
  if (held.some(({ vehicleId }) => wasOn.includes(vehicleId))) return held[0]!.vehicleId;
  throw notFound('task on a vehicle that you held in the 24 hours before');
}

/** A task that this driver may change at this time, or read the proof of. */
export async function taskOfDriver(
  scope: Scope,
  operatorId: string,
  taskId: string,
  at = scope.now,
) {
  const task = await tasks.get(scope, taskId);
  await vehicleWorking(scope, operatorId, task, at);
  return task;
}

/** As `taskOfDriver`, for work that belongs to one attempt, which the change then names. */
export async function workOnTask<C extends { at: Instant; data: OfAttempt }>(
  scope: Scope,
  operatorId: string,
  taskId: string,
  sent: C,
) {
  const task = await tasks.get(scope, taskId);
  const vehicleId = await vehicleWorking(scope, operatorId, task, sent.at);
  const change: C = { ...sent, data: { ...sent.data, attempt: attemptFor(task, sent, vehicleId) } };
  return { task, vehicleId, change };
}
