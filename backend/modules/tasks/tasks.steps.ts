import type { Change } from '../../../domain/changes';
import { isPlaced } from '../../../domain/nearest';
import { distanceM } from '../../../domain/position/geometry';
import type { Place, Task } from '../../../domain/records';
import { attemptFor } from '../../../domain/tasks';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';

export const STEP_TYPES = ['start', 'arrive', 'complete', 'fail'] as const;

/** Proof of attendance. */
export interface Step extends Place {
  type: (typeof STEP_TYPES)[number];
  at: Instant;
  operatorId: string;
  attempt: number;
  distanceM: number | null;
  failReason: string | null;
}

export type PlacedStep = Change<`task.${Step['type']}`>;

export const STEPS_OF_TASK = `array(
  select json_build_object('type', type, 'at', iso(at), 'operatorId', operator_id,
    'attempt', attempt, 'lat', lat, 'lng', lng, 'distanceM', distance_m, 'failReason', fail_reason)
  from task_steps where task_id = r.id order by at, id)`;

export function metresFromSite(task: Task, { data: { lat = null, lng = null } }: PlacedStep) {
  const place = { lat, lng };
  return isPlaced(task) && isPlaced(place) ? Math.round(distanceM(task, place)) : null;
}

export async function keepStep(write: Write, task: Task, step: PlacedStep, operatorId: string) {
  const what = [
    step.type.replace('task.', ''),
    step.type === 'task.fail' ? step.data.reason : null,
  ];
  const where = [step.data.lat, step.data.lng, metresFromSite(task, step)];
  await write.sql.rows(
    `insert into task_steps
       (company_id, operator_id, task_id, attempt, at, type, fail_reason, lat, lng, distance_m)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [write.companyId, operatorId, task.id, attemptFor(task, step), step.at, ...what, ...where],
  );
}
