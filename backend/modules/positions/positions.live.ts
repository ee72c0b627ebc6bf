import { LIVE_WINDOW, liveTrail } from '../../../domain/position/livePosition';
import type { PositionFix } from '../../../domain/records';
import { laterOf, toEpochMs, toInstant } from '../../../domain/time';
import type { LiveState } from '../../core/trackedSession';
import type { Sql } from '../../core/database';
import { newestFixesOf } from './positions.model';
import type { Upload } from './positions.store';

/** Of two fixes with one time the first stands, as it does in the table. */
const distinct = (fixes: PositionFix[]) => [
  ...new Map(fixes.reverse().map((fix) => [fix.at, fix])).values(),
];

function candidatesIn({ session, fixes, shiftMs, futureMs }: Upload): PositionFix[] {
  const startMs = toEpochMs(session.startAt);
  return fixes
    .filter(({ phoneMs }) => phoneMs + shiftMs >= startMs && phoneMs + shiftMs <= futureMs)
    .slice(-LIVE_WINDOW)
    .map(({ phoneMs, ...values }) => ({ at: toInstant(phoneMs + shiftMs), ...values }));
}

/** Stored fixes are read only around a jump, so the usual upload costs no query here. */
export async function liveStateAfter(sql: Sql, upload: Upload): Promise<LiveState> {
  const { session } = upload;
  const { trail, doubted, newestAt } = session;
  const candidates = session.endAt === null ? candidatesIn(upload) : [];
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
