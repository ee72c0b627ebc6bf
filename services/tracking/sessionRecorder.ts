import type { Reading } from '../../domain/position/reading';
import { finishSampling, sampleReadings, startSampling } from '../../domain/position/sampler';
import type { PositionFix } from '../../domain/records';
import type { Instant } from '../../domain/time';
import type { Core } from '../core';
import type { Outbox } from '../sync/outbox';
import { troubleOf } from '../sync/trouble';
import type { Progress } from './progress';
import type { Trail } from './trail';

/** Turns one session's readings into stored fixes. */
export function createSessionRecorder(
  { device, errors, stores, time }: Core,
  outbox: Outbox,
  progress: Progress,
  trail: Trail,
) {
  let lostAt: Instant | undefined;

  const asItems = (fixes: PositionFix[]) =>
    fixes.map((fix) => ({ sessionId: progress.sessionId, era: progress.era, fix }));

  /** Resolves to whether the phone had room. Without it they are still sent. */
  async function save(items: ReturnType<typeof asItems>) {
    const drawn = items.map((item) => ({ ...item, ...(lostAt && { lostAt }) }));
    lostAt = undefined;
    const hadRoom = await outbox.addTelemetry(items).then(
      () => true,
      (error: unknown) => {
        void errors.note('fixes.save', error);
        return troubleOf(error) !== 'phone_storage';
      },
    );
    // The trail is only for the map, and the driver is warned of a full phone already.
    await trail.add(drawn).catch(errors.noting('trail.add'));
    return hadRoom;
  }

  /** Empties the sampler, which holds back the readings at turns until the next fix. */
  function takeHeld() {
    const held = asItems(finishSampling(progress.sampler));
    progress.sampler = startSampling(progress.sampler.fromMs + time.errorOf(progress.era));
    progress.era = time.era();
    return held;
  }

  return {
    /** The map draws no road from the last position to the next. */
    markLost: () => void (lostAt ??= progress.latest?.at),

    /** Gives the fixes to `save`, and whether the readings held a usable position. */
    sample(readings: Reading[]) {
      const delivery = { stampNow: time.now(), phoneNow: device.clock.now() };
      // What a wrong clock dated must travel under that clock's era.
      const held = time.errorOf(progress.era) === 0 ? [] : takeHeld();
      const { state, fixes, latest } = sampleReadings(progress.sampler, readings, delivery);
      progress.sampler = state;
      progress.era = time.era();
      if (latest) {
        progress.latest = latest;
        stores.tracking.setState({
          latest,
          moving: state.moving,
          ...(state.mayBeMoving && { stirredAt: delivery.stampNow }),
        });
      }
      return { items: [...held, ...asItems(fixes)], usable: latest !== null };
    },

    save,

    /** The track should reach the place where tracking ended. */
    async flush() {
      const held = takeHeld();
      if (held.length > 0) await save(held);
    },
  };
}
