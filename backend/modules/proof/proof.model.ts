import type { BinScan, Signature } from '../../../domain/records';
import type { Scope } from '../../core/context';
import { defineTable, type Authored } from '../../core/table';

export const binScans = defineTable<Authored<BinScan>>({
  name: 'bin_scans',
  noun: 'bin scan',
  columns: ['id', 'operatorId', 'taskId', 'chipCode', 'scannedAt', 'lat', 'lng', 'matched'],
  orderBy: 'scanned_at',
});

export const signatures = defineTable<Authored<Signature>>({
  name: 'signatures',
  noun: 'signature',
  columns: ['id', 'operatorId', 'taskId', 'signerName', 'svgPath', 'signedAt'],
  orderBy: 'signed_at',
});

export async function proofHeld({ sql }: Scope, taskId: string) {
  const [held] = await sql.rows<{ photo: boolean; signature: boolean }>(
    `select exists(select from photos where parent_type = 'task' and parent_id = $1) as photo,
       exists(select from signatures where task_id = $1) as signature`,
    [taskId],
  );
  return held!;
}
