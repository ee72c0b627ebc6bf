import type { Task } from '../../../domain/records';
import { defineTable } from '../../core/table';
import { flagsOn } from '../flags/flags.model';

export const tasks = defineTable<Task>({
  name: 'tasks',
  noun: 'task',
  columns: [
    'id',
    'companyId',
    'assignedVehicleId',
    'source',
    'type',
    'customerName',
    'address',
    'lat',
    'lng',
    'containerSize',
    'expectedBinChips',
    'instructions',
    'orderRef',
    'scheduledDate',
    'sortOrder',
    'status',
    'failReason',
    'noOneOnSite',
    'createdAt',
    'updatedAt',
    'completedAt',
    'finishedAt',
    'finishedBy',
    'cancelledAt',
  ],
  computed: {
    dueFrom: `r.scheduled_date::timestamp
      at time zone (select time_zone from companies where id = r.company_id)`,
    flags: flagsOn('tasks'),
  },
  orderBy: 'created_at',
});
