import { sortedBy } from './collections';
import type { SessionEndCause, VehicleSession } from './records';
import { laterOf, type Instant } from './time';

export type Scan = Pick<VehicleSession, 'id' | 'operatorId' | 'startAt'>;

export interface SessionEnd {
  at: Instant;
  cause: SessionEndCause;
  /** The scan that ended it, if one did. */
  scan?: Scan;
}

// At the same instant, an end that somebody gave beats a takeover, so there is no conflict.
const PRECEDENCE: SessionEndCause[] = ['driver', 'office', 'next_scan', 'takeover'];

export const isLaterScan = (a: Scan, b: Scan) =>
  a.startAt > b.startAt || (a.startAt === b.startAt && a.id > b.id);

/**
 * A session ends at the earliest of the ends given for it and the later scans of its vehicle or by
 * its driver. Only facts go in, so the order in which they arrived cannot matter.
 */
export function sessionEnd(
  session: Scan,
  givenEnds: SessionEnd[],
  laterScans: Scan[],
): SessionEnd | undefined {
  const ends: SessionEnd[] = [
    ...givenEnds.map((end) => ({ ...end, at: laterOf(end.at, session.startAt) })),
    ...laterScans.map((scan): SessionEnd => {
      const cause = scan.operatorId === session.operatorId ? 'next_scan' : 'takeover';
      return { at: scan.startAt, cause, scan };
    }),
  ];
  const rank = (end: SessionEnd) => `${end.at}${PRECEDENCE.indexOf(end.cause)}`;
  return sortedBy(ends, rank)[0];
}
