import { newBinScan, newSignature } from '../../../domain/newRecords';
import { attemptOf, progressOf, signatureEffect } from '../../../domain/tasks';
import type { ChangeHandler } from '../../core/changeHandler';
import { publish } from '../feed/feed.model';
import { raiseFlag } from '../flags/flags.model';
import { taskOfDriver, workOnTask } from '../tasks/tasks.access';
import { refuseIfProofStands } from '../tasks/tasks.proof';
import { updateTask } from '../tasks/tasks.save';
import { noteProof } from '../tasks/tasks.service';
import { binScans, signatures } from './proof.model';

export const addBinScan: ChangeHandler<'bin.scan'> = async (write, sent, { operatorId }) => {
  const { task, change } = await workOnTask(write, operatorId, sent.data.taskId, sent);
  const scan = newBinScan(change, operatorId, task);
  const earlier = await binScans.all(write, {
    'r.task_id = ?': task.id,
    'r.attempt = ?': attemptOf(scan),
    'r.chip_code = ? and r.removed_at is null': scan.chipCode,
  });
  if (earlier.length > 0) return;
  await binScans.insert(write, scan);
  await publish(write, 'binScans', scan.id, { rootId: task.id });
  await noteProof(write, task);
};

export const removeBinScan: ChangeHandler<'bin.remove'> = async (
  write,
  { at, data },
  { operatorId },
) => {
  const task = await taskOfDriver(write, operatorId, data.taskId, at);
  const scan = await binScans.find(write, data.scanId, { 'r.task_id = ?': task.id });
  // A repeat of another phone's scan was never stored.
  if (!scan) return;
  refuseIfProofStands(task, scan, operatorId);
  await binScans.update(write, scan.id, { removedAt: at });
  await publish(write, 'binScans', scan.id, { rootId: task.id });
  await noteProof(write, task);
};

export const addSignature: ChangeHandler<'signature.add'> = async (write, sent, { operatorId }) => {
  const { task, change } = await workOnTask(write, operatorId, sent.data.taskId, sent);
  const signature = await signatures.insert(write, newSignature(change, operatorId, task));
  const signed = await signatures.all(write, {
    'r.task_id = ?': task.id,
    'r.attempt = ?': attemptOf(signature),
  });
  const { finishedBy } = progressOf(task, attemptOf(signature));
  const authors = [...signed.map((each) => each.operatorId), finishedBy ?? operatorId];
  if (authors.some((id) => id !== operatorId))
    await raiseFlag(write, 'tasks', task.id, 'signed_again');
  await publish(write, 'signatures', signature.id, { rootId: task.id });
  await noteProof(write, await updateTask(write, task, signatureEffect(task, signature)));
};
