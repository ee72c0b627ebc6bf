import { randomUUID } from 'node:crypto';

import type { Facts, ScanCorrections } from '../../../domain/hours/facts';
import {
  withFutureScansAt,
  withMissedSession,
  withScanCorrected,
  withScanEnded,
  type MissedSession,
} from '../../../domain/hours/officeFacts';
import type { CorrectedFields } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { invalid } from '../../core/errors';
import { ANY_OWNER, ownedBy } from '../../core/table';
import { raiseFlag } from '../flags/flags.model';
import { operators } from '../operators/operators.model';
import { sessions, type SessionRecord } from '../sessions/sessions.model';
import { shifts } from '../shifts/shifts.model';
import { vehicles } from '../vehicles/vehicles.model';
import { factsOfSession, factsOfShift } from '../workdays/workdays.model';
import {
  clash,
  logCorrection,
  refuseFutureTimes,
  refuseIfDeactivated,
  saveOfficeFacts,
  type Author,
} from './corrections.service';

function refuseEndBeforeStart(startAt: Instant, endAt: Instant | null | undefined) {
  if (endAt && endAt < startAt)
    throw invalid(`The end, ${endAt}, is before the start, ${startAt}.`);
}

async function editSession(write: Write, id: string, edit: (facts: Facts) => Facts) {
  const stored = await factsOfSession(write, id);
  await saveOfficeFacts(write, stored, edit(stored), 'corrected_by_office');
  return sessions.get(write, id, ANY_OWNER);
}

async function logged(
  write: Write,
  author: Author,
  change: { asked: CorrectedFields; before?: SessionRecord; after: SessionRecord },
) {
  const { asked, before, after } = change;
  if (!after.endAt) {
    await refuseIfDeactivated(write, after.operatorId, 'endAt');
    if (asked.vehicleId && (await vehicles.get(write, asked.vehicleId)).retiredAt)
      throw clash(`${after.registration} is retired, so give "endAt" as well.`);
  }
  await logCorrection(write, author, {
    recordKind: 'sessions',
    shiftId: after.shiftId,
    asked,
    before,
    after,
  });
  return after;
}

export async function correctSession(
  write: Write,
  id: string,
  asked: ScanCorrections,
  author: Author,
) {
  const before = await sessions.get(write, id, ANY_OWNER);
  const { startAt, endAt, vehicleId } = asked;
  if ((asked.void ?? before.void) && (startAt ?? endAt ?? vehicleId))
    throw clash('A void scan has no times or vehicle to correct. Give "void": false with them.');
  refuseFutureTimes(write, { startAt, endAt });
  refuseEndBeforeStart(startAt ?? before.startAt, endAt ?? (before.void ? null : before.endAt));
  if (vehicleId) await vehicles.get(write, vehicleId);

  await raiseFlag(write, 'sessions', id, 'corrected_by_office');
  const after = await editSession(write, id, (facts) => withScanCorrected(facts, id, asked));
  return logged(write, author, { asked, before, after });
}

export async function endSession(
  write: Write,
  id: string,
  at: Instant | undefined,
  author: Author,
) {
  const { now } = write;
  const before = await sessions.get(write, id, ANY_OWNER);
  const endAt = at ?? now;
  if (before.endAt && (at ? before.endAt === at : before.endAt <= now)) return before;
  refuseFutureTimes(write, { at });
  refuseEndBeforeStart(before.startAt, at);

  await raiseFlag(write, 'sessions', id, 'ended_by_office');
  const after = await editSession(write, id, (facts) =>
    withScanEnded(withFutureScansAt(facts, now), id, endAt),
  );
  if (after.endAt !== endAt)
    throw clash(
      `It had already ended, at ${after.endAt}. To move that later, call PATCH /sessions/:id with "endAt".`,
    );
  return logged(write, author, { asked: { endAt }, before, after });
}

/** The driver's latest shift that was running at some time in the session. */
async function shiftAround(write: Write, { operatorId, startAt, endAt }: MissedSession) {
  // A shift that was left open has had its day once another begins.
  const end = `coalesce(r.clock_out, (
    select min(clock_in) from shifts
    where operator_id = r.operator_id and not void and clock_in > r.clock_in), 'infinity')`;
  const running = await shifts.all(write, {
    ...ownedBy(operatorId),
    'r.void = ?': false,
    'r.clock_in <= ?': endAt ?? startAt,
    [`${end} > ?`]: startAt,
  });
  return running.at(-1);
}

export async function addSession(write: Write, asked: MissedSession, author: Author) {
  const { operatorId, vehicleId, startAt, endAt } = asked;
  await operators.get(write, operatorId);
  await vehicles.get(write, vehicleId);
  refuseFutureTimes(write, { startAt, endAt });
  refuseEndBeforeStart(startAt, endAt);

  const [id, shiftId] = [randomUUID(), (await shiftAround(write, asked))?.id ?? randomUUID()];
  const stored = await factsOfShift(write, shiftId);
  await raiseFlag(write, 'sessions', id, 'added_by_office');
  await saveOfficeFacts(
    write,
    stored,
    withMissedSession(stored, { ...asked, id, shiftId }, write.now),
    'added_by_office',
  );
  const after = await sessions.get(write, id, ANY_OWNER);
  return logged(write, author, { asked, after });
}
