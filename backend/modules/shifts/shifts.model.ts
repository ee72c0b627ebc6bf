import type { Shift } from '../../../domain/records';
import { hoursOf, type Hours, type TimedShift } from '../../../domain/shifts';
import { defineTable } from '../../core/table';
import { flagsOn } from '../flags/flags.model';

export type ShiftRecord = Omit<Shift, 'facts' | 'corrections'> & Hours;

/** The driver's shifts that can take minutes from this one: those that overlap, and the next. */
const NEIGHBOURS = `array(
  select json_build_object(
    'id', id, 'clockIn', iso(clock_in), 'clockOut', iso(clock_out), 'breaks', breaks,
    'flags', ${flagsOn('shifts')})
  from (
    select * from shifts
    where operator_id = r.operator_id and clock_out is not null and id <> r.id
      and tstzrange(clock_in, clock_out) && tstzrange(r.clock_in, r.clock_out)
    union all (
      select * from shifts
      where r.clock_out is null and operator_id = r.operator_id and not void
        and (clock_in, id) > (r.clock_in, r.id)
      order by clock_in, id limit 1)
  ) r)`;

const CORRECTIONS = `array(
  select json_build_object('id', id, 'recordKind', record_kind, 'recordId', record_id,
    'at', iso(at), 'by', by, 'reason', reason, 'before', before, 'after', after)
  from corrections
  where company_id = r.company_id
    and record_id = any(r.id || array(select id from vehicle_sessions where shift_id = r.id))
  order by created_at, id)`;

const shiftTable = <T extends ShiftRecord>(moreComputed: Record<string, string> = {}) =>
  defineTable<T & { neighbours?: TimedShift[] }, never>({
    name: 'shifts',
    noun: 'shift',
    columns: [
      'id',
      'operatorId',
      'vehicleSessionId',
      'clockIn',
      'clockOut',
      'endedBy',
      'breaks',
      'confirmedAt',
      'uncorrectedEndAt',
      'clockInReceivedAt',
      'clockOutReceivedAt',
      'splitFrom',
      'void',
    ],
    computed: { flags: flagsOn('shifts'), neighbours: NEIGHBOURS, ...moreComputed },
    orderBy: 'clock_in',
    finish: (shift, now) => ({
      ...shift,
      ...hoursOf(shift, shift.neighbours ?? [], now),
      neighbours: undefined,
    }),
  });

export const shifts = shiftTable<ShiftRecord>();

/** With their corrections, and the facts from which a phone derives them again. */
export const phoneShifts = shiftTable<Shift & Hours>({
  corrections: CORRECTIONS,
  facts: 'select facts from shifts where id = coalesce(r.split_from, r.id)',
});
