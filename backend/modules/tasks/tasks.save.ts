import { isDeepStrictEqual } from 'node:util';

import type { Task } from '../../../domain/records';
import type { Write } from '../../core/companyWrite';
import { rooms, type DriverEvent } from '../../core/live';
import { tellOffice } from '../../core/officeEvents';
import { forgetUnusedAddresses, rememberAddresses } from '../addresses/addresses.model';
import { publishTasks } from '../feed/feed.model';
import { rowOf, tasks } from './tasks.model';
import { matchScansAgain } from './tasks.proof';
import { measureStepsAgain } from './tasks.steps';

/** A task as it is being stored, and as it was before unless it is new. */
export interface Saved {
  task: Task;
  before?: Task;
}

const changing = (saved: Saved[], ...fields: (keyof Task)[]) =>
  saved.filter(({ task, before }) =>
    fields.some((field) => !isDeepStrictEqual(task[field], before?.[field])),
  );

async function updateAddresses(write: Write, saved: Saved[]) {
  const sites: Record<Task['source'], Task[]> = { office: [], driver: [] };
  for (const { task, before } of saved) {
    const givenBy = task.pinnedByDriver ? 'driver' : before ? 'office' : task.source;
    sites[givenBy].push(task);
  }
  await rememberAddresses(write, 'office', sites.office);
  await rememberAddresses(write, 'driver', sites.driver);
  await forgetUnusedAddresses(
    write,
    saved.flatMap(({ before }) => before ?? []),
  );
}

function eventsFor({ task, before }: Saved) {
  const { id, assignedVehicleId } = task;
  const wasOn = before?.assignedVehicleId;
  const events: DriverEvent[] = [];
  if (wasOn && wasOn !== assignedVehicleId) {
    const room = rooms.vehicle(wasOn);
    events.push({ room, event: 'task:cancel', payload: { id, reason: 'reassigned' } });
  }
  if (assignedVehicleId) {
    const room = rooms.vehicle(assignedVehicleId);
    events.push(
      task.cancelledAt
        ? { room, event: 'task:cancel', payload: { id, reason: 'cancelled' } }
        : { room, event: 'task:upsert', payload: task },
    );
  }
  return events;
}

/** Judges the work on edited tasks afresh. It comes first, so that they are saved with their flags. */
export async function beforeSaving(write: Write, edits: Saved[]) {
  const edited = edits.filter(({ before }) => before);
  for (const { task } of changing(edited, 'expectedBinChips')) await matchScansAgain(write, task);
  for (const { task } of changing(edited, 'lat', 'lng')) await measureStepsAgain(write, task);
}

/** All that follows from storing tasks, for one or for many. */
export async function afterSaving(write: Write, saved: Saved[]) {
  await updateAddresses(write, changing(saved, 'customerName', 'address', 'lat', 'lng'));
  const stored = saved.map(({ task }) => task);
  await publishTasks(write, stored);
  write.announce((live) => live.toDriversInBulk(saved.flatMap(eventsFor)));
  tellOffice(write, 'task', ...stored.map(({ id }) => id));
}

export async function insertTask(write: Write, fields: Task) {
  const task = await tasks.insert(write, rowOf(write, fields));
  await afterSaving(write, [{ task }]);
  return task;
}

export async function updateTask(write: Write, before: Task, fields: Partial<Task>) {
  const edited = { ...before, ...fields };
  await beforeSaving(write, [{ task: edited, before }]);
  const task = await tasks.update(write, before.id, rowOf(write, edited));
  await afterSaving(write, [{ task, before }]);
  return task;
}
