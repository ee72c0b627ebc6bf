import { sortedBy } from '../collections';
import type { VehicleSession } from '../records';
import { laterOf, type Instant } from '../time';

type Span = Pick<
  VehicleSession,
  'id' | 'operatorId' | 'vehicleId' | 'startAt' | 'endAt' | 'endedBy' | 'void'
>;

/** The time for which a scan would hold its vehicle, if no other were in its way. */
export interface Claim extends Span {
  /** Decides which claim is the later, even once its start has been put back. */
  scannedAt: Instant;
  /** It starts as early as this, if that displaces nobody. */
  earliestStart?: Instant;
  /** The office corrected its end, so no scan cuts it short. */
  fixedEnd?: boolean;
  /** The office moved its start earlier. Up to this, its real scan, no other scan has a turn. */
  realScanAt?: Instant;
  /** It is void rather than take the vehicle from anyone. */
  yields?: boolean;
  conflict?: boolean;
  /** The session that took the vehicle from it. */
  takenOverById?: string;
  /** The corrected session that it had to wait for. */
  overruledById?: string;
}

/** For a session of which only the outcome is known. */
export const claimAsItStands = (span: Span): Claim => ({ ...span, scannedAt: span.startAt });

const emptied = ({ scannedAt }: Claim): Partial<Claim> => ({
  startAt: scannedAt,
  endAt: scannedAt,
  endedBy: 'office',
  earliestStart: undefined,
});

export const voided = (claim: Claim, by: 'driver' | 'office'): Claim => ({
  ...claim,
  ...emptied(claim),
  endedBy: by,
  void: true,
});

/** What is left of a claim from this time on. */
export function postponed(claim: Claim, until: Instant): Claim {
  if (until <= claim.startAt) return claim;
  const isOver = claim.endAt !== null && claim.endAt <= until;
  return { ...claim, ...(isOver ? emptied(claim) : { startAt: until }) };
}

const holdsAnything = (claim: Claim) =>
  !claim.void && !(claim.endAt === claim.startAt && claim.endedBy === 'office');

const isRunningAt = ({ endAt }: Claim, at: Instant) => endAt === null || endAt > at;

const giveWay = (claim: Claim) =>
  Object.assign(
    claim,
    voided(claim, (claim.endedBy ?? 'office') === 'office' ? 'office' : 'driver'),
  );

/** What is left of a later claim, if it falls in the time that the office gave to this one. */
function overruled(claim: Claim, { fixedEnd, endAt, realScanAt }: Claim) {
  if (realScanAt && realScanAt > claim.startAt) return emptied(claim);
  return fixedEnd && endAt && endAt > claim.startAt ? postponed(claim, endAt) : undefined;
}

function waitForCorrectedClaims(queue: Claim[]) {
  let fixed: Claim | undefined;
  for (const claim of queue.filter(holdsAnything)) {
    const left = fixed && overruled(claim, fixed);
    if (left && claim.yields) giveWay(claim);
    else if (fixed && left) {
      Object.assign(claim, left, { overruledById: fixed.id });
      claim.conflict = fixed.conflict = true;
    }
    if ((claim.fixedEnd || claim.realScanAt) && holdsAnything(claim)) fixed = claim;
  }
}

/** A claim that was put back past a later scan has lost its turn. */
function dropOvertaken(queue: Claim[]) {
  let next: Claim | undefined;
  for (const claim of queue.filter(holdsAnything).reverse()) {
    const isOvertaken = next && claim.startAt > claim.scannedAt && claim.startAt >= next.startAt;
    if (isOvertaken) Object.assign(claim, emptied(claim));
    else if (!claim.yields) next = claim;
  }
}

function handOver(queue: Claim[]) {
  let holder: Claim | undefined;
  for (const claim of sortedBy(queue.filter(holdsAnything), ({ startAt }) => startAt)) {
    if (holder && isRunningAt(holder, claim.startAt)) {
      if (claim.yields) {
        giveWay(claim);
        continue;
      }
      const isTakeover = holder.operatorId !== claim.operatorId;
      holder.endAt = claim.startAt;
      holder.endedBy = isTakeover ? 'takeover' : 'next_scan';
      if (isTakeover) {
        holder.takenOverById = claim.id;
        holder.conflict = claim.conflict = true;
      }
    }
    if (holder?.endAt) claim.earliestStart &&= laterOf(claim.earliestStart, holder.endAt);
    holder = claim;
  }
}

/** Leaves each driver, or each vehicle, with one claim at a time: the later scan holds. */
export function oneAtATime(claims: Claim[], per: 'operatorId' | 'vehicleId'): Claim[] {
  const ordered = sortedBy(claims, ({ scannedAt, id }) => scannedAt + id).map((it) => ({ ...it }));
  for (const key of new Set(ordered.map((claim) => claim[per]))) {
    const queue = ordered.filter((claim) => claim[per] === key);
    waitForCorrectedClaims(queue);
    dropOvertaken(queue);
    handOver(queue);
  }
  return ordered;
}

/** Who held each vehicle and when, given the claims of all who scanned it. */
export const shareVehicles = (claims: Claim[]): Claim[] =>
  oneAtATime(claims, 'vehicleId').map((claim) =>
    claim.earliestStart && holdsAnything(claim)
      ? { ...claim, startAt: claim.earliestStart }
      : claim,
  );
