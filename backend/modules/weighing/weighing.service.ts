import type { WeighRequest, WeighResult } from '../../../domain/records';
import { attemptOf } from '../../../domain/tasks';
import { toEpochMs, toInstant } from '../../../domain/time';
import {
  bridgeResultEffect,
  netWeight,
  WEIGH_TIME_OUT,
  weightsDiffer,
} from '../../../domain/weighing';
import type { Write } from '../../core/companyWrite';
import type { Scope } from '../../core/context';
import { rooms } from '../../core/live';
import { tellOffice } from '../../core/officeEvents';
import { ANY_OWNER, ifGiven } from '../../core/table';
import { publish } from '../feed/feed.model';
import { raiseFlag } from '../flags/flags.model';
import { tasks } from '../tasks/tasks.model';
import { weighs, type WeighRecord } from './weighing.model';

const EXTRA_RESULTS_KEPT = 10;

export async function isWeighedByColleague(scope: Scope, weigh: WeighRequest) {
  const others = await weighs.all(scope, {
    'r.task_id = ?': weigh.taskId,
    'r.attempt = ?': attemptOf(weigh),
    'r.kind = ?': weigh.kind,
    'r.operator_id <> ? and r.weight_kg is not null': weigh.operatorId,
  });
  return others.length > 0;
}

/** Stores an effect, flags what then disagrees, and tells the phones and the office. */
export async function saveWeigh(write: Write, weigh: WeighRequest, effect?: Partial<WeighRequest>) {
  const after = { ...weigh, ...effect };
  if (after.weightKg !== weigh.weightKg && (await isWeighedByColleague(write, weigh)))
    await raiseFlag(write, 'weighs', weigh.id, 'replaces_colleague');
  if (weightsDiffer(after)) await raiseFlag(write, 'weighs', weigh.id, 'weights_differ');
  if (after.status === 'cancelled' && after.bridgeWeightKg !== null)
    await raiseFlag(write, 'weighs', weigh.id, 'weighed_but_cancelled');
  await publish(write, 'weighs', weigh.id, { rootId: weigh.taskId });
  tellOffice(write, 'weigh_request', weigh.id);
  return weighs.update(write, weigh.id, { ...effect });
}

/** A result that is merely sent again, after a lost answer, is not a second one. */
export async function keepExtraResult(
  write: Write,
  { id, extraResults }: WeighRecord,
  first: Pick<WeighRequest, keyof WeighResult>,
  { weightKg, ticketNo }: WeighResult,
) {
  const known = [first, ...extraResults];
  if (known.some((each) => each.weightKg === weightKg && each.ticketNo === ticketNo)) return;
  const kept = [...extraResults, { weightKg, ticketNo, at: write.now }].slice(-EXTRA_RESULTS_KEPT);
  await weighs.update(write, id, { extraResults: JSON.stringify(kept) });
  await raiseFlag(write, 'weighs', id, 'weighed_twice');
}

export async function noteBridgeResult(write: Write, id: string, result: WeighResult) {
  const before = await weighs.get(write, id, ANY_OWNER);
  const first = { weightKg: before.bridgeWeightKg, ticketNo: before.bridgeTicketNo };
  if (first.weightKg !== null) await keepExtraResult(write, before, first, result);
  const weigh = await saveWeigh(write, before, bridgeResultEffect(before, result, write.now));
  write.announce((live) => live.toDrivers(rooms.vehicle(weigh.vehicleId), 'weigh:result', weigh));
  return weigh;
}

/** A request that ran out while it was queued on the phone is never offered to the bridge. */
export const pendingWeighs = (scope: Scope, query: { weighbridgeId?: string; cursor?: string }) =>
  weighs.page(scope, query.cursor, {
    'r.status = ?': 'requested',
    'r.requested_at > ?': toInstant(toEpochMs(scope.now) - WEIGH_TIME_OUT),
    ...ifGiven({ 'r.weighbridge_id = ?': query.weighbridgeId }),
  });

export async function weightsOfTask(scope: Scope, taskId: string) {
  const attempt = attemptOf(await tasks.get(scope, taskId));
  return netWeight(await weighs.all(scope, { 'r.task_id = ?': taskId, 'r.attempt = ?': attempt }));
}
