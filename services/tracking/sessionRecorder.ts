import type { Reading } from '../../domain/position/reading';
import { sampleReadings, startSampling } from '../../domain/position/sampler';
import type { PositionFix, VehicleSession } from '../../domain/records';
import { toEpochMs } from '../../domain/time';
import type { Core } from '../core';
import type { Workspace } from '../sync/workspace';
import type { Trail, TrailFix } from './trail';

/** Turns one session's readings into stored fixes. */
export function createSessionRecorder(
  { device, stores, time }: Core,
  { outbox }: Workspace,
  session: VehicleSession,
  trail: Promise<Trail | null>,
) {
  let sampler = startSampling(Math.min(toEpochMs(session.startAt), time.now()));
  let sinceLastFix: TrailFix | null = null;
  let finished = false;

  const itemOf = (fix: PositionFix) => ({ sessionId: session.id, era: time.era(), fix });

  async function save(items: TrailFix[]) {
    const cannotSave = await outbox.addTelemetry(items).then(
      () => false,
      () => true,
    );
    if (!finished) stores.tracking.setState({ cannotSave });
    // The trail is only for the map, and the driver has been warned of a full phone already.
    await (await trail)?.add(items).catch(() => {});
  }

  return {
    /** Resolves to whether the readings held a usable position, once any fixes are stored. */
    async record(readings: Reading[]) {
      const delivery = { stampNow: time.now(), phoneNow: device.clock.now() };
      const { state, fixes, latest } = sampleReadings(sampler, readings, delivery);
      sampler = state;
      if (latest) {
        sinceLastFix = latest.at === fixes.at(-1)?.at ? null : itemOf(latest);
        stores.tracking.setState({ latest, moving: state.moving });
      }
      if (fixes.length > 0) await save(fixes.map(itemOf));
      return latest !== null;
    },

    /** The track should reach the place where the session ended. */
    async finish() {
      finished = true;
      if (sampler.moving && sinceLastFix) await save([sinceLastFix]);
    },
  };
}
