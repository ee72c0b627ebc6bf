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

export const NOWHERE: Position = { lat: null, lng: null, accuracyM: null };

/** Where the phone is, for the records that carry a place. */
export function createWhereabouts({ device: { clock, location }, stores, time }: Core) {
  function trackedWithin(ageMs: number) {
    const { latest } = stores.tracking.getState();
    return latest && time.now() - toEpochMs(latest.at) <= ageMs ? latest : null;
  }

  async function askThePhone() {
    const reading =
      (await resultWithin(clock, FIX_WAIT, location.current())) ??
      (await resultWithin(clock, SECOND, location.lastKnown()));
    return (reading && cleanReading(reading)) ?? stores.tracking.getState().latest;
  }

  return {
    /** Without waiting. */
    lately(): Place {
      const { lat, lng } = trackedWithin(USABLE_FOR) ?? NOWHERE;
      return { lat, lng };
    },

    /** A fresh position; failing that after 10 s the last known one, or none. */
    async now(): Promise<Position> {
      if (!stores.records.getState().workday.session) return NOWHERE;
      const { lat, lng, accuracyM } = trackedWithin(FRESH_FOR) ?? (await askThePhone()) ?? NOWHERE;
      return { lat, lng, accuracyM };
    },
  };
}

export type Whereabouts = ReturnType<typeof createWhereabouts>;
