import type { Correction } from '../../../domain/records';
import { defineTable } from '../../core/table';

export const corrections = defineTable<Correction>({
  name: 'corrections',
  noun: 'correction',
  columns: ['id', 'recordKind', 'recordId', 'at', 'by', 'reason', 'before', 'after'],
  orderBy: 'created_at',
});
