import { randomUUID } from 'node:crypto';

import { sortedBy } from '../../../domain/collections';
import type { FlagName } from '../../../domain/flags';
import type { Claim } from '../../../domain/hours/claims';
import { withShiftEnd } from '../../../domain/hours/driverFacts';
import type { Facts } from '../../../domain/hours/facts';
import { withFutureScansAt, withShiftCorrected } from '../../../domain/hours/officeFacts';
import type { Revision } from '../../../domain/hours/revisions';
import type { Break } from '../../../domain/records';
import type { ShiftTimes } from '../../../domain/shifts';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { invalid } from '../../core/errors';
import { ANY_OWNER, ownedBy } from '../../core/table';
import { raiseFlag } from '../flags/flags.model';
import { operators } from '../operators/operators.model';
import { sessions } from '../sessions/sessions.model';
import { shifts, type ShiftRecord } from '../shifts/shifts.model';
import { factsOfShift } from '../workdays/workdays.model';
import {
  clash,
  logCorrection,
  refuseFutureTimes,
  refuseIfDeactivated,
  saveOfficeFacts,
  type Author,
} from './corrections.service';
import type { ShiftCorrection } from './corrections.validation';

/** In order. A break that the driver may still end keeps its id, which is how their phone knows it. */
function checkedBreaks(write: Write, given: Omit<Break, 'id'>[], shift: ShiftTimes): Break[] {
  const { clockIn, clockOut } = shift;
  const unmatched = new Set(shift.breaks);
  return sortedBy(given, ({ start }) => start).map(({ start, end }, index, ordered) => {
    refuseFutureTimes(write, { start, end });
    const next = ordered[index + 1];
    if (end && end < start) throw invalid(`The break at ${start} ends before it starts.`);
    if (start < clockIn || (clockOut && (!end || end > clockOut)))
      throw invalid(
        `The break at ${start} is not within the shift, ${clockIn} to ${clockOut ?? 'now'}.`,
      );
    if (next && (!end || end > next.start || start === next.start))
      throw invalid(`The break at ${start} overlaps the next.`);

    const known = [...unmatched].find((it) => it.start === start || (!end && !it.end));
    if (known) unmatched.delete(known);
    return { id: known?.id ?? randomUUID(), start, end };
  });
}

async function refuseIfAnyoneDisplaced(
  write: Write,
  { scans }: Facts,
  outcomes: Revision<Claim>[],
) {
  const isOwn = (id?: string) => scans.some((scan) => scan.id === id);
  for (const { before, after } of outcomes) {
    const isCutShort = after.endAt && (!before?.endAt || after.endAt < before.endAt);
    if (!isCutShort || isOwn(after.id) || !isOwn(after.takenOverById)) continue;
    const { operatorName, registration } = await sessions.get(write, after.id, ANY_OWNER);
    throw clash(
      `This would take ${registration} from ${operatorName} at ${after.endAt}. ` +
        `First correct session ${after.id}, with PATCH /sessions/:id.`,
    );
  }
}

export async function correctShift(
  write: Write,
  id: string,
  { breaks, ...fields }: ShiftCorrection,
  author: Author,
  flag: FlagName = 'corrected_by_office',
) {
  const before = await shifts.get(write, id, ANY_OWNER);
  if (before.void)
    throw clash(
      'This shift is void. Correct the shift that has its sessions now, or make one of them count again with PATCH /sessions/:id.',
    );
  const { clockIn = before.clockIn, clockOut = before.clockOut, operatorId } = fields;
  refuseFutureTimes(write, { clockIn: fields.clockIn, clockOut: fields.clockOut });
  if (clockOut && clockOut < clockIn)
    throw invalid(`The clock-out, ${clockOut}, is before the clock-in, ${clockIn}.`);
  if (operatorId) await operators.get(write, operatorId);
  if (operatorId && !clockOut) await refuseIfDeactivated(write, operatorId, 'clockOut');

  const times = { clockIn, clockOut, breaks: before.breaks };
  const asked = { ...fields, ...(breaks && { breaks: checkedBreaks(write, breaks, times) }) };
  const stored = await factsOfShift(write, id);
  await raiseFlag(write, 'shifts', id, flag);
  const edited = withShiftCorrected(stored, before, asked, write.now);
  await refuseIfAnyoneDisplaced(write, stored, await saveOfficeFacts(write, stored, edited));
  const after = await shifts.get(write, id, ANY_OWNER);
  await logCorrection(write, author, { recordKind: 'shifts', shiftId: id, asked, before, after });
  return after;
}

/** Nobody has said when it really ended, so an earlier end from the driver's phone still counts. */
async function endNow(write: Write, id: string, by: 'office' | 'deactivation', author: Author) {
  const { now } = write;
  const stored = await factsOfShift(write, id);
  const edited = withShiftEnd(withFutureScansAt(stored, now), id, { by, at: now, receivedAt: now });
  await saveOfficeFacts(write, stored, edited);
  const after = await shifts.get(write, id, ANY_OWNER);
  const change = { asked: { clockOut: after.clockOut }, before: { clockOut: null }, after };
  await logCorrection(write, author, { recordKind: 'shifts', shiftId: id, ...change });
  return after;
}

/** The caller may not know of the split, and joining the two would pay for the time between. */
async function refuseIfSplitBefore(write: Write, shift: ShiftRecord, at: Instant) {
  const [later] = await shifts.all(write, {
    'r.split_from = ? and not r.void': shift.splitFrom ?? shift.id,
    'r.clock_in > ?': shift.clockIn,
    'r.clock_in <= ?': at,
  });
  if (!later) return;
  throw clash(
    `This shift ended at ${shift.clockOut}, and a scan at ${later.clockIn} began shift ${later.id}. ` +
      'End that one, or join the two by giving this one a "clockOut" with PATCH /shifts/:id.',
  );
}

export async function endShift(write: Write, id: string, at: Instant | undefined, author: Author) {
  refuseFutureTimes(write, { at });
  const shift = await shifts.get(write, id, ANY_OWNER);
  if (at) {
    await refuseIfSplitBefore(write, shift, at);
    return correctShift(write, id, { clockOut: at }, author, 'ended_by_office');
  }
  if (shift.clockOut) return shift;
  await raiseFlag(write, 'shifts', id, 'ended_by_office');
  return endNow(write, id, 'office', author);
}

export async function endShiftsOfDeactivated(write: Write, operatorId: string, keyName: string) {
  const open = await shifts.all(write, {
    ...ownedBy(operatorId),
    '(r.clock_out is null) = ?': true,
  });
  for (const { id } of open)
    await endNow(write, id, 'deactivation', { by: keyName, reason: 'Account deactivated' });
}
