import type { BinScan, Proof, Task } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import {
  attemptOf,
  chipMatches,
  isFinished,
  missingProof,
  progressOf,
  type ProofHeld,
} from '../../../domain/tasks';
import type { Write } from '../../core/companyWrite';
import type { Scope } from '../../core/context';
import { notFound } from '../../core/errors';
import { publish } from '../feed/feed.model';
import { setFlags } from '../flags/flags.model';

// What a task needs to know of its proof, which the modules above this one store.

export async function storedProof({ sql }: Scope, task: Task, attempt = attemptOf(task)) {
  const [held] = await sql.rows<ProofHeld>(
    `select exists(select from signatures where task_id = $1 and attempt = $2) as signature,
       exists(select from photos
         where parent_type = 'task' and parent_id = $1 and attempt = $2 and removed_at is null
       ) as photo`,
    [task.id, attempt],
  );
  return held!;
}

/** Raises or clears the flag, as the proof now stands. */
export async function flagMissingProof(write: Write, task: Task) {
  if (task.status !== 'completed') return;
  const flagged = missingProof(task, await storedProof(write, task)) !== null;
  if (flagged || task.flags.includes('proof_missing'))
    await setFlags(write, 'tasks', 'proof_missing', [{ id: task.id, flagged }]);
}

export async function matchScansAgain(write: Write, task: Task) {
  if (isFinished(task)) return;
  const scans = await write.sql.rows<Pick<BinScan, 'id' | 'chipCode' | 'matched'>>(
    'select id, chip_code as "chipCode", matched from bin_scans where task_id = $1 and attempt = $2',
    [task.id, attemptOf(task)],
  );
  for (const { id, chipCode, matched } of scans) {
    if (matched === chipMatches(task, chipCode)) continue;
    await write.sql.rows('update bin_scans set matched = not matched where id = $1', [id]);
    await publish(write, 'binScans', id, { rootId: task.id });
  }
}

/** A driver may take back only their own proof, and only until its attempt is finished. */
export function refuseIfProofStands(task: Task, proof: Proof, operatorId: string) {
  if (proof.operatorId !== operatorId) throw notFound('scan or photo of yours');
  if (isFinished(progressOf(task, attemptOf(proof)))) {
    throw new Refusal('task_closed', 'The task is finished, so its proof cannot be removed.');
  }
}
