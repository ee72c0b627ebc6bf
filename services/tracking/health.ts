import type { PhoneProblem, Silence } from '../../domain/changes/telemetry';
import { MINUTE, SECOND, toInstant } from '../../domain/time';
import type { TrackingHealth } from '../../stores/trackingStore';
import type { Core } from '../core';
import type { LocationAccess } from '../device/location/location';
import type { Outbox } from '../sync/outbox';
import { timeSince } from '../time/timers';
import type { Progress } from './progress';

export const SILENT_AFTER = 3 * MINUTE;
/** An app that has made no check for this long was dead or asleep. */
const ABSENT_AFTER = MINUTE;

/** The office hears of the battery in steps of ten. */
const gist = ({ problem, batteryPercent, batteryRestricted }: TrackingHealth) =>
  [problem, Math.ceil((batteryPercent ?? -10) / 10), batteryRestricted].join();

/** Finds out whether one session's tracking works, and tells the office. */
export function watchHealth({ device, stores, time }: Core, outbox: Outbox, progress: Progress) {
  const since = (ms: number) => timeSince(device.clock, ms);
  /** Silence from before the stream could work is not held against it. */
  let ableSince = device.lifecycle.isHeadless() ? progress.quietSince : device.clock.now();
  let hasJustReopened = progress.health !== null;
  let unreported: Silence | undefined;

  const wasAbsent = () => since(progress.checkedAt) > ABSENT_AFTER;
  /** A sleeping app cannot tell a tunnel from location having been switched off and on. */
  const causeOfSilence = () =>
    hasJustReopened ? 'app_closed' : wasAbsent() ? 'unknown' : 'no_readings';
  const silenceFrom = (cause: Silence['cause']): Silence => ({
    cause,
    seconds: Math.floor(since(progress.quietSince) / SECOND),
  });

  // Said at once, since no reading may follow, or another problem may take the blame.
  const wasClosed =
    hasJustReopened &&
    !device.lifecycle.isHeadless() &&
    wasAbsent() &&
    progress.health?.problem !== 'paused';
  if (wasClosed) {
    unreported = silenceFrom('app_closed');
    progress.quietSince = device.clock.now();
  }

  function problemWith(access: LocationAccess): PhoneProblem | null {
    if (access !== 'granted') return access === 'not_asked' ? 'permission_refused' : access;
    const isSilent = Math.min(since(progress.quietSince), since(ableSince)) > SILENT_AFTER;
    if (stores.tracking.getState().started) return isSilent ? 'no_readings' : null;
    if (!device.lifecycle.isHeadless()) return 'not_started';
    // A headless run cannot start the stream, and cannot tell whether it is still running.
    return isSilent ? 'app_closed' : (progress.health?.problem ?? null);
  }

  return {
    wasClosed,
    causeOfSilence,

    async examine(isPaused: boolean): Promise<TrackingHealth> {
      const [access, battery] = await Promise.all([
        device.location.access(),
        device.battery.state(),
      ]);
      const problem = isPaused ? 'paused' : problemWith(access);
      if (problem && problem !== 'no_readings') ableSince = device.clock.now();
      return { problem, batteryPercent: battery.percent, batteryRestricted: battery.restricted };
    },

    /** Queues a report if there is news. One that cannot be stored is still sent. */
    async report(health: TrackingHealth) {
      const before = progress.health;
      const began = before?.problem ? null : health.problem;
      const silence = unreported ?? (began && silenceFrom(began));
      unreported = undefined;
      progress.health = health;
      if (before?.problem && !health.problem) progress.quietSince = device.clock.now();
      if (before && gist(before) === gist(health) && !silence) return;

      const { sessionId } = progress;
      const data = { ...health, sessionId, ...(silence && { silence }) };
      const change = { id: device.newId(), at: toInstant(time.now()), data };
      await outbox.addTelemetry([
        { sessionId, era: time.era(), change: { ...change, type: 'tracking.report' } },
      ]);
    },

    /** An app that was asleep or dead throughout a silence learns of it from the reading that ends it. */
    heardReading(afterSilence: boolean) {
      if (afterSilence && !progress.health?.problem) unreported = silenceFrom(causeOfSilence());
      hasJustReopened = false;
      progress.quietSince = device.clock.now();
    },
  };
}
