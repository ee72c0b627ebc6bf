import type { TaskChanges } from '../changes';
import { newBinScan, newPhoto, newSignature } from '../newRecords';
import type { Operator } from '../records';
import { driverTask, newTask, signatureEffect, stepEffect, type TaskStep } from '../tasks';
import type { Draft } from './recordSet';
import type { Replays } from './replays';

const takeStep = (draft: Draft, step: TaskStep, by: Operator) =>
  draft.edit('tasks', step.data.taskId, (task) => stepEffect(task, step, by.id));

export const TASK_REPLAYS: Replays<keyof TaskChanges> = {
  'task.create': (draft, change, by) =>
    draft.add('tasks', newTask(driverTask(change, by.companyId), change.at)),
  'task.start': takeStep,
  'task.arrive': takeStep,
  'task.noOneOnSite': takeStep,
  'task.complete': takeStep,
  'task.fail': takeStep,
  'bin.scan'(draft, change, by) {
    const task = draft.records.tasks.get(change.data.taskId);
    if (task) draft.add('binScans', newBinScan(change, by.id, task));
  },
  'bin.remove': (draft, { at, data }) =>
    draft.edit('binScans', data.scanId, () => ({ removedAt: at })),
  'photo.add'(draft, change, by) {
    const photo = newPhoto(change, by.id, draft.records.tasks.get(change.data.parentId));
    draft.add('photos', { ...photo, remoteUrl: null, uploadState: 'pending' });
  },
  'photo.remove': (draft, { at, data }) =>
    draft.edit('photos', data.photoId, () => ({ removedAt: at })),
  'signature.add'(draft, change, by) {
    const task = draft.records.tasks.get(change.data.taskId);
    if (!task) return;
    const signature = newSignature(change, by.id, task);
    draft.add('signatures', signature);
    draft.put('tasks', { ...task, ...signatureEffect(task, signature) });
  },
};
