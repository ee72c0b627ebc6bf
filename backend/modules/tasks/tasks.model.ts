import { searchKey } from '../../../domain/input/search';
import type { Task } from '../../../domain/records';
import type { Scope } from '../../core/context';
import { defineTable } from '../../core/table';
import { siteHash } from '../addresses/addresses.model';
import { flagsOn } from '../flags/flags.model';
import { STEPS_OF_TASK, type Step } from './tasks.steps';

type TaskRow = Omit<Task, 'dueFrom' | 'flags'> & { orderKey: string | null; siteHash: string };

export type TaskWithSteps = Task & { steps: Step[] };

const table = {
  name: 'tasks',
  noun: 'task',
  columns: [
    'id',
    'companyId',
    'externalId',
    'assignedVehicleId',
    'source',
    'type',
    'customerName',
    'address',
    'lat',
    'lng',
    'pinnedByDriver',
    'containerSize',
    'expectedBinChips',
    'instructions',
    'orderRef',
    'scheduledDate',
    'sortOrder',
    'attempt',
    'earlierAttempts',
    'status',
    'failReason',
    'noOneOnSite',
    'createdAt',
    'updatedAt',
    'completedAt',
    'finishedAt',
    'finishedBy',
    'cancelledAt',
  ] satisfies (keyof Task)[],
  computed: {
    dueFrom: `r.scheduled_date::timestamp
      at time zone (select time_zone from companies where id = r.company_id)`,
    flags: flagsOn('tasks'),
  },
  orderBy: 'created_at',
  clash: 'Another task has this id or externalId.',
};

export const tasks = defineTable<Task, TaskRow>(table);

/** Where drivers stood is for the office alone. */
export const tasksWithSteps = defineTable<TaskWithSteps>({
  ...table,
  computed: { ...table.computed, steps: STEPS_OF_TASK },
});

export function rowOf({ now }: Scope, task: Task): TaskRow {
  const { dueFrom: _dueFrom, flags: _flags, ...stored } = task;
  const orderKey = searchKey(task.orderRef ?? '') || null;
  return { ...stored, updatedAt: now, orderKey, siteHash: siteHash(task) };
}

/** A filter for search words: all of them in the customer and address, or the order reference. */
export const HOLDS_WORDS = `cardinality(?::text[]) > 0 and r.id in (
  select id from tasks where company_id = $1 and order_key = array_to_string(?::text[], '')
  union all
  select id from tasks where company_id = $1 and site_hash in (
    select search_hash from addresses where company_id = $1
      and search_key like all (array(select '%' || word || '%' from unnest(?::text[]) word))))`;

export async function companyDate({ sql, companyId, now }: Scope) {
  const [company] = await sql.rows<{ today: string }>(
    'select ($2::timestamptz at time zone time_zone)::date as today from companies where id = $1',
    [companyId, now],
  );
  return company!.today;
}
