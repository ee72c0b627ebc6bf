import { driverEnd, withBreakEnded, withBreakStarted } from '../../../domain/shifts';
import { laterOf, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { ANY_OWNER, ownedBy } from '../../core/table';
import type { ChangeHandler } from '../../core/changeHandler';
import { raiseFlag } from '../flags/flags.model';
import { sessions } from '../sessions/sessions.model';
import { noteOdometer, officeEnd } from '../sessions/sessions.service';
import { settleSessions } from '../sessions/sessions.settle';
import { addDriverEnd, setOfficeEnd, shifts, storedBreaks } from './shifts.model';
import { settleShift } from './shifts.settle';

export const noteBreak: ChangeHandler<'break.start' | 'break.end'> = async (
  write,
  { type, at, data },
  { operatorId },
) => {
  const { id } = await shifts.get(write, data.shiftId, ownedBy(operatorId));
  const rule = type === 'break.start' ? withBreakStarted : withBreakEnded;
  const breaks = rule(await storedBreaks(write.sql, id), data.breakId, at);
  await shifts.update(write, id, { breaks: JSON.stringify(breaks) });
  await settleShift(write, id);
};

export const confirmShift: ChangeHandler<'shift.confirm'> = async (
  write,
  { at, data },
  { operatorId },
) => {
  const { id, confirmedAt } = await shifts.get(write, data.shiftId, ownedBy(operatorId));
  await shifts.update(write, id, { confirmedAt: laterOf(at, confirmedAt ?? at) });
  await settleShift(write, id);
};

export const endShift: ChangeHandler<'shift.end'> = async (write, change, { operatorId }) => {
  const { at, data } = change;
  const { id, clockIn } = await shifts.get(write, data.shiftId, ownedBy(operatorId));
  // The end and the reading belong to the vehicle driven last, whatever was scanned afterwards.
  const driven = await sessions.all(write, {
    'r.shift_id = ?': id,
    'r.start_at <= ?': laterOf(clockIn, at),
  });
  const lastScan = driven.at(-1)!;
  await addDriverEnd(write.sql, id, driverEnd(change, clockIn, lastScan.startAt));
  if (data.trueEnd) {
    await shifts.update(write, id, { uncorrectedEndAt: at });
    await raiseFlag(write, 'shifts', id, 'corrected');
  }
  await noteOdometer(write, lastScan.id, 'endOdometer', data.endOdometer);
  await settleSessions(write, id, lastScan.id);
  await settleShift(write, id);
};

export async function endShiftAsOffice(write: Write, id: string, at?: Instant) {
  const shift = await shifts.get(write, id, ANY_OWNER);
  const { vehicleSessionId, clockOut } = shift;
  if (clockOut && !at) return shift;
  const lastScan = await sessions.get(write, vehicleSessionId, ANY_OWNER);
  const end = await officeEnd(write, lastScan, at);
  await setOfficeEnd(write.sql, id, end, lastScan.startAt);
  if (!clockOut || end < clockOut) await raiseFlag(write, 'shifts', id, 'ended_by_office');
  await settleSessions(write, id, vehicleSessionId);
  await settleShift(write, id);
  return shifts.get(write, id, ANY_OWNER);
}
