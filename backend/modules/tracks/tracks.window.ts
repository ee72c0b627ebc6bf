import { toEpochMs } from '../../../domain/time';
import type { Sql } from '../../core/database';
import type { Period } from '../../core/period';
import { clipLegs } from './tracks.legs';
import type { NamedSession } from './tracks.model';
import { firstHourTouchedBy, partsFrom, type TrackPart } from './tracks.parts';

export type SessionPart = Pick<TrackPart, 'fixes' | 'legs'> & { session: NamedSession };

/** The tracks of these sessions one after another, cut to the period if there is one. */
export async function* trackOf(
  sql: Sql,
  sessions: NamedSession[],
  period?: Period,
): AsyncGenerator<SessionPart> {
  for (const session of sessions) {
    const firstHour = await firstHourTouchedBy(sql, session, period?.from ?? session.startAt);
    for await (const { hour, fixes, legs } of partsFrom(sql, session, firstHour)) {
      if (!period) yield { session, fixes, legs };
      else if (hour >= period.to) break;
      else {
        yield {
          session,
          fixes: fixes.filter(({ at }) => at >= period.from && at < period.to),
          legs: clipLegs(legs, toEpochMs(period.from), toEpochMs(period.to)),
        };
      }
    }
  }
}
