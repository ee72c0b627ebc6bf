import { TASK_FLAGS } from '../../../domain/flags/tasks';
import type { Task } from '../../../domain/records';
import {
  anotherAttempt,
  editedTask,
  isFinished,
  isOpen,
  newTask,
  type NewTask,
} from '../../../domain/tasks';
import type { Write } from '../../core/companyWrite';
import type { Scope } from '../../core/context';
import { HttpRefusal, notFound } from '../../core/errors';
import { tellOffice } from '../../core/officeEvents';
import { raiseFlag, setFlags } from '../flags/flags.model';
import { vehicles } from '../vehicles/vehicles.model';
import { companyDate, tasks } from './tasks.model';
import { flagMissingProof } from './tasks.proof';
import { insertTask, updateTask } from './tasks.save';
import type { OfficeTaskFields, TaskPlan } from './tasks.validation';

/** Looks up the vehicles of many plans at once, and gives the check for each plan. */
export async function vehicleCheck(scope: Scope, plans: Partial<TaskPlan>[]) {
  const ids = plans.flatMap(({ assignedVehicleId }) => assignedVehicleId ?? []);
  const known = ids.length > 0 ? await vehicles.withIds(scope, ids) : [];
  return ({ assignedVehicleId: id }: Partial<TaskPlan>, task?: Task) => {
    if (!id || id === task?.assignedVehicleId) return;
    const vehicle = known.find((each) => each.id === id);
    if (!vehicle) throw notFound('vehicle');
    if (vehicle.retiredAt) {
      throw new HttpRefusal(409, 'vehicle_retired', `${vehicle.registration} has been retired.`);
    }
  };
}

const checkVehicle = async (scope: Scope, plan: Partial<TaskPlan>, task?: Task) =>
  (await vehicleCheck(scope, [plan]))(plan, task);

/** Moving a closed task would put it on nobody's list, while looking as if it had. */
export function refuseIfClosedAndMoved(task: Task, plan: Partial<TaskPlan>) {
  const { assignedVehicleId, scheduledDate } = { ...task, ...plan };
  if (isOpen(task)) return;
  if (assignedVehicleId === task.assignedVehicleId && scheduledDate === task.scheduledDate) return;
  const state = isFinished(task) ? task.status : 'cancelled';
  throw new HttpRefusal(
    409,
    'task_closed',
    `This task is ${state}. To have it done on another vehicle or day, call POST /v1/office/tasks/${task.id}/reopen.`,
  );
}

export async function addTask(write: Write, fields: NewTask) {
  await checkVehicle(write, fields);
  return insertTask(write, newTask(fields, write.now));
}

export async function editTask(write: Write, id: string, fields: Partial<OfficeTaskFields>) {
  const task = await tasks.get(write, id);
  await checkVehicle(write, fields, task);
  refuseIfClosedAndMoved(task, fields);
  return updateTask(write, task, editedTask(task, fields, write.now, await companyDate(write)));
}

export async function cancelTask(write: Write, id: string) {
  const task = await tasks.get(write, id);
  if (task.cancelledAt) return task;
  if (isFinished(task)) await raiseFlag(write, 'tasks', id, 'done_but_cancelled');
  return updateTask(write, task, { cancelledAt: write.now });
}

export async function reopenTask(write: Write, id: string, plan: Partial<TaskPlan>) {
  const task = await tasks.get(write, id);
  if (isOpen(task)) {
    throw new HttpRefusal(409, 'task_open', 'This task is still open. Move it with PATCH.');
  }
  await checkVehicle(write, { ...task, ...plan });
  // They were about the last outcome, and would hide the same trouble with the next.
  for (const name of Object.keys(TASK_FLAGS) as (keyof typeof TASK_FLAGS)[]) {
    await setFlags(write, 'tasks', name, [{ id, flagged: false }]);
  }
  return updateTask(write, task, {
    ...anotherAttempt(task, write.now),
    ...plan,
    cancelledAt: null,
  });
}

/** Called when a task has gained or lost a scan, photo or signature. */
export async function noteProof(write: Write, task: Task) {
  if (!task.flags.includes('proof_missing')) return tellOffice(write, 'task', task.id);
  await flagMissingProof(write, task);
  await updateTask(write, task, {});
}
