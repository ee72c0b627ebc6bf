import type { Change } from '../../../domain/changes';
import { toEpochMs, toInstant } from '../../../domain/time';
import {
  bridgeResultEffect,
  manualWeighEffect,
  netWeight,
  requestedWeigh,
  WEIGH_TIME_OUT,
} from '../../../domain/weighing';
import type { Write } from '../../core/companyWrite';
import type { Driver, Scope } from '../../core/context';
import { rooms } from '../../core/live';
import { ANY_OWNER, ifGiven, ownedBy } from '../../core/table';
import type { ChangeHandler } from '../../core/changeHandler';
import { publish } from '../feed/feed.model';
import { tasks } from '../tasks/tasks.model';
import { vehicles } from '../vehicles/vehicles.model';
import { weighbridges, weighs } from './weighing.model';
import type { BridgeResult } from './weighing.validation';

export async function requestWeigh(
  write: Write,
  change: Change<'weigh.request' | 'weigh.manual'>,
  { operatorId }: Pick<Driver, 'operatorId'>,
) {
  const weigh = requestedWeigh(change, operatorId);
  await tasks.get(write, weigh.taskId);
  await vehicles.get(write, weigh.vehicleId);
  if (weigh.weighbridgeId) await weighbridges.get(write, weigh.weighbridgeId);
  await weighs.insert(write, weigh);
  await publish(write, 'weighs', weigh.id, { rootId: weigh.taskId });
}

export const noteManualWeight: ChangeHandler<'weigh.manual'> = async (
  write,
  change,
  { operatorId },
) => {
  const { weighId } = change.data;
  if (!(await weighs.find(write, weighId, ownedBy(operatorId))))
    await requestWeigh(write, change, { operatorId });
  const { taskId } = await weighs.update(
    write,
    weighId,
    manualWeighEffect(await weighs.get(write, weighId, ownedBy(operatorId)), change),
  );
  await publish(write, 'weighs', weighId, { rootId: taskId });
};

export async function noteBridgeResult(write: Write, id: string, result: BridgeResult) {
  const effect = bridgeResultEffect(await weighs.get(write, id, ANY_OWNER), result, write.now);
  const weigh = await weighs.update(write, id, effect);
  await publish(write, 'weighs', id, { rootId: weigh.taskId });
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
  await tasks.get(scope, taskId);
  return netWeight(await weighs.all(scope, { 'r.task_id = ?': taskId }));
}
