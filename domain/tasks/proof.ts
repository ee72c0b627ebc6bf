import { sortedBy, where } from '../collections';
import type { BinScan, OfAttempt, Proof, Signature, Task } from '../records';
import type { RecordSet } from '../replay/recordSet';
import { attemptOf, progressOf } from './attempts';
import { isFinished } from './task';

export const needsSignature = (task: Task) => task.type !== 'bin_collection';

/** With no chips expected there is nothing to mismatch. */
export const chipMatches = (task: Task, chipCode: string) =>
  task.expectedBinChips.length === 0 || task.expectedBinChips.includes(chipCode);

/** A scan is judged by the task's present list of chips, until the task is finished. */
export const isMatched = (task: Task, scan: BinScan) =>
  isFinished(task) ? scan.matched : chipMatches(task, scan.chipCode);

export const countsFor = (proof: Proof, task: OfAttempt) =>
  !proof.removedAt && attemptOf(proof) === attemptOf(task);

export const photosOf = ({ photos }: Pick<RecordSet, 'photos'>, task: Task) =>
  sortedBy(
    where(photos, (photo) => photo.parentId === task.id && countsFor(photo, task)),
    ({ takenAt }) => takenAt,
  );

export const scansOf = ({ binScans }: Pick<RecordSet, 'binScans'>, task: Task) =>
  sortedBy(
    where(binScans, (scan) => scan.taskId === task.id && countsFor(scan, task)),
    ({ scannedAt }) => scannedAt,
  );

/** The latest, if the customer signed again. */
export const signatureOf = ({ signatures }: Pick<RecordSet, 'signatures'>, task: Task) =>
  sortedBy(
    where(signatures, (signature) => signature.taskId === task.id && countsFor(signature, task)),
    ({ signedAt }) => signedAt,
  ).at(-1);

/** Whoever signed was on site, so that attempt stops saying that no one was. */
export function signatureEffect(task: Task, signature: Signature): Partial<Task> {
  const signed = progressOf(task, attemptOf(signature));
  return {
    noOneOnSite: task.noOneOnSite && !countsFor(signature, task),
    earlierAttempts: task.earlierAttempts?.map((each) =>
      each === signed ? { ...each, noOneOnSite: false } : each,
    ),
  };
}

export interface ProofHeld {
  photo: boolean;
  signature: boolean;
}

type ProofRecords = Pick<RecordSet, 'photos' | 'signatures'>;

export const proofHeld = (records: ProofRecords, task: Task): ProofHeld => ({
  photo: photosOf(records, task).length > 0,
  signature: signatureOf(records, task) !== undefined,
});

export const hasProof = (records: ProofRecords, task: Task) =>
  Object.values(proofHeld(records, task)).includes(true);

/** What stands between a task and Complete, in words, or null if nothing does. */
export function missingProof(task: Task, has: ProofHeld) {
  const missing = [
    !has.photo && 'take at least one photo',
    needsSignature(task) &&
      !has.signature &&
      !task.noOneOnSite &&
      'get a signature, or mark “No one on site”',
  ].filter(Boolean);
  return missing.length > 0 ? `To complete this task, ${missing.join(' and ')}.` : null;
}
