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
import { holdOnTask, workOnTask } from './tasks.access';
import { flagMissingProof, storedProof } from './tasks.proof';
import { insertTask, updateTask } from './tasks.save';
import { isFarFromSite, keepStep, type PlacedStep } from './tasks.steps';
import { noOneOnSite, taskCreated, taskFailed, taskStep } from './tasks.validation';

const addDriverTask: ChangeHandler<'task.create'> = async (write, change, { operatorId }) => {
  const task = newTask(driverTask(change, write.companyId), change.at);
  await holdOnTask(write, operatorId, task, change.at);
  await insertTask(write, task);
};

/** An outcome is always kept. Whatever it clashes with is put to the office. */
async function flagClashes(write: Write, task: Task, outcome: PlacedStep, vehicleId: string) {
  const flag = (name: FlagName) => raiseFlag(write, 'tasks', task.id, name);
  if (task.cancelledAt) await flag('done_but_cancelled');
  if (vehicleId !== task.assignedVehicleId) await flag('done_but_reassigned');
  else if (attemptFor(task, outcome) < attemptOf(task)) await flag('earlier_attempt');
  if (isFinished(task)) await flag('finished_twice');
  if (isFarFromSite(task, outcome.data)) await flag('far_from_site');
  // Null says that the phone had no position. An app that never sends one leaves it out.
  const isUnplaced = outcome.data.lat === null && task.lat !== null;
  if (outcome.type === 'task.fail' && isUnplaced) await flag('no_position');
}

/** A cut-off token hands in work, but replaces no outcome and takes on no vehicle's tasks. */
const isHeeded = ({ cutOffAt }: Driver, work: { task: Task; isDoubtful: boolean }) =>
  !cutOffAt || !(isFinished(work.task) || work.isDoubtful);

async function applyStep(write: Write, task: Task, step: TaskStep, operatorId: string) {
  const effect = stepEffect(task, step, operatorId);
  await flagMissingProof(write, { ...task, ...effect });
  await updateTask(write, task, effect);
}

const takeStep: ChangeHandler<PlacedStep['type']> = async (write, sent, driver) => {
  const { operatorId } = driver;
  const work = await workOnTask(write, operatorId, sent.data.taskId, sent);
  const { task, change } = work;
  const isOutcome = change.type === 'task.complete' || change.type === 'task.fail';
  await keepStep(write, task, change, operatorId);
  if (isOutcome) await flagClashes(write, task, change, work.vehicleId);
  if (isHeeded(driver, work)) return applyStep(write, task, change, operatorId);
  if (isOutcome) await raiseFlag(write, 'tasks', task.id, 'outcome_not_applied');
  await updateTask(write, task, {});
};

const markNoOneOnSite: ChangeHandler<'task.noOneOnSite'> = async (write, sent, driver) => {
  const work = await workOnTask(write, driver.operatorId, sent.data.taskId, sent);
  const { task, change } = work;
  const { signature } = await storedProof(write, task, change.data.attempt);
  if (!signature && isHeeded(driver, work)) await applyStep(write, task, change, driver.operatorId);
};

export const taskChanges = {
  'task.create': { data: taskCreated, apply: addDriverTask },
  'task.start': { data: taskStep, apply: takeStep },
  'task.arrive': { data: taskStep, apply: takeStep },
  'task.noOneOnSite': { data: noOneOnSite, apply: markNoOneOnSite },
  'task.complete': { data: taskStep, apply: takeStep },
  'task.fail': { data: taskFailed, apply: takeStep },
};
