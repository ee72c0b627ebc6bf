import type { Change } from '../../../domain/changes';
import { isPlaced } from '../../../domain/nearest';
import { distanceM } from '../../../domain/position/geometry';
import type { Place, Task } from '../../../domain/records';
import { attemptFor, attemptOf } from '../../../domain/tasks';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { setFlags } from '../flags/flags.model';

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

/** Allows for a large site, and for a pin in the middle of a postcode. */
const NEAR_SITE_M = 500;

function metresFromSite(task: Task, { lat = null, lng = null }: Partial<Place>) {
  const place = { lat, lng };
  return isPlaced(task) && isPlaced(place) ? Math.round(distanceM(task, place)) : null;
}

export const isFarFromSite = (task: Task, place: Partial<Place>) =>
  (metresFromSite(task, place) ?? 0) > NEAR_SITE_M;

export async function keepStep(write: Write, task: Task, step: PlacedStep, operatorId: string) {
  const what = [
    step.type.replace('task.', ''),
    step.type === 'task.fail' ? step.data.reason : null,
  ];
  const where = [step.data.lat, step.data.lng, metresFromSite(task, step.data)];
  await write.sql.rows(
    `insert into task_steps
       (company_id, operator_id, task_id, attempt, at, type, fail_reason, lat, lng, distance_m)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [write.companyId, operatorId, task.id, attemptFor(task, step), step.at, ...what, ...where],
  );
}

/** For a new pin. A step whose position has been forgotten keeps the distance that it had. */
export async function measureStepsAgain(write: Write, task: Task) {
  if (!isPlaced(task)) return;
  const steps = await write.sql.rows<Place & Pick<Step, 'type' | 'attempt'> & { id: number }>(
    'select id, type, attempt, lat, lng from task_steps where task_id = $1 and lat is not null',
    [task.id],
  );
  for (const step of steps) {
    const values = [step.id, metresFromSite(task, step)];
    await write.sql.rows('update task_steps set distance_m = $2 where id = $1', values);
  }
  const outcomes = steps.filter(
    ({ type, attempt }) => ['complete', 'fail'].includes(type) && attempt >= attemptOf(task),
  );
  if (outcomes.length === 0) return;
  const flagged = outcomes.some((outcome) => isFarFromSite(task, outcome));
  await setFlags(write, 'tasks', 'far_from_site', [{ id: task.id, flagged }]);
}
