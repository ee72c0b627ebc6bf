import type { Operator } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import { defineTable } from '../../core/table';
import { LOCKED_OUT_UNTIL } from '../auth/auth.throttle';

/** An operator as the office manages them. */
export interface Account extends Operator {
  plannedVehicleId: string | null;
  lockedOutUntil: Instant | null;
}

export const accounts = defineTable<Account>({
  name: 'operators',
  noun: 'operator',
  columns: ['id', 'companyId', 'name', 'email', 'active', 'plannedVehicleId'],
  computed: { lockedOutUntil: LOCKED_OUT_UNTIL },
  orderBy: 'created_at',
  finish: (account, now) =>
    (account.lockedOutUntil ?? '') > now ? account : { ...account, lockedOutUntil: null },
});
