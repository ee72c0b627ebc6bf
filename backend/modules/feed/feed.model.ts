import type { RecordKind, Task } from '../../../domain/records';
import { DAY, toEpochMs, toInstant, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Context, Scope } from '../../core/context';
import { rooms } from '../../core/live';

/** Longer than a cursor lasts, so that no phone can miss a record's last state. */
export const FINISHED_RECORD_LIFE = 2 * DAY;

/** With neither an operator nor a root, every phone of the company gets the record. */
interface Audience {
  /** Only this operator's phones get the record. */
  operatorId?: string;
  /** The record stays in the feed as long as this one, and with no operator goes where it goes. */
  rootId?: string;
  /** Phones need the record for only this much longer. */
  keepFor?: number;
}

interface Entry {
  recordId: string;
  rootId: string;
  operatorId?: string | null;
  vehicleId?: string | null;
  retireAt: Instant | null;
  date?: string;
}

const later = ({ now }: Write, ms: number) => toInstant(toEpochMs(now) + ms);

/** An audience that had one of the records, and has no entry now, hears of the change as well. */
async function moveToHead(write: Write, kind: RecordKind, ids: string[], entries: Entry[]) {
  await write.sql.rows(
    `with placed as (
       insert into feed
         (kind, company_id, record_id, root_id, operator_id, vehicle_id, retire_at, earliest_date)
       select $1, $2, * from json_to_recordset($3) as entry ("recordId" uuid, "rootId" uuid,
         "operatorId" uuid, "vehicleId" uuid, "retireAt" timestamptz, date date)
       on conflict (record_id, kind, audience_id) do update
       set position = excluded.position, root_id = excluded.root_id, retire_at = excluded.retire_at,
         earliest_date = least(feed.earliest_date, excluded.earliest_date)
       returning record_id, audience_id)
     update feed set position = default, retire_at = coalesce(retire_at, $5)
     where kind = $1 and record_id = any($4::uuid[])
       and (record_id, audience_id) not in (table placed)`,
    [kind, write.companyId, JSON.stringify(entries), ids, later(write, FINISHED_RECORD_LIFE)],
  );
}

const audiencesOf = ({ sql, companyId }: Scope, id: string) =>
  sql.rows<Pick<Entry, 'operatorId' | 'vehicleId'>>(
    `select distinct operator_id as "operatorId", vehicle_id as "vehicleId" from feed
     where record_id = $1 and root_id = $1 and company_id = $2`,
    [id, companyId],
  );

/** Puts each record's present state, or its removal, in the next pull of the phones that keep it. */
export async function publish(
  write: Write,
  kind: RecordKind,
  idOrIds: string | string[],
  { operatorId, rootId, keepFor }: Audience = {},
) {
  const ids = [...new Set([idOrIds].flat())];
  const retireAt = keepFor ? later(write, keepFor) : null;
  const audiences = rootId && !operatorId ? await audiencesOf(write, rootId) : [{ operatorId }];
  const entries = ids.flatMap((recordId) =>
    audiences.map((audience) => ({ ...audience, recordId, rootId: rootId ?? recordId, retireAt })),
  );
  await moveToHead(write, kind, ids, entries);
}

/** Sends a record again to the phones that keep it, for no longer than they would have. */
export const republish = ({ sql, companyId }: Write, kind: RecordKind, id: string) =>
  sql.rows(
    'update feed set position = default where record_id = $1 and kind = $2 and company_id = $3',
    [id, kind, companyId],
  );

/** Publishes each task to its vehicle, and to any vehicle that it has lately left. */
export async function publishTasks(
  write: Write,
  tasks: Pick<Task, 'id' | 'assignedVehicleId' | 'scheduledDate' | 'finishedAt' | 'cancelledAt'>[],
) {
  const latest = new Map(tasks.map((task) => [task.id, task]));
  const entries = [...latest.values()]
    .filter((task) => task.assignedVehicleId)
    .map((task) => ({
      recordId: task.id,
      rootId: task.id,
      vehicleId: task.assignedVehicleId,
      retireAt: task.finishedAt || task.cancelledAt ? later(write, FINISHED_RECORD_LIFE) : null,
      date: task.scheduledDate ?? '-infinity',
    }));
  await moveToHead(write, 'tasks', [...latest.keys()], entries);
}

/** Publishes a record that every phone of the company should have at once. */
export async function publishToCompany<T extends { id: string }>(
  write: Write,
  kind: RecordKind,
  record: T,
) {
  await publish(write, kind, record.id);
  write.announce((live) => live.hintCrowd(rooms.company(write.companyId)));
  return record;
}

export const isPublished = async (scope: Scope, id: string) =>
  (await audiencesOf(scope, id)).length > 0;

/** By operator or vehicle: the position of the latest change that was published to it. */
export async function latestPositions({ sql }: Context, audienceIds: string[]) {
  const rows = await sql.rows<{ id: string; position: number | null }>(
    `select id, (select max(position) from feed where audience_id = id) as position
     from unnest($1::uuid[]) id`,
    [audienceIds],
  );
  return new Map(rows.map(({ id, position }) => [id, position]));
}

export const trimFeed = ({ sql, now }: Context) =>
  sql.rows(
    `delete from feed where (record_id, kind, position) in (
       select record_id, kind, position from feed f
       where not exists (
         select from feed root
         where root.record_id = f.root_id
           and (f.vehicle_id is null or f.vehicle_id = root.vehicle_id)
           and least(root.retire_at, f.retire_at, 'infinity') > $1)
       for update skip locked)`,
    [toInstant(now())],
  );
