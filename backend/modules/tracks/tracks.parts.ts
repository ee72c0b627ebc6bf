import { setImmediate } from 'node:timers/promises';

import { findLegs, type Leg } from '../../../domain/position/legs';
import { isCoarse } from '../../../domain/position/reach';
import { haltsOf, judgeFixes, type TrackFix } from '../../../domain/position/track';
import { HOUR, type Instant, toEpochMs, toInstant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import { fixesFrom, type SessionSpan, timeOfFixBefore } from '../positions/positions.model';
import { lossesOf } from './tracks.model';

/**
 * A track is judged an hour at a time, beside a fixed number of fixes from either side. So a long
 * track is never held whole, and a new fix changes nothing that lies far before it.
 */
export interface TrackPart {
  hour: Instant;
  fixes: TrackFix[];
  /** From its first plausible fix to the first of the next part. */
  legs: Leg[];
  /** These may reach into the parts on either side. */
  stops: Leg[];
}

const NEIGHBOURS = 60;
/** An hour with more fixes than this makes several parts. */
const LARGEST_PART = 1000;
/** The later neighbours are sought among this many fixes. */
const LOOK_AHEAD = 2000;
const PAGE = LARGEST_PART + LOOK_AHEAD;

const hourOf = (at: Instant) => toInstant(Math.floor(toEpochMs(at) / HOUR) * HOUR);

const isPrecise = (fix: TrackFix) => !fix.suspect && !isCoarse(fix);

function judgePart(own: TrackFix[], neighbours: TrackFix[], lostAt: Instant[]) {
  const { fixes, samples } = judgeFixes([...own, ...neighbours]);
  const legs = findLegs(samples, lostAt.map(toEpochMs));
  const isOwn = ({ at }: TrackFix) => at >= own[0]!.at && at <= own.at(-1)!.at;
  const startMs = samples.find(({ fix }) => isOwn(fix))?.ms ?? Infinity;
  const endMs = samples.find(({ fix, ms }) => ms > startMs && !isOwn(fix))?.ms ?? Infinity;
  return {
    fixes: fixes.filter(isOwn),
    legs: legs.filter(({ from }) => from.ms >= startMs && from.ms < endMs),
    stops: haltsOf(legs),
  };
}

/** The first hour that fixes from this time on have any bearing upon. */
export const firstHourTouchedBy = async (sql: Sql, session: SessionSpan, at: Instant) =>
  hourOf(await timeOfFixBefore(sql, session, at, NEIGHBOURS));

export async function* partsFrom(sql: Sql, session: SessionSpan, firstHour: Instant) {
  const lostAt = await lossesOf(sql, session.id);
  let unreadFrom: Instant | null = await timeOfFixBefore(sql, session, firstHour, NEIGHBOURS);
  let before: TrackFix[] = [];
  const ahead: TrackFix[] = [];
  while (true) {
    if (unreadFrom && ahead.length < PAGE) {
      const page: TrackFix[] = await fixesFrom(sql, session, unreadFrom, PAGE);
      unreadFrom = page.length < PAGE ? null : toInstant(toEpochMs(page.at(-1)!.at) + 1);
      ahead.push(...page);
    }
    if (!ahead[0]) return;

    const hour = hourOf(ahead[0].at);
    const nextHour = toInstant(toEpochMs(hour) + HOUR);
    const own = ahead.slice(0, LARGEST_PART).filter(({ at }) => at < nextHour);
    ahead.splice(0, own.length);
    if (hour >= firstHour) {
      const after = ahead.slice(0, LOOK_AHEAD).filter(isPrecise).slice(0, NEIGHBOURS);
      yield { hour, ...judgePart(own, [...before, ...after], lostAt) } satisfies TrackPart;
      // Other requests get their turn.
      await setImmediate();
    }
    before = [...before, ...own.filter(isPrecise)].slice(-NEIGHBOURS);
  }
}
