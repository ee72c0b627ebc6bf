import { claimAsItStands, type Claim } from '../../../domain/hours/claims';
import {
  factsOf,
  splitShiftId,
  type StoredSession,
  type StoredShift,
} from '../../../domain/hours/facts';
import type { Scope } from '../../core/context';
import type { Period } from '../../core/period';

/**
 * A change alters at most the session on each side of it, which depends on the next one out. One
 * more allows for a session whose start has been moved. So a change's cost never grows with history.
 */
const NEIGHBOURS = 3;

/** SQL for the sessions of the driver or vehicle $2, from $3 to $4, with their neighbours. */
function sessionsAround(column: 'operator_id' | 'vehicle_id') {
  const edge = (condition: string, order: string) => `(
    select start_at from vehicle_sessions
    where ${column} = $2 and end_at is distinct from start_at and ${condition}
    order by start_at ${order} offset ${NEIGHBOURS - 1} limit 1)`;
  // Whether a scan that yields holds the vehicle depends on those before it, so it is no edge.
  return `from vehicle_sessions where ${column} = $2
    and start_at >= coalesce(${edge('start_at < $3', 'desc')}, '-infinity')
    and start_at <= coalesce(${edge(`start_at > $4 and claim -> 'yields' is null`, 'asc')}, 'infinity')`;
}

/** Reads whole the shifts that a query names, with all that they were split from or into. */
async function readFacts({ sql, companyId }: Scope, shiftIds: string, values: unknown[]) {
  const [stored] = await sql.rows<{ sessions: StoredSession[]; shifts: StoredShift[] }>(
    `with original as materialized (
       select array(
         select coalesce(split_from, id) from shifts
         where id = any(array(${shiftIds})) and company_id = $1) as ids)
     select
       array(
         select json_build_object('id', id, 'facts', facts, 'clockOut', iso(clock_out),
           'breaks', breaks, 'confirmedAt', iso(confirmed_at))
         from shifts where id = any(ids)) as shifts,
       array(
         select json_build_object('id', id, 'facts', facts, 'operatorId', operator_id,
           'vehicleId', vehicle_id, 'shiftId', shift_id, 'method', method,
           'startAt', iso(start_at), 'endAt', iso(end_at), 'endedBy', ended_by,
           'startOdometer', start_odometer, 'endOdometer', end_odometer)
         from vehicle_sessions
         where shift_id = any(ids || array(select id from shifts where split_from = any(ids)))
       ) as sessions
     from original`,
    [companyId, ...values],
  );
  return factsOf(stored!.sessions, stored!.shifts);
}

/** A phone may name a shift by a split that only it has made so far. */
export const factsOfShift = (scope: Scope, id: string) =>
  readFacts(scope, 'select $2::uuid union select shift_id from vehicle_sessions where id = $3', [
    id,
    splitShiftId(id),
  ]);

export const factsOfSession = (scope: Scope, id: string) =>
  readFacts(scope, 'select shift_id from vehicle_sessions where id = $2', [id]);

export const factsAround = (scope: Scope, operatorId: string, { from, to }: Period) =>
  readFacts(
    scope,
    `select shift_id ${sessionsAround('operator_id')}
     union select id from shifts where operator_id = $2 and clock_out is not null
       and tstzrange(clock_in, clock_out) && tstzrange($3, $4, '[]')
     union (select id from shifts where operator_id = $2 and not void and clock_in < $3
       order by clock_in desc limit ${NEIGHBOURS})
     union (select id from shifts where operator_id = $2 and not void and clock_in > $4
       order by clock_in limit ${NEIGHBOURS})`,
    [operatorId, from, to],
  );

export async function claimsAround({ sql, companyId }: Scope, vehicleId: string, period: Period) {
  const rows = await sql.rows<Omit<Claim, 'scannedAt'> & { claim: Claim | null }>(
    `select claim, id, operator_id as "operatorId", vehicle_id as "vehicleId",
       start_at as "startAt", end_at as "endAt", ended_by as "endedBy"
     ${sessionsAround('vehicle_id')} and company_id = $1`,
    [companyId, vehicleId, period.from, period.to],
  );
  return rows.map(({ claim, ...session }) => claim ?? claimAsItStands(session));
}
