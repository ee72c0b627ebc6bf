import { z } from 'zod';

import { distanceM } from '../../domain/position/geometry';
import { isRecent, YARD_RADIUS_M } from '../../domain/proximity';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';

/** A rougher position could put the vehicle outside a yard that it has not left. */
const ROUGHEST_POSITION_M = 100;

const storedYardMode = z.object({
  sessionId: z.string(),
  on: z.boolean(),
  /** Where it was switched on, once that is known. */
  centre: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

type YardMode = z.infer<typeof storedYardMode>;

/** On at the start of each session, and off by itself once the vehicle has left the yard. */
export function createYardMode({ device: { storage }, errors, stores, time }: Core) {
  let stored: YardMode | null = null;

  function current(): YardMode | null {
    const sessionId = stores.records.getState().workday.session?.id;
    if (!sessionId) return null;
    return stored?.sessionId === sessionId ? stored : { sessionId, on: true, centre: null };
  }

  function update(change: Partial<YardMode>) {
    const mode = current();
    stored = mode && { ...mode, ...change };
    // The switch must work on a full phone too; all that is lost is its state after a restart.
    writeJson(storage, KEYS.yardMode, stored).catch(errors.noting('yardMode.save'));
  }

  function follow() {
    const mode = current();
    const { latest } = stores.tracking.getState();
    // Where the yard was is a position too, and is not kept beyond its session.
    if (!mode && stored && stores.account.getState().storage === 'open') update({});
    const isPlaced =
      latest && isRecent(latest, time.now()) && (latest.accuracyM ?? 0) <= ROUGHEST_POSITION_M;
    if (mode?.on && isPlaced) {
      if (!mode.centre) update({ centre: { lat: latest.lat, lng: latest.lng } });
      else if (distanceM(mode.centre, latest) >= YARD_RADIUS_M) update({ on: false, centre: null });
    }
    stores.proximity.setState({ yardMode: current()?.on ?? false });
  }

  return {
    follow,
    async load() {
      stored = await readStored(storage, KEYS.yardMode, storedYardMode).catch(
        errors.noting('yardMode.read'),
      );
    },
    set: (on: boolean) => update({ on, centre: null }),
  };
}
