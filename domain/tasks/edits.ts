import { searchKey } from '../input/search';
import type { Task } from '../records';
import type { Instant } from '../time';
import { anotherAttempt } from './attempts';

function pinAfter(task: Task, { lat, lng, address = task.address }: Partial<Task>): Partial<Task> {
  if (lat !== undefined)
    return lat === task.lat && lng === task.lng ? {} : { pinnedByDriver: false };
  // The old pin would send the driver to the old address.
  const isElsewhere = !task.pinnedByDriver && searchKey(address) !== searchKey(task.address);
  return isElsewhere ? { lat: null, lng: null } : {};
}

/** The task after an edit by the office. `today` is the company's date. */
export function editedTask(task: Task, fields: Partial<Task>, now: Instant, today: string): Task {
  const edited = { ...task, ...fields, ...pinAfter(task, fields) };
  const isPostponed = [task.scheduledDate ?? today, today].every(
    (day) => (edited.scheduledDate ?? today) > day,
  );
  const isMoved = isPostponed || edited.assignedVehicleId !== task.assignedVehicleId;
  return isMoved && task.assignedVehicleId ? { ...edited, ...anotherAttempt(task, now) } : edited;
}
