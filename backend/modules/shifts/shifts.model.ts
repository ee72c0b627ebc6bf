import type { Break, Shift } from '../../../domain/records';
import { breaksUpTo, workedMinutes, type ShiftTimes } from '../../../domain/shifts';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import { defineTable } from '../../core/table';
import { flagsOn } from '../flags/flags.model';

export type ShiftRecord = Shift & { workedMinutes: number; uncorrectedEndAt: Instant | null };

const OTHERS_OVERLAPPING = `from shifts other
  where other.operator_id = r.operator_id and other.id <> r.id
    and tstzrange(other.clock_in, other.clock_out) && tstzrange(r.clock_in, r.clock_out)`;

/** A shift's breaks, and as one more each time between an end and the scan that reopened it. */
const unpaidTimeOf = (shift: string) => `${shift}.breaks || to_jsonb(array(
  select jsonb_build_object('id', scan.id, 'start', iso(min(at)), 'end', iso(scan.start_at))
  from unnest(${shift}.driver_ends || ${shift}.office_ends) at,
    lateral (select id, start_at from vehicle_sessions where shift_id = ${shift}.id and start_at > at
      order by start_at, id limit 1) scan
  group by scan.id, scan.start_at))`;

interface Neighbours {
  earlierShifts?: ShiftTimes[];
  nextClockIn?: Instant | null;
}

export const shifts = defineTable<
  ShiftRecord & Neighbours,
  Omit<ShiftRecord, 'breaks'> & { breaks: string }
>({
  name: 'shifts',
  noun: 'shift',
  columns: [
    'id',
    'operatorId',
    'vehicleSessionId',
    'clockIn',
    'clockOut',
    'confirmedAt',
    'uncorrectedEndAt',
  ],
  computed: {
    flags: flagsOn('shifts'),
    breaks: unpaidTimeOf('r'),
    earlierShifts: `array(
      select json_build_object(
        'clockIn', iso(clock_in), 'clockOut', iso(clock_out), 'breaks', ${unpaidTimeOf('other')})
      ${OTHERS_OVERLAPPING} and (other.clock_in, other.id) < (r.clock_in, r.id)
        and other.clock_out is not null)`,
    // A shift left open counts only until the next begins, or it would take all later hours.
    nextClockIn: `select min(clock_in) from shifts other
      where r.clock_out is null and other.operator_id = r.operator_id
        and (other.clock_in, other.id) > (r.clock_in, r.id)`,
  },
  orderBy: 'clock_in',
  finish: ({ earlierShifts, nextClockIn, ...shift }, now) => ({
    ...shift,
    breaks: breaksUpTo(shift.clockOut, shift.breaks),
    workedMinutes: workedMinutes(shift, nextClockIn ?? now, earlierShifts),
  }),
});

/**
 * A shift runs from its first scan to the earliest end given after its last. An end that a later
 * scan followed only pauses it.
 */
export async function deriveShift(sql: Sql, shiftId: string) {
  const [derived] = await sql.rows<
    Pick<Shift, 'operatorId' | 'clockIn' | 'clockOut'> & { reopened: boolean }
  >(
    `update shifts set
       clock_in = scans.first_at,
       vehicle_session_id = scans.last_id,
       clock_out = (select min(at) from unnest(driver_ends || office_ends) at where at >= scans.last_at)
     from (
       select min(start_at) as first_at, max(start_at) as last_at,
         (array_agg(id order by start_at desc, id desc))[1] as last_id
       from vehicle_sessions where shift_id = $1
     ) scans
     where id = $1
     returning operator_id as "operatorId", clock_in as "clockIn", clock_out as "clockOut",
       (scans.last_at > any(driver_ends || office_ends)) is true as reopened`,
    [shiftId],
  );
  return derived!;
}

/** The shift, and each other of its operator that had not ended when it began. */
export const overlapsAround = (sql: Sql, shiftId: string) =>
  sql.rows<{ id: string; ended: boolean; flagged: boolean }>(
    `select r.id, r.clock_out is not null as ended,
       exists(select ${OTHERS_OVERLAPPING}) as flagged
     from shifts changed join shifts r using (operator_id)
     where changed.id = $1 and coalesce(r.clock_out, 'infinity') >= changed.clock_in`,
    [shiftId],
  );

export const addDriverEnd = (sql: Sql, shiftId: string, at: Instant) =>
  sql.rows('update shifts set driver_ends = driver_ends || $2::timestamptz where id = $1', [
    shiftId,
    at,
  ]);

/** Takes the place of any end that the office gave since the shift's last scan. */
export const setOfficeEnd = (sql: Sql, shiftId: string, at: Instant, lastScanAt: Instant) =>
  sql.rows(
    `update shifts set office_ends = array(select at from unnest(office_ends) at where at < $3)
       || $2::timestamptz
     where id = $1`,
    [shiftId, at, lastScanAt],
  );

/** As given, before the clock-out cuts them. */
export async function storedBreaks(sql: Sql, shiftId: string) {
  const [shift] = await sql.rows<{ breaks: Break[] }>('select breaks from shifts where id = $1', [
    shiftId,
  ]);
  return shift!.breaks;
}
