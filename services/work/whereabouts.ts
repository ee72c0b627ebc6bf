import { sortedBy } from '../../domain/collections';
import { cleanReading } from '../../domain/position/reading';
import type { Place, PositionFix } from '../../domain/records';
import { DAY, MINUTE, SECOND, toEpochMs, toInstant } from '../../domain/time';
import type { Core } from '../core';
import { resultWithin } from '../time/timers';

/** An older position does not say where something happened. */
export const POSITION_HOLDS_FOR = 2 * MINUTE;
const FIX_WAIT = 10 * SECOND;

type Position = Pick<PositionFix, 'at' | 'lat' | 'lng' | 'accuracyM'>;

/** Where the phone is, for the records that carry a place. Outside a session it is nowhere. */
export function createWhereabouts({ device: { clock, location }, errors, stores, time }: Core) {
  const session = () => stores.records.getState().workday.session;
  let asked: Position | null = null;

  function newestWithin(ageMs: number): Position | null {
    const known = [stores.tracking.getState().latest, asked].flatMap((each) => each ?? []);
    const newest = sortedBy(known, ({ at }) => at).at(-1);
    // One from before the scan could be the driver's home.
    const since = session()?.startAt;
    if (!newest || !since || newest.at < since) return null;
    return Math.abs(time.now() - toEpochMs(newest.at)) <= ageMs ? newest : null;
  }

  async function askTheSystem() {
    const answer = await resultWithin(
      clock,
      FIX_WAIT,
      location.current().catch(errors.noting('location.current')),
    );
    const reading = answer && cleanReading(answer);
    if (!reading) return;
    // The system may answer from its cache.
    const ageMs = Math.max(0, clock.now() - answer.time);
    asked = { ...reading, at: toInstant(time.now() - ageMs) };
  }

  return {
    /** Without waiting. */
    lately(): Place {
      const { lat = null, lng = null } = newestWithin(POSITION_HOLDS_FOR) ?? {};
      return { lat, lng };
    },

    /** Waits up to 10 s for a reading if tracking has none that new. */
    async fresh() {
      if (session() && !newestWithin(FIX_WAIT)) await askTheSystem();
      return newestWithin(POSITION_HOLDS_FOR);
    },

    /** Only for a record that also keeps the position's time. */
    lastKnown: () => newestWithin(DAY),
  };
}
