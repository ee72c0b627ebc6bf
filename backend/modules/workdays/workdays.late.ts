import type { DerivedShift } from '../../../domain/hours/deriveShifts';
import type { DerivedSession } from '../../../domain/hours/deriveWorkdays';
import { isSame, type Revisions } from '../../../domain/hours/revisions';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { raiseFlag } from '../flags/flags.model';
import { isLongAgo } from '../uploads/uploads.timing';

export const hoursIn = (shift?: DerivedShift) =>
  shift && [shift.clockIn, shift.clockOut, shift.breaks];

const drivingIn = (session?: DerivedSession) =>
  session && [session.claim, session.startOdometer, session.endOdometer];

/** Flags what a phone's change altered in a shift that its driver had ended, or that is long past. */
export async function flagLateChange(write: Write, { before, ...revised }: Revisions, at: Instant) {
  function isLate(shiftId: string) {
    const shift = before.shifts.find(({ id }) => id === shiftId);
    const isOld = [at, shift?.clockOut ?? at].some((time) => isLongAgo(time, write.now));
    return isOld || shift?.endedBy === 'driver';
  }

  for (const { before: was, after } of revised.shifts) {
    if (isLate(after.id) && !isSame(hoursIn(was), hoursIn(after)))
      await raiseFlag(write, 'shifts', after.id, 'late');
  }
  for (const { before: was, after } of revised.sessions) {
    if (!isLate(after.shiftId) || isSame(drivingIn(was), drivingIn(after))) continue;
    await raiseFlag(write, 'sessions', after.id, 'late');
    await raiseFlag(write, 'shifts', after.shiftId, 'late');
  }
}
