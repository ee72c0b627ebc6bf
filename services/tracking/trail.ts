import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { DAY, HOUR, MINUTE, toEpochMs, toInstant, type Instant } from '../../domain/time';
import type { TrailFix } from '../../domain/trail';
import type { Core } from '../core';
import { listChunks, readChunk } from '../store/chunks';
import { KEYS } from '../store/format';
import { writeJson } from '../store/json';

const CHUNK_SPAN = 4 * MINUTE;

const trailFix = z.object({ fix: z.object({ at: z.string(), lat: z.number(), lng: z.number() }) });

/** A fix's time names its chunk, so a headless run adds to the trail without reading the rest. */
const chunkOf = ({ fix }: TrailFix) => Math.floor(toEpochMs(fix.at) / CHUNK_SPAN);

/** The phone's own copy of the last day's fixes, for the map. The queue holds the ones that count. */
export function createTrail({ device: { storage }, stores, time }: Core, operatorId: string) {
  const prefix = KEYS.of(operatorId).trail;
  const turn = new Mutex();
  let shown: { era: number; trail: TrailFix[] } | null = null;

  const read = async (chunk: number) =>
    (await readChunk<TrailFix>(storage, prefix + chunk, trailFix)).items;
  const ageOf = ({ fix }: TrailFix) => Math.abs(time.now() - toEpochMs(fix.at));

  function corrected(item: TrailFix): TrailFix {
    const { era, fix, lostAt } = item;
    const errorMs = time.errorOf(era);
    const right = (at: Instant) => toInstant(toEpochMs(at) + errorMs);
    if (errorMs === 0) return item;
    return { ...item, fix: { ...fix, at: right(fix.at) }, lostAt: lostAt && right(lostAt) };
  }

  function display(trail: TrailFix[]) {
    shown = { era: time.era(), trail };
    if (stores.account.getState().operator?.id === operatorId) stores.tracking.setState({ trail });
  }

  async function trimAndDisplay() {
    const trail: TrailFix[] = [];
    for (const chunk of await listChunks(storage, prefix)) {
      const items = (await read(chunk)).map(corrected);
      if (items.every((item) => ageOf(item) > DAY)) await storage.remove(prefix + chunk);
      else trail.push(...items);
    }
    display(trail);
  }

  return {
    /** From now on the map has the trail. */
    show: () => turn.runExclusive(async () => (shown ? display(shown.trail) : trimAndDisplay())),

    add: (items: TrailFix[]) =>
      turn.runExclusive(async () => {
        for (const chunk of new Set(items.map(chunkOf))) {
          const added = items.filter((item) => chunkOf(item) === chunk);
          await writeJson(storage, prefix + chunk, [...(await read(chunk)), ...added]);
        }
        if (!shown) return;
        // An hour's worth goes at a time, so that trimming is rare.
        const isOverlong = shown.trail.slice(0, 1).some((item) => ageOf(item) > DAY + HOUR);
        if (isOverlong || shown.era !== time.era()) await trimAndDisplay();
        else display(shown.trail.concat(items.map(corrected)));
      }),
  };
}

export type Trail = ReturnType<typeof createTrail>;
