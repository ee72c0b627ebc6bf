import type { Change } from '../changes';
import type { Task, TaskProgress } from '../records';
import type { Instant } from '../time';

export const isFinished = ({ finishedAt }: TaskProgress) => finishedAt !== null;
export const isOpen = (task: Task) => !isFinished(task) && task.cancelledAt === null;

export const NOT_STARTED: TaskProgress = {
  status: 'assigned',
  failReason: null,
  noOneOnSite: false,
  completedAt: null,
  finishedAt: null,
  finishedBy: null,
};

export type NewTask = Pick<
  Task,
  'id' | 'companyId' | 'source' | 'type' | 'customerName' | 'address'
> &
  Partial<Task>;

export function newTask(fields: NewTask, at: Instant): Task {
  return {
    externalId: null,
    assignedVehicleId: null,
    lat: null,
    lng: null,
    pinnedByDriver: false,
    containerSize: '',
    expectedBinChips: [],
    instructions: '',
    orderRef: null,
    scheduledDate: null,
    dueFrom: null,
    sortOrder: null,
    attempt: 1,
    earlierAttempts: [],
    createdAt: at,
    updatedAt: at,
    cancelledAt: null,
    flags: [],
    ...NOT_STARTED,
    ...fields,
  };
}

export function driverTask({ data }: Change<'task.create'>, companyId: string): NewTask {
  const { taskId, vehicleId, pinnedByDriver = true, ...fields } = data;
  return {
    ...fields,
    id: taskId,
    companyId,
    assignedVehicleId: vehicleId,
    source: 'driver',
    pinnedByDriver: pinnedByDriver && fields.lat !== null,
  };
}
