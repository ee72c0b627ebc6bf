import { newBinScan, newSignature } from '../../../domain/newRecords';
import type { ChangeHandler } from '../../core/changeHandler';
import { publish } from '../feed/feed.model';
import { tasks } from '../tasks/tasks.model';
import { binScans, signatures } from './proof.model';

export const addBinScan: ChangeHandler<'bin.scan'> = async (write, change, { operatorId }) => {
  const scan = newBinScan(change, await tasks.get(write, change.data.taskId));
  const earlier = await binScans.all(write, {
    'r.task_id = ?': scan.taskId,
    'r.chip_code = ?': scan.chipCode,
  });
  if (earlier.length > 0) return;
  await binScans.insert(write, { ...scan, operatorId });
  await publish(write, 'binScans', scan.id, { rootId: scan.taskId });
};

export const addSignature: ChangeHandler<'signature.add'> = async (
  write,
  change,
  { operatorId },
) => {
  const task = await tasks.get(write, change.data.taskId);
  const { id } = await signatures.insert(write, { ...newSignature(change), operatorId });
  // A customer's signature goes back only to the phones of the driver who took it.
  await publish(write, 'signatures', id, { rootId: task.id, operatorId });
};
