import { cleanReading } from '../../domain/position/reading';
import type { Place } from '../../domain/records';
import { MINUTE, SECOND, toEpochMs } from '../../domain/time';
import type { Core } from '../core';
import { resultWithin } from '../time/timers';

const FIX_WAIT = 10 * SECOND;
const FRESH_FOR = 10 * SECOND;
const USABLE_FOR = 5 * MINUTE;

export interface Position extends Place {
  accuracyM: number | null;
}

const NOWHERE: Position = { lat: null, lng: null, accuracyM: null };

/** Where the phone is, for the records that carry a place. */
export function createWhereabouts({ device: { clock, location }, stores, time }: Core) {
  function trackedWithin(ageMs: number) {
    const { latest } = stores.tracking.getState();
    return latest && time.now() - toEpochMs(latest.at) <= ageMs ? latest : null;
  }

  async function fresh() {
    if (!stores.records.getState().workday.session) return null;
    const tracked = trackedWithin(FRESH_FOR);
    if (tracked) return tracked;
    const reading = await resultWithin(clock, FIX_WAIT, location.current());
    return reading && cleanReading(reading);
  }

  async function lastKnown() {
    const { session } = stores.records.getState().workday;
    if (!session) return null;
    const reading = await resultWithin(clock, SECOND, location.lastKnown());
    // One from before the scan could be the driver's home.
    const isOfSession =
      reading && clock.now() - reading.time <= time.now() - toEpochMs(session.startAt);
    return (isOfSession && cleanReading(reading)) || stores.tracking.getState().latest;
  }

  return {
    fresh,

    /** Without waiting. */
    lately(): Place {
      const { lat, lng } = trackedWithin(USABLE_FOR) ?? NOWHERE;
      return { lat, lng };
    },

    /** A fresh position; failing that after 10 s the last known one, or none. */
    async now(): Promise<Position> {
      const { lat, lng, accuracyM } = (await fresh()) ?? (await lastKnown()) ?? NOWHERE;
      return { lat, lng, accuracyM };
    },
  };
}
