import type { Photo, Place, Task } from '../records';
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

export interface TaskChanges {
  'task.create': DriverTaskFields & { taskId: string; vehicleId: string };
  'task.start': { taskId: string };
  'task.arrive': { taskId: string };
  'task.noOneOnSite': { taskId: string; noOneOnSite: boolean };
  'task.complete': { taskId: string };
  'task.fail': { taskId: string; reason: string };
  'bin.scan': Place & { scanId: string; taskId: string; chipCode: string };
  'photo.add': Place & { photoId: string; parentType: Photo['parentType']; parentId: string };
  'signature.add': { signatureId: string; taskId: string; signerName: string; svgPath: string };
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
  'photo.add': {
    label: 'Photo',
    links: ({ photoId, parentId }) => adds('photos', photoId, parentId),
  },
  'signature.add': {
    label: 'Signature',
    links: ({ signatureId, taskId }) => adds('signatures', signatureId, taskId),
  },
};
