import type { FlagName } from '../../../domain/flags';
import type { Task } from '../../../domain/records';
import {
  driverTask,
  isFinished,
  missingProof,
  stepEffect,
  type TaskStep,
} from '../../../domain/tasks';
import type { Write } from '../../core/companyWrite';
import type { ChangeHandler } from '../../core/changeHandler';
import { raiseFlag } from '../flags/flags.model';
import { proofHeld } from '../proof/proof.model';
import { vehicleLastScannedBy } from '../sessions/sessions.model';
import { tasks } from './tasks.model';
import { addTask, publishTask } from './tasks.service';
import { noOneOnSite, taskCreated, taskFailed, taskStep } from './tasks.validation';

export const addDriverTask: ChangeHandler<'task.create'> = (write, change) =>
  addTask(write, driverTask(change, write.companyId), change.at);

/** An outcome always stands. Whatever it clashes with is put to the office. */
async function flagClashes(write: Write, task: Task, outcome: TaskStep, operatorId: string) {
  const flag = (name: FlagName) => raiseFlag(write, 'tasks', task.id, name);
  const driven = await vehicleLastScannedBy(write.sql, operatorId, outcome.at);
  if (task.cancelledAt) await flag('done_but_cancelled');
  if (driven !== task.assignedVehicleId) await flag('done_but_reassigned');
  if (isFinished(task)) await flag('finished_twice');
  if (outcome.type === 'task.complete' && missingProof(task, await proofHeld(write, task.id))) {
    await flag('proof_missing');
  }
}

export const takeTaskStep: ChangeHandler<TaskStep['type']> = async (
  write,
  step,
  { operatorId },
) => {
  const task = await tasks.get(write, step.data.taskId);
  if (step.type === 'task.complete' || step.type === 'task.fail') {
    await flagClashes(write, task, step, operatorId);
  }
  const effect = { ...stepEffect(task, step, operatorId), updatedAt: write.now };
  await publishTask(write, await tasks.update(write, task.id, effect));
};

export const taskChanges = {
  'task.create': { data: taskCreated, apply: addDriverTask },
  'task.start': { data: taskStep, apply: takeTaskStep },
  'task.arrive': { data: taskStep, apply: takeTaskStep },
  'task.noOneOnSite': { data: noOneOnSite, apply: takeTaskStep },
  'task.complete': { data: taskStep, apply: takeTaskStep },
  'task.fail': { data: taskFailed, apply: takeTaskStep },
};
