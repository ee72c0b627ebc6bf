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

/** A cut-off phone's scan displaces nobody, but one made before the cut-off put its driver in the cab. */
const MADE_BEFORE_CUT_OFF = `facts ->> 'at' <= facts ->> 'cutOffAt'
  and facts ->> 'undoneAt' is null and facts #>> '{corrected,void}' is null`;

export interface Holding {
  /** As scanned, and as the office may since have corrected it. */
  vehicleIds: string[];
  /** Only a cut-off phone vouches for it, and it is dated later or its driver has been deactivated. */
  isDoubtful: boolean;
}

/** What a driver has held since 24 h before a time, and first what they held at it. */
export const vehiclesHeld = ({ sql }: Scope, operatorId: string, at: Instant, since = at) =>
  sql.rows<Holding>(
    `select array[vehicle_id::text, coalesce(facts ->> 'vehicleId', vehicle_id::text)] as "vehicleIds",
       facts ->> 'cutOffAt' is not null and (facts ->> 'at' > facts ->> 'cutOffAt'
         or not (select active from operators where id = $1)) as "isDoubtful"
     from vehicle_sessions scan
     where $1 in (operator_id, scanned_by)
       and coalesce(end_at, 'infinity') >= $3::timestamptz - interval '24 hours'
       and (not void and (end_at is distinct from start_at or not ${HELD_BY_ANOTHER})
         or ${MADE_BEFORE_CUT_OFF})
     order by start_at > $2, start_at desc, id desc`,
    [operatorId, at, since],
  );

/** A task that release 1.0.0 moved could have been on any vehicle. */
async function mayHaveJustMoved({ sql }: Scope, { id }: Task, at: Instant) {
  const moved = await sql.rows(
    "select from tasks where id = $1 and maybe_moved_at + interval '24 hours' >= $2",
    [id, at],
  );
  return moved.length > 0;
}

/** Refuses unless the task is or was on a vehicle that the driver held lately. */
export async function holdOnTask(scope: Scope, operatorId: string, task: Task, at: Instant) {
  // A date from before the task existed must not bring back a vehicle held long ago.
  const held = await vehiclesHeld(scope, operatorId, at, laterOf(at, task.createdAt));
  const wasOn = [task, ...(task.earlierAttempts ?? [])].map((each) => each.assignedVehicleId);
  const withTask = ({ vehicleIds }: Holding) => vehicleIds.find((id) => wasOn.includes(id));
  const allCount = !held.some(withTask) && (await mayHaveJustMoved(scope, task, at));
  const grounds = allCount ? held : held.filter(withTask);
  if (grounds.length === 0)
    throw notFound('task on a vehicle that you held in the 24 hours before');
  return {
    /** The vehicle that the driver was in. */
    vehicleId: withTask(held[0]!) ?? held[0]!.vehicleIds[0]!,
    isDoubtful: grounds.every(({ isDoubtful }) => isDoubtful),
  };
}

/** A task that this driver may change at this time, or read the proof of. */
export async function taskOfDriver(
  scope: Scope,
  operatorId: string,
  taskId: string,
  at = scope.now,
) {
  const task = await tasks.get(scope, taskId);
  await holdOnTask(scope, operatorId, task, at);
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
  const hold = await holdOnTask(scope, operatorId, task, sent.at);
  const change: C = {
    ...sent,
    data: { ...sent.data, attempt: attemptFor(task, sent, hold.vehicleId) },
  };
  return { ...hold, task, change };
}
