import { searchKey } from '../../../domain/input/search';
import type { Task } from '../../../domain/records';
import { isFinished, isOpen, newTask, type NewTask } from '../../../domain/tasks';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import { rememberAddress } from '../addresses/addresses.model';
import { raiseFlag } from '../flags/flags.model';
import { FINISHED_RECORD_LIFE, publish } from '../feed/feed.model';
import { vehicles } from '../vehicles/vehicles.model';
import { tasks } from './tasks.model';
import type { OfficeTaskFields } from './tasks.validation';

/** `wasOn` is the vehicle that had the task before this change. */
export async function publishTask(write: Write, task: Task, wasOn = task.assignedVehicleId) {
  const { id, assignedVehicleId } = task;
  await publish(write, 'tasks', id, { keepFor: isOpen(task) ? undefined : FINISHED_RECORD_LIFE });
  write.announce((live) => {
    if (wasOn && wasOn !== assignedVehicleId) {
      live.toDrivers(rooms.vehicle(wasOn), 'task:cancel', { id, reason: 'reassigned' });
    }
    if (!assignedVehicleId) return;
    const room = rooms.vehicle(assignedVehicleId);
    if (task.cancelledAt) live.toDrivers(room, 'task:cancel', { id, reason: 'cancelled' });
    else live.toDrivers(room, 'task:upsert', task);
  });
  return task;
}

export async function addTask(write: Write, fields: NewTask, at: Instant) {
  if (fields.assignedVehicleId) await vehicles.get(write, fields.assignedVehicleId);
  const derived = { dueFrom: undefined, flags: undefined };
  const task = await tasks.insert(write, {
    ...newTask(fields, at),
    ...derived,
    updatedAt: write.now,
  });
  await rememberAddress(write, task);
  return publishTask(write, task);
}

export async function editTask(write: Write, id: string, fields: Partial<OfficeTaskFields>) {
  const before = await tasks.get(write, id);
  const { assignedVehicleId = before.assignedVehicleId } = fields;
  if (assignedVehicleId !== before.assignedVehicleId) {
    if (assignedVehicleId) await vehicles.get(write, assignedVehicleId);
    if (isFinished(before)) await raiseFlag(write, 'tasks', id, 'done_but_reassigned');
  }
  // The old pin would send the driver to the old address.
  const moved = searchKey(fields.address ?? before.address) !== searchKey(before.address);
  const unplaced = moved ? { lat: null, lng: null } : {};
  const task = await tasks.update(write, id, { ...unplaced, ...fields, updatedAt: write.now });
  await rememberAddress(write, task);
  return publishTask(write, task, before.assignedVehicleId);
}

export async function cancelTask(write: Write, id: string) {
  const task = await tasks.get(write, id);
  if (task.cancelledAt) return task;
  if (isFinished(task)) await raiseFlag(write, 'tasks', id, 'done_but_cancelled');
  return publishTask(
    write,
    await tasks.update(write, id, { cancelledAt: write.now, updatedAt: write.now }),
  );
}
