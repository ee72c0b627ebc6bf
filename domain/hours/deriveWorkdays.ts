import { sortedBy } from '../collections';
import type { VehicleSession } from '../records';
import { UNDO_WINDOW } from '../sessions';
import { laterOf, toEpochMs, type Instant } from '../time';
import { oneAtATime, postponed, voided, type Claim } from './claims';
import { overlapping, shiftsOf, type DerivedShift } from './deriveShifts';
import type { Facts, ScanFacts, Sender } from './facts';
import { odometersOf } from './odometer';
import { splitAtEnds, type Scan } from './splits';

export interface DerivedSession extends Pick<
  VehicleSession,
  'id' | 'shiftId' | 'startOdometer' | 'endOdometer'
> {
  /** Its driver, vehicle and times. `shareVehicles` sets these against other drivers' scans. */
  claim: Claim;
  facts: ScanFacts;
}

export interface Workdays {
  shifts: DerivedShift[];
  sessions: DerivedSession[];
}

const isSoonAfter = (start: Instant, at?: Instant | null) =>
  !!at && toEpochMs(at) - toEpochMs(start) <= UNDO_WINDOW;

/** Sent by a cut-off phone, for a time when its driver had already scanned with a new sign-in. */
const isSuperseded = (
  { operatorId, cutOffAt, at }: Partial<Sender> & { at: Instant },
  facts: Facts,
) =>
  !!cutOffAt &&
  facts.scans.some(
    (scan) =>
      scan.operatorId === operatorId && !scan.cutOffAt && cutOffAt < scan.at && scan.at <= at,
  );

function asCorrected(scan: ScanFacts, facts: Facts): Scan {
  const { at, undoneAt, corrected } = scan;
  const isVoid = corrected?.void ?? (isSoonAfter(at, undoneAt) || isSuperseded(scan, facts));
  return { ...scan, startAt: corrected?.startAt ?? at, void: isVoid };
}

/** A session lies within its shift, and ends at the earliest end that was given for it. */
function claimOf(scan: Scan, shift: DerivedShift, isFirst: boolean): Claim {
  const { clockIn, clockOut } = shift;
  const { endAt: fixedEnd, vehicleId = scan.vehicleId, ...corrected } = scan.corrected ?? {};
  const ends = [
    { at: fixedEnd ? null : scan.leftAt, by: 'driver' },
    { at: fixedEnd ?? scan.officeEndAt, by: 'office' },
    { at: clockOut, by: shift.endedBy },
  ] as const;
  const [end] = sortedBy(
    ends.filter(({ at }) => at),
    ({ at, by }) => `${at}${by}`,
  );

  // The office has moved the whole shift to before the scan, as after a wrong clock.
  const isLeftBehind =
    !scan.void && clockOut && (isFirst ? clockOut <= scan.startAt : clockOut < scan.startAt);
  const startAt = isLeftBehind ? clockIn : scan.startAt;
  const claim: Claim = {
    id: scan.id,
    operatorId: shift.operatorId,
    vehicleId,
    scannedAt: startAt,
    startAt,
    endAt: end?.at ? laterOf(startAt, end.at) : null,
    endedBy: end?.by ?? null,
    earliestStart: isFirst && !corrected.startAt && clockIn < startAt ? clockIn : undefined,
    fixedEnd: fixedEnd ? true : undefined,
    realScanAt: startAt < scan.at && (!end?.at || scan.at < end.at) ? scan.at : undefined,
  };
  if (!scan.void) return postponed(claim, clockIn);
  return voided(claim, scan.undoneAt && !corrected.void ? 'driver' : 'office');
}

/** A mis-tap takes a vehicle from nobody. Nor does the scan of a phone that has been cut off. */
function yields({ scannedAt, endAt, endedBy }: Claim, scan: ScanFacts, { shifts }: Facts) {
  // The driver's own end tells, whatever the office has made of the shift since.
  const clockedOutAtOnce = shifts
    .find(({ id }) => id === scan.shiftId)!
    .ends.some(({ by, at }) => by === 'driver' && at >= scan.at && isSoonAfter(scan.at, at));
  const isMisTap = clockedOutAtOnce || (endedBy !== 'office' && isSoonAfter(scannedAt, endAt));
  return scan.corrected?.void !== false && (isMisTap || !!scan.cutOffAt);
}

/**
 * Shifts and sessions, on the phone and on the server alike. Only facts go in, so the order in
 * which they arrived cannot matter.
 */
export function deriveWorkdays(facts: Facts): Workdays {
  const given = new Map(facts.scans.map((scan) => [scan.id, scan]));
  const allScans = sortedBy(
    facts.scans.map((scan) => asCorrected(scan, facts)),
    ({ startAt, id }) => startAt + id,
  );
  const shifts: DerivedShift[] = [];
  const sessions = new Map<string, DerivedSession>();

  for (const shiftFacts of facts.shifts) {
    const scans = allScans.filter(({ shiftId }) => shiftId === shiftFacts.id);
    const ends = shiftFacts.ends.filter((end) => !isSuperseded(end, facts));
    const parts = splitAtEnds({ ...shiftFacts, ends }, scans);
    const odometers = odometersOf(scans, ends);
    for (const [index, shift] of shiftsOf(shiftFacts, parts).entries()) {
      shifts.push(shift);
      const first = parts[index]!.scans.find((scan) => !scan.void);
      for (const scan of parts[index]!.scans) {
        const { id } = scan;
        const claim = claimOf(scan, shift, scan === first);
        sessions.set(id, {
          id,
          shiftId: shift.id,
          ...odometers(scan),
          claim,
          facts: given.get(id)!,
        });
      }
    }
  }

  const overlaps = overlapping(shifts);
  const claims = [...sessions.values()].map(({ claim }) => claim);
  return {
    shifts: shifts.map((it) =>
      overlaps.has(it) ? { ...it, flags: [...it.flags, 'overlap'] } : it,
    ),
    sessions: oneAtATime(claims, 'operatorId').map((claim) => {
      const session = sessions.get(claim.id)!;
      return {
        ...session,
        claim: { ...claim, yields: yields(claim, session.facts, facts) || undefined },
      };
    }),
  };
}
