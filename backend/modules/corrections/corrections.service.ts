import { isDeepStrictEqual } from 'node:util';

import type { FlagName } from '../../../domain/flags';
import type { Facts } from '../../../domain/hours/facts';
import { isSame } from '../../../domain/hours/revisions';
import type { CorrectedFields, Correction } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { HttpRefusal, invalid } from '../../core/errors';
import { ANY_OWNER } from '../../core/table';
import { raiseFlag } from '../flags/flags.model';
import { operators } from '../operators/operators.model';
import { sessions } from '../sessions/sessions.model';
import { hoursIn } from '../workdays/workdays.late';
import { publishWorkdays } from '../workdays/workdays.publish';
import { deriveInContext, saveRevisions } from '../workdays/workdays.service';
import { corrections } from './corrections.model';

/** Who corrects, and why. */
export type Author = Pick<Correction, 'by' | 'reason'>;

export const clash = (message: string) => new HttpRefusal(409, 'clash', message);

export function refuseFutureTimes(
  { now }: Write,
  times: Record<string, Instant | null | undefined>,
) {
  for (const [field, at] of Object.entries(times))
    if (at && at > now) throw invalid(`"${field}" is in the future.`);
}

/** Nobody could end the shift of a driver who cannot sign in. */
export async function refuseIfDeactivated(write: Write, operatorId: string, endField: string) {
  const { name, active } = await operators.get(write, operatorId);
  if (!active) throw clash(`${name} is deactivated, so give "${endField}" as well.`);
}

/**
 * A corrected time outranks a scan that arrives later, but moves none that the office can see.
 * `flag` goes on each shift whose hours change.
 */
export async function saveOfficeFacts(write: Write, stored: Facts, edited: Facts, flag?: FlagName) {
  const revisions = await deriveInContext(write, stored, edited);
  for (const { before, after } of revisions.shifts)
    if (flag && !isSame(hoursIn(before), hoursIn(after)))
      await raiseFlag(write, 'shifts', after.id, flag);
  const outcomes = await saveRevisions(write, revisions);
  for (const { before, after } of outcomes) {
    if (!after.overruledById || after.overruledById === before?.overruledById) continue;
    const moved = await sessions.get(write, after.id, ANY_OWNER);
    const fixed = await sessions.get(write, after.overruledById, ANY_OWNER);
    throw clash(
      `${fixed.operatorName} would have ${fixed.registration} from ${fixed.startAt} to ${fixed.endAt ?? 'now'} (session ${fixed.id}), ` +
        `but ${moved.operatorName} starts in ${moved.registration} at ${after.scannedAt} (session ${moved.id}). ` +
        'First correct or void the other session, with PATCH /sessions/:id.',
    );
  }
  return outcomes;
}

interface Corrected {
  recordKind: Correction['recordKind'];
  shiftId: string;
  asked: CorrectedFields;
  before: CorrectedFields | undefined;
  after: CorrectedFields & { id: string };
}

/** Keeps what a correction replaced. One that did not take effect in full is refused, and undone. */
export async function logCorrection(write: Write, author: Author, corrected: Corrected) {
  const { recordKind, shiftId, asked, before, after } = corrected;
  const fields = Object.keys(asked) as (keyof CorrectedFields)[];
  for (const field of fields) {
    if (asked[field] === undefined || isDeepStrictEqual(asked[field], after[field])) continue;
    throw clash(
      `"${field}" would come out as ${JSON.stringify(after[field])}, because of the times of shift ` +
        `${shiftId}. Correct those first, with PATCH /shifts/:id.`,
    );
  }
  await corrections.insert(write, {
    ...author,
    recordKind,
    recordId: after.id,
    at: write.now,
    before: Object.fromEntries(fields.map((field) => [field, before?.[field]])),
    after: asked,
  });
  // The driver's copy of the shift lists its corrections, even one that changed no time.
  await publishWorkdays(write, {
    shiftIds: [shiftId],
    sessionIds: [],
    vehicleIds: [],
    driverIds: [],
  });
}
