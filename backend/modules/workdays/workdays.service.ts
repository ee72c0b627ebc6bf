import { sortedBy } from '../../../domain/collections';
import { shareVehicles, type Claim } from '../../../domain/hours/claims';
import { addIfNew, type Facts } from '../../../domain/hours/facts';
import {
  bothStates,
  isRevised,
  isSame,
  paired,
  revisionsBetween,
  type Revision,
  type Revisions,
} from '../../../domain/hours/revisions';
import { earlierOf, laterOf, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Period } from '../../core/period';
import { claimsAround, factsAround } from './workdays.model';
import { flagOdometers } from './workdays.odometer';
import { publishWorkdays } from './workdays.publish';
import { saveSession, saveShift } from './workdays.store';

function periodOver(times: (Instant | null | undefined)[]): Period {
  const known = times.flatMap((time) => time ?? []);
  return { from: known.reduce(earlierOf), to: known.reduce(laterOf) };
}

/** For each vehicle, the period in which these claims can cut into others. */
function periodsByVehicle(claims: Claim[]) {
  return [...new Set(claims.map(({ vehicleId }) => vehicleId))].map((vehicleId) => {
    const times = claims
      .filter((claim) => claim.vehicleId === vehicleId)
      .flatMap((it) => [
        it.scannedAt,
        it.earliestStart,
        it.startAt,
        it.realScanAt,
        it.fixedEnd ? it.endAt : null,
      ]);
    return { vehicleId, period: periodOver(times) };
  });
}

const merged = (facts: Facts, others: Facts): Facts => ({
  scans: others.scans.reduce(addIfNew, facts.scans),
  shifts: others.shifts.reduce(addIfNew, facts.shifts),
});

/** What an edit of one shift's facts changes, in it and in its driver's nearby shifts. */
export async function deriveInContext(write: Write, stored: Facts, edited: Facts) {
  const alone = revisionsBetween(stored, edited);
  const shifts = [...alone.before.shifts, ...alone.after.shifts];
  const claims = [...alone.before.sessions, ...alone.after.sessions].map(({ claim }) => claim);
  const period = periodOver([
    ...shifts.flatMap(({ clockIn, clockOut }) => [clockIn, clockOut]),
    ...claims.flatMap(({ scannedAt, realScanAt, endAt }) => [scannedAt, realScanAt, endAt]),
  ]);

  const ownIds = new Set([...edited.shifts, ...edited.scans].map(({ id }) => id));
  const isAnother = ({ id }: { id: string }) => !ownIds.has(id);
  let nearby: Facts = { scans: [], shifts: [] };
  for (const operatorId of new Set(shifts.map((shift) => shift.operatorId))) {
    const { scans, shifts: others } = await factsAround(write, operatorId, period);
    nearby = merged({ scans: scans.filter(isAnother), shifts: others.filter(isAnother) }, nearby);
  }
  return revisionsBetween(merged(stored, nearby), merged(edited, nearby));
}

/** Sets the revised sessions against the other drivers' scans of their vehicles. */
async function outcomesOf(write: Write, sessions: Revisions['sessions']) {
  const stored: Claim[] = [];
  const states = sessions.flatMap(bothStates).map(({ claim }) => claim);
  for (const { vehicleId, period } of periodsByVehicle(states))
    stored.push(...(await claimsAround(write, vehicleId, period)));

  const claims = new Map(stored.map((claim) => [claim.id, claim]));
  for (const { before, after } of sessions)
    if (!isSame(before?.claim, after.claim)) claims.set(after.id, after.claim);
  const revised = new Map(sessions.map((session) => [session.after.id, session]));

  return paired(shareVehicles(stored), shareVehicles([...claims.values()]))
    .filter((outcome) => revised.has(outcome.after.id) || isRevised(outcome))
    .map(({ before, after }) => {
      const session = revised.get(after.id);
      const derived = session && { ...session.after, claim: claims.get(after.id)! };
      // A new scan that reuses a stored session's id must be inserted, and so refused.
      return { before: session && !session.before ? undefined : before, after, derived };
    });
}

/** The one way in which sessions and shifts are written. Resolves to the sessions that changed. */
export async function saveRevisions(
  write: Write,
  revisions: Revisions,
): Promise<Revision<Claim>[]> {
  const outcomes = await outcomesOf(write, revisions.sessions);

  for (const shift of revisions.shifts) await saveShift(write, shift);
  // A new session goes first, since the one that it takes over from refers to it.
  for (const outcome of sortedBy(outcomes, ({ before }) => (before ? 1 : 0)))
    await saveSession(write, outcome, outcome.derived);

  const states = outcomes.flatMap(bothStates);
  const vehicles = periodsByVehicle(states);
  const sessionIds = states.map(({ id }) => id);
  for (const { vehicleId, period } of vehicles)
    sessionIds.push(...(await flagOdometers(write, vehicleId, period)));

  await publishWorkdays(write, {
    shiftIds: revisions.shifts.map(({ after }) => after.id),
    sessionIds,
    vehicleIds: vehicles.map(({ vehicleId }) => vehicleId),
    driverIds: states.map(({ operatorId }) => operatorId),
  });
  return outcomes;
}
