import type { BinScan, Signature } from '../../../domain/records';
import { defineTable } from '../../core/table';

export const binScans = defineTable<BinScan>({
  name: 'bin_scans',
  noun: 'bin scan',
  columns: [
    'id',
    'operatorId',
    'taskId',
    'attempt',
    'chipCode',
    'scannedAt',
    'lat',
    'lng',
    'matched',
    'removedAt',
  ],
  orderBy: 'scanned_at',
});

export const signatures = defineTable<Signature>({
  name: 'signatures',
  noun: 'signature',
  columns: ['id', 'operatorId', 'taskId', 'attempt', 'signerName', 'svgPath', 'signedAt'],
  orderBy: 'signed_at',
});
