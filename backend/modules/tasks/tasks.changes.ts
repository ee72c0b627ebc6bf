import type { FlagName } from '../../../domain/flags';
import type { Task } from '../../../domain/records';
import {
  attemptFor,
  attemptOf,
  driverTask,
  isFinished,
  newTask,
  stepEffect,
  type TaskStep,
} from '../../../domain/tasks';
import type { ChangeHandler } from '../../core/changeHandler';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import { raiseFlag } from '../flags/flags.model';
import { vehicleWorking, workOnTask } from './tasks.access';
import { flagMissingProof, storedProof } from './tasks.proof';
import { insertTask, updateTask } from './tasks.save';
import { keepStep, metresFromSite, type PlacedStep } from './tasks.steps';
import { noOneOnSite, taskCreated, taskFailed, taskStep } from './tasks.validation';

/** Allows for a large site, and for a pin in the middle of a postcode. */
const NEAR_SITE_M = 500;

const addDriverTask: ChangeHandler<'task.create'> = async (write, change, { operatorId }) => {
  const task = newTask(driverTask(change, write.companyId), change.at);
  await vehicleWorking(write, operatorId, task, change.at);
  await insertTask(write, task);
};

/** An outcome is always kept. Whatever it clashes with is put to the office. */
async function flagClashes(write: Write, task: Task, outcome: PlacedStep, vehicleId: string) {
  const flag = (name: FlagName) => raiseFlag(write, 'tasks', task.id, name);
  if (task.cancelledAt) await flag('done_but_cancelled');
  if (vehicleId !== task.assignedVehicleId) await flag('done_but_reassigned');
  else if (attemptFor(task, outcome) < attemptOf(task)) await flag('earlier_attempt');
  if (isFinished(task)) await flag('finished_twice');
  if ((metresFromSite(task, outcome) ?? 0) > NEAR_SITE_M) await flag('far_from_site');
}

async function applyStep(write: Write, task: Task, step: TaskStep, driver: Driver) {
  // A token that has been cut off hands in its work, but replaces no outcome.
  const effect =
    driver.cutOffAt && isFinished(task) ? {} : stepEffect(task, step, driver.operatorId);
  await flagMissingProof(write, { ...task, ...effect });
  await updateTask(write, task, effect);
}

const takeStep: ChangeHandler<PlacedStep['type']> = async (write, sent, driver) => {
  const { operatorId } = driver;
  const { task, vehicleId, change } = await workOnTask(write, operatorId, sent.data.taskId, sent);
  await keepStep(write, task, change, operatorId);
  if (change.type === 'task.complete' || change.type === 'task.fail') {
    await flagClashes(write, task, change, vehicleId);
  }
  await applyStep(write, task, change, driver);
};

const markNoOneOnSite: ChangeHandler<'task.noOneOnSite'> = async (write, sent, driver) => {
  const { task, change } = await workOnTask(write, driver.operatorId, sent.data.taskId, sent);
  const { signature } = await storedProof(write, task, change.data.attempt);
  if (!signature) await applyStep(write, task, change, driver);
};

export const taskChanges = {
  'task.create': { data: taskCreated, apply: addDriverTask },
  'task.start': { data: taskStep, apply: takeStep },
  'task.arrive': { data: taskStep, apply: takeStep },
  'task.noOneOnSite': { data: noOneOnSite, apply: markNoOneOnSite },
  'task.complete': { data: taskStep, apply: takeStep },
  'task.fail': { data: taskFailed, apply: takeStep },
};
