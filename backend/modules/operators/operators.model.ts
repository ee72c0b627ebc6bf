import type { Operator } from '../../../domain/records';
import { defineTable } from '../../core/table';

export const operators = defineTable<Operator>({
  name: 'operators',
  noun: 'operator',
  columns: ['id', 'companyId', 'name', 'email', 'active'],
  orderBy: 'created_at',
  clash: 'Another operator already has this e-mail.',
});
