import type { Change } from '../../../domain/changes';
import { breaksTheLine, joinOutages, type Outage } from '../../../domain/outages';
import { SILENCE } from '../../../domain/position/reach';
import type { VehicleSession } from '../../../domain/records';
import { SECOND, toEpochMs, toInstant } from '../../../domain/time';
import type { Context, Scope } from '../../core/context';
import type { Sql } from '../../core/database';
import { ifGiven, type Page } from '../../core/table';
import { sessions } from '../sessions/sessions.model';
import { silencesOf } from '../tracks/tracks.answers';
import { noteLoss } from '../tracks/tracks.model';
import { reportedOutagesOf, saveReport, withBattery } from './outages.model';
import type { OutageQuery } from './outages.validation';

export async function takeReport(sql: Sql, { at, data }: Change<'tracking.report'>) {
  const { sessionId, problem, silence } = data;
  // A longer silence is a gap in the track already, and needs only its cause from here.
  const silentMs = Math.min((silence?.seconds ?? 0) * SECOND, SILENCE);
  const since = toInstant(toEpochMs(at) - silentMs);
  await saveReport(sql, { ...data, at, silentSince: silence && since });

  if (breaksTheLine(problem)) await noteLoss(sql, sessionId, at);
  else if (breaksTheLine(silence?.cause) && silentMs < SILENCE)
    await noteLoss(sql, sessionId, since);
}

/** Worked out on each reading, so that late fixes and corrections show at once. */
async function outagesOf(context: Context, held: VehicleSession[]) {
  const ids = held.map(({ id }) => id);
  const [gaps, reported] = await Promise.all([
    silencesOf(context, ids),
    reportedOutagesOf(context.sql, ids),
  ]);
  return held.flatMap(({ id: sessionId, vehicleId, operatorId, startAt, endAt }) => {
    const isOwn = (span: { sessionId: string }) => span.sessionId === sessionId;
    const session = { start: startAt, end: endAt };
    return joinOutages(session, gaps.filter(isOwn), reported.filter(isOwn)).map((span) => ({
      vehicleId,
      operatorId,
      sessionId,
      ...span,
    }));
  });
}

/** A page holds the outages of one page of sessions, and is empty only if it is the last. */
export async function listOutages(
  context: Context,
  scope: Scope,
  query: OutageQuery,
): Promise<Page<Outage>> {
  const { vehicleId, operatorId, from, to, cursor } = query;
  const { items, next } = await sessions.page(
    scope,
    cursor,
    ifGiven({
      'r.void = ?': false,
      'r.vehicle_id = ?': vehicleId,
      'r.operator_id = ?': operatorId,
      'r.end_at is null or r.end_at > ?': from,
      'r.start_at < ?': to,
    }),
  );
  const outages = (await outagesOf(context, items)).filter(
    ({ start, end }) => (!to || start < to) && (!from || (end ?? scope.now) > from),
  );
  if (outages.length === 0 && next) return listOutages(context, scope, { ...query, cursor: next });
  return { items: await withBattery(scope.sql, outages), next };
}
