import type { Change } from './changes';
import type { BinScan, Photo, Signature, Task } from './records';
import { chipMatches } from './tasks';

// The record that each creating change stands for, on the phone and on the server alike.

export function newBinScan({ at, data }: Change<'bin.scan'>, task: Task): BinScan {
  const { scanId, ...fields } = data;
  return { ...fields, id: scanId, scannedAt: at, matched: chipMatches(task, data.chipCode) };
}

export function newPhoto({ at, data }: Change<'photo.add'>) {
  const { photoId, ...fields } = data;
  return { ...fields, id: photoId, takenAt: at } satisfies Partial<Photo>;
}

export function newSignature({ at, data }: Change<'signature.add'>): Signature {
  const { signatureId, ...fields } = data;
  return { ...fields, id: signatureId, signedAt: at };
}
