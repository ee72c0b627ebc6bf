import type { Change } from '../../../domain/changes';
import { Refusal } from '../../../domain/refusal';
import { attemptFor } from '../../../domain/tasks';
import { cancelledWeighEffect, manualWeighEffect, requestedWeigh } from '../../../domain/weighing';
import { SIGN_IN_AGAIN } from '../../../domain/wire';
import type { ChangeHandler } from '../../core/changeHandler';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import { notFound } from '../../core/errors';
import { ownedBy } from '../../core/table';
import { taskOfDriver, vehiclesHeld } from '../tasks/tasks.access';
import { weighbridges, weighs } from './weighing.model';
import { isWeighedByColleague, keepExtraResult, saveWeigh } from './weighing.service';
import { manualWeight, weighCancelled, weighRequested } from './weighing.validation';

/** A request and the typed weight that answers it share an id, and may arrive in either order. */
async function findOrAddWeigh(
  write: Write,
  change: Change<'weigh.request' | 'weigh.manual'>,
  driver: Driver,
) {
  const weigh = requestedWeigh(change, driver.operatorId);
  const known = await weighs.find(write, weigh.id, ownedBy(driver.operatorId));
  const task = await taskOfDriver(write, weigh.operatorId, (known ?? weigh).taskId, change.at);
  // A weight put down to a colleague's vehicle would change their net.
  const holds = (await vehiclesHeld(write, weigh.operatorId, change.at)).filter(({ vehicleIds }) =>
    vehicleIds.includes(weigh.vehicleId),
  );
  if (holds.length === 0) throw notFound('vehicle among those that you have held');
  if (weigh.weighbridgeId) await weighbridges.get(write, weigh.weighbridgeId);
  const stored =
    known ??
    (await weighs.insert(write, { ...weigh, attempt: attemptFor(task, change, weigh.vehicleId) }));
  if (driver.cutOffAt && (await isWeighedByColleague(write, stored)))
    throw new Refusal(SIGN_IN_AGAIN, "Sign in again to replace another driver's weight.");
  return stored;
}

const requestWeigh: ChangeHandler<'weigh.request'> = async (write, change, driver) =>
  saveWeigh(write, await findOrAddWeigh(write, change, driver));

const cancelWeigh: ChangeHandler<'weigh.cancel'> = async (write, { data }, { operatorId }) => {
  const weigh = await weighs.get(write, data.weighId, ownedBy(operatorId));
  return saveWeigh(write, weigh, cancelledWeighEffect(weigh));
};

const noteManualWeight: ChangeHandler<'weigh.manual'> = async (write, change, driver) => {
  const weigh = await findOrAddWeigh(write, change, driver);
  if (weigh.status === 'manual') await keepExtraResult(write, weigh, weigh, change.data);
  return saveWeigh(write, weigh, manualWeighEffect(weigh, change));
};

export const weighingChanges = {
  'weigh.request': { data: weighRequested, apply: requestWeigh },
  'weigh.cancel': { data: weighCancelled, apply: cancelWeigh },
  'weigh.manual': { data: manualWeight, apply: noteManualWeight },
};
