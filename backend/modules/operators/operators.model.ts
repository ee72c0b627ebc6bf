import type { Operator } from '../../../domain/records';
import { defineTable } from '../../core/table';

type OperatorRow = Operator & { passwordHash: string; plannedVehicleId: string | null };

export const operators = defineTable<Operator, OperatorRow>({
  name: 'operators',
  noun: 'operator',
  columns: ['id', 'companyId', 'name', 'email', 'active'],
  orderBy: 'created_at',
  clash: 'Another operator already has this e-mail.',
});
