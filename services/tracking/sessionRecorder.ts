import { Mutex } from 'async-mutex';

import type { Reading } from '../../domain/position/reading';
import { sampleReadings, startSampling } from '../../domain/position/sampler';
import type { PositionFix, VehicleSession } from '../../domain/records';
import { SECOND, toEpochMs } from '../../domain/time';
import type { Core } from '../core';
import type { Telemetry } from '../sync/telemetryQueue';
import type { Workspace } from '../sync/workspace';
import type { Trail } from './trail';

const FIXES_PER_WRITE = 100;
/** A reading is a little older than its delivery. */
const RESTART_MARGIN = 10 * SECOND;

/** Turns one session's readings into stored fixes. */
export function createSessionRecorder(
  { device, stores, time }: Core,
  { outbox }: Workspace,
  session: VehicleSession,
  trail: Promise<Trail | null>,
) {
  const saving = new Mutex();
  let sampler = startSampling(Math.min(toEpochMs(session.startAt), time.now()));
  let era = time.era();
  let unsaved: Telemetry[] = [];
  let sinceLastFix: PositionFix | null = null;

  const save = (fixes: PositionFix[]) => {
    const items = fixes.map((fix) => ({ sessionId: session.id, era, fix }));
    return saving.runExclusive(async () => {
      unsaved = [...unsaved, ...items];
      try {
        while (unsaved.length > 0) {
          await outbox.addTelemetry(unsaved.slice(0, FIXES_PER_WRITE));
          unsaved = unsaved.slice(FIXES_PER_WRITE);
        }
        if (fixes.length > 0) await (await trail)?.add(session.id, fixes);
      } catch {
        // Whatever is left is tried again with the next fix, and the driver is warned meanwhile.
      }
      stores.tracking.setState({ cannotSave: unsaved.length > 0 });
    });
  };

  return {
    /** Resolves to whether the readings held a usable position, once any fixes are stored. */
    async record(readings: Reading[]) {
      const stampNow = time.now();
      // After a large correction of the clock, the sampler's times no longer compare with new ones.
      if (era !== time.era())
        [era, sampler] = [time.era(), startSampling(stampNow - RESTART_MARGIN)];
      const { state, fixes, latest } = sampleReadings(sampler, readings, {
        phoneNow: device.clock.now(),
        stampNow,
      });
      sampler = state;
      if (latest) {
        sinceLastFix = latest.at === fixes.at(-1)?.at ? null : latest;
        stores.tracking.setState({ latest, moving: state.moving });
      }
      if (fixes.length > 0) await save(fixes);
      return latest !== null;
    },

    /** The track should reach the place where the session ended. */
    finish: () => save(sampler.moving && sinceLastFix ? [sinceLastFix] : []),
  };
}
