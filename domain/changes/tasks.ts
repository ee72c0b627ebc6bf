import type { OfAttempt, Photo, Place, Task } from '../records';
import { adds, edits, type ChangeTable } from './links';

export type DriverTaskFields = Pick<
  Task,
  | 'type'
  | 'customerName'
  | 'address'
  | 'lat'
  | 'lng'
  | 'containerSize'
  | 'instructions'
  | 'orderRef'
>;

/** Work names the attempt that the phone had in hand, as the office may have begun another. */
type OfTask = OfAttempt & { taskId: string };
export type StepData = OfTask & Partial<Place>;

export interface TaskChanges {
  'task.create': DriverTaskFields &
    Pick<Task, 'pinnedByDriver'> & { taskId: string; vehicleId: string };
  'task.start': StepData;
  'task.arrive': StepData;
  'task.noOneOnSite': OfTask & { noOneOnSite: boolean };
  'task.complete': StepData;
  'task.fail': StepData & { reason: string };
  'bin.scan': OfTask & Place & { scanId: string; chipCode: string };
  'bin.remove': { scanId: string; taskId: string };
  'photo.add': OfAttempt & Place & Pick<Photo, 'parentType' | 'parentId'> & { photoId: string };
  'photo.remove': { photoId: string; taskId: string };
  'signature.add': OfTask & { signatureId: string; signerName: string; svgPath: string };
}

const editsTask = ({ taskId }: { taskId: string }) => edits('tasks', taskId);

export const TASK_CHANGES: ChangeTable<TaskChanges> = {
  'task.create': { label: 'New task', links: ({ taskId }) => adds('tasks', taskId) },
  'task.start': { label: 'Task started', links: editsTask },
  'task.arrive': { label: 'Arrived on site', links: editsTask },
  'task.noOneOnSite': { label: 'No one on site', links: editsTask },
  'task.complete': { label: 'Task completed', links: editsTask },
  'task.fail': { label: 'Task failed', links: editsTask },
  'bin.scan': {
    label: 'Bin scan',
    links: ({ scanId, taskId }) => adds('binScans', scanId, taskId),
  },
  'bin.remove': { label: 'Bin scan removed', links: ({ scanId }) => edits('binScans', scanId) },
  'photo.add': {
    label: 'Photo',
    links: ({ photoId, parentId }) => adds('photos', photoId, parentId),
  },
  'photo.remove': { label: 'Photo removed', links: ({ photoId }) => edits('photos', photoId) },
  'signature.add': {
    label: 'Signature',
    links: ({ signatureId, taskId }) => adds('signatures', signatureId, taskId),
  },
};
