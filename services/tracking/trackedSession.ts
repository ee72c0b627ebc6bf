import { pausesTracking } from '../../domain/forgottenShift';
import { breaksTheLine } from '../../domain/outages';
import type { Reading } from '../../domain/position/reading';
import { MINUTE, SECOND } from '../../domain/time';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { writeJson } from '../store/json';
import type { Outbox } from '../sync/outbox';
import { timeSince } from '../time/timers';
import { SILENT_AFTER, watchHealth } from './health';
import type { Progress } from './progress';
import { createSessionRecorder } from './sessionRecorder';
import type { Trail } from './trail';
import { warnDriver } from './warnings';

export const HEALTH_CHECK_EVERY = 15 * SECOND;
const HEADLESS_PULL_EVERY = 2 * MINUTE;

/** Records one session, watches over it, and keeps its progress stored. */
export function trackSession(core: Core, outbox: Outbox, progress: Progress, trail: Trail) {
  const { device, errors, time } = core;
  const { activity, records, sync, tracking } = core.stores;
  const key = KEYS.of(outbox.credential.operatorId).tracking;
  const recorder = createSessionRecorder(core, outbox, progress, trail);
  const health = watchHealth(core, outbox, progress);
  const since = (ms: number) => timeSince(device.clock, ms);
  let isOver = false;
  let checksSinceMoving = Infinity;
  if (health.wasClosed) recorder.markLost();

  // A clock that leaps makes the last movement look old, so a moving vehicle gets time to
  // show that it still is.
  const isPaused = () =>
    checksSinceMoving > 2 &&
    pausesTracking(records.getState().workday, activity.getState(), time.now());

  // On a full phone, all that is lost is a smooth restart.
  async function saveProgress() {
    if (!isOver)
      await writeJson(device.storage, key, progress).catch(errors.noting('tracking.save'));
  }

  const unsubscribe = sync.subscribe(({ lastFixSentAt: sentUpTo }, before) => {
    if (!sentUpTo || sentUpTo === before.lastFixSentAt) return;
    progress.sentUpTo = sentUpTo;
    tracking.setState({ sentUpTo });
    void saveProgress();
  });

  async function check() {
    progress.checkedAt = device.clock.now();
    checksSinceMoving += 1;
    const found = await health.examine(isPaused());
    if (isOver) return;
    const before = progress.health;
    if (breaksTheLine(found.problem)) recorder.markLost();
    tracking.setState(found);
    await Promise.all([
      health.report(found),
      warnDriver(core, progress, before?.problem ?? null, found.problem),
    ]);
  }

  // A check that fails is soon made again.
  const checkHealth = () => check().catch(errors.noting('tracking.check')).then(saveProgress);

  function close() {
    isOver = true;
    unsubscribe();
  }

  return {
    id: progress.sessionId,
    isPaused,
    checkHealth,
    flush: recorder.flush,
    showTrail: () => trail.show().catch(errors.noting('trail.show')),
    close,

    async record(readings: Reading[]) {
      // A batch that the system held back is no silence.
      const batchMs = Math.abs((readings.at(-1)?.time ?? 0) - (readings[0]?.time ?? 0));
      const afterSilence = since(progress.quietSince) - batchMs > SILENT_AFTER;
      if (afterSilence && breaksTheLine(health.causeOfSilence())) recorder.markLost();
      const { items, usable } = recorder.sample(readings);
      if (usable) health.heardReading(afterSilence);
      if (usable && progress.sampler.moving) checksSinceMoving = 0;
      if (items.length > 0) {
        const cannotSave = !(await recorder.save(items));
        if (!isOver) tracking.setState({ cannotSave });
      }

      const hasRecovered = usable && (afterSilence || progress.health?.problem);
      if (hasRecovered || since(progress.checkedAt) >= HEALTH_CHECK_EVERY) await checkHealth();
      else if (items.length > 0 || device.lifecycle.isHeadless()) await saveProgress();
    },

    /** True once every 2 min, however many headless runs ask. */
    takeTurnToPull() {
      const isDue = since(progress.headlessPullAt) >= HEADLESS_PULL_EVERY;
      if (isDue) progress.headlessPullAt = device.clock.now();
      return isDue;
    },

    async finish() {
      close();
      await Promise.all([
        recorder.flush(),
        device.storage.remove(key).catch(errors.noting('tracking.forget')),
      ]);
    },
  };
}

export type TrackedSession = ReturnType<typeof trackSession>;
