import { LIVE_WINDOW, liveTrail } from '../../../domain/position/livePosition';
import type { PositionFix } from '../../../domain/records';
import { laterOf } from '../../../domain/time';
import type { Sql } from '../../core/database';
import type { LiveState, TrackedSession } from '../../core/trackedSession';
import { newestFixesOf } from './positions.model';
import type { ReceivedFix } from './positions.store';

/** Of two fixes with one time the first stands, as it does in the table. */
const distinct = (fixes: PositionFix[]) => [
  ...new Map(fixes.reverse().map((fix) => [fix.at, fix])).values(),
];

const candidatesAmong = (fixes: ReceivedFix[], { startAt }: TrackedSession): PositionFix[] =>
  fixes
    .filter(({ at, future }) => at >= startAt && !future)
    .slice(-LIVE_WINDOW)
    .map(({ sessionId, phoneAt, future, ...fix }) => fix);

/** Stored fixes are read only around a jump, so the usual upload costs no query here. */
export async function liveStateAfter(
  sql: Sql,
  session: TrackedSession,
  fixes: ReceivedFix[],
): Promise<LiveState> {
  const { trail, doubted, newestAt } = session;
  const candidates = session.endAt === null ? candidatesAmong(fixes, session) : [];
  const newest = candidates.at(-1);
  if (!newest) return { trail, doubted, newestAt };

  let verdict = liveTrail(distinct([...trail, ...candidates]));
  if (doubted || verdict.hadJumps) {
    verdict = liveTrail(
      distinct([...trail, ...(await newestFixesOf(sql, session)), ...candidates]),
    );
  }
  return {
    trail: verdict.trail,
    doubted: verdict.doubted,
    newestAt: laterOf(newest.at, newestAt ?? newest.at),
  };
}
