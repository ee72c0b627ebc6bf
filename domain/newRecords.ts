import type { Change } from './changes';
import type { BinScan, Photo, Signature, Task } from './records';
import { attemptFor, chipMatches } from './tasks';

// The record that each creating change stands for, on the phone and on the server alike.

export function newBinScan(change: Change<'bin.scan'>, operatorId: string, task: Task): BinScan {
  const { scanId, ...fields } = change.data;
  return {
    ...fields,
    id: scanId,
    operatorId,
    attempt: attemptFor(task, change),
    scannedAt: change.at,
    matched: chipMatches(task, fields.chipCode),
    removedAt: null,
  };
}

/** Only a task's own photo is given its task. */
export function newPhoto(change: Change<'photo.add'>, operatorId: string, task?: Task) {
  const { photoId, ...fields } = change.data;
  return {
    ...fields,
    id: photoId,
    operatorId,
    attempt: task ? attemptFor(task, change) : 1,
    takenAt: change.at,
    removedAt: null,
  } satisfies Partial<Photo>;
}

export function newSignature(
  change: Change<'signature.add'>,
  operatorId: string,
  task: Task,
): Signature {
  const { signatureId, ...fields } = change.data;
  const attempt = attemptFor(task, change);
  return { ...fields, id: signatureId, operatorId, attempt, signedAt: change.at };
}
