import type { TaskChanges } from '../changes';
import { newBinScan, newPhoto, newSignature } from '../newRecords';
import type { Operator } from '../records';
import { driverTask, newTask, stepEffect, type TaskStep } from '../tasks';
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
  'bin.scan'(draft, change) {
    const task = draft.records.tasks.get(change.data.taskId);
    if (task) draft.add('binScans', newBinScan(change, task));
  },
  'photo.add': (draft, change) =>
    draft.add('photos', { ...newPhoto(change), remoteUrl: null, uploadState: 'pending' }),
  'signature.add': (draft, change) => draft.add('signatures', newSignature(change)),
};
