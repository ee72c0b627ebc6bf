import { type FleetTracking, trackingState } from '../../../domain/position/fleet';
import { SILENCE } from '../../../domain/position/reach';
import { type Instant, SECOND, toEpochMs, toInstant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Context } from '../../core/context';
import type { Sql } from '../../core/database';
import { saveAnnounced, vehiclesInDoubt, type Whereabouts, whereaboutsOf } from './fleet.model';

export const TRACKING_REVIEW_INTERVAL = 3 * SECOND;

function newsOf({ id, heldSince, position, report, announced }: Whereabouts, now: Instant) {
  const tracking = trackingState({ session: heldSince, position, report }, now);
  const isJustScanned = heldSince && toEpochMs(now) - toEpochMs(heldSince) <= SILENCE;
  // Waiting for the first fix is no cause for alarm.
  if (tracking === 'stale' && isJustScanned) return [];

  const problem = report && report.at >= (position?.at ?? '') ? report.problem : null;
  const cause = tracking === 'live' || !heldSince ? null : (problem ?? 'unknown');
  const news: FleetTracking = { vehicleId: id, tracking, cause };
  return tracking === announced.tracking && cause === announced.cause ? [] : [news];
}

const findNews = async (sql: Sql, vehicleIds: string[], now: Instant) =>
  (await whereaboutsOf(sql, vehicleIds)).flatMap((vehicle) => newsOf(vehicle, now));

/** The write holds the company's lock, so of several servers only one finds that it is news. */
export async function announceTracking(write: Write, vehicleIds: string[]) {
  const news = await findNews(write.sql, vehicleIds, write.now);
  if (news.length === 0) return;
  await saveAnnounced(write, news);
  write.announce((live) => news.forEach((each) => live.trackingToOffice(write.companyId, each)));
}

/** No request comes to say that a vehicle has gone quiet, so every server looks at intervals. */
export async function reviewTracking({ sql, now, write }: Context) {
  for (const { companyId, vehicleIds } of await vehiclesInDoubt(sql, toInstant(now() - SILENCE))) {
    // A look without the lock comes first, since most looks find nothing.
    const news = await findNews(sql, vehicleIds, toInstant(now()));
    const changed = news.map(({ vehicleId }) => vehicleId);
    if (changed.length > 0) await write(companyId, (tx) => announceTracking(tx, changed));
  }
}
