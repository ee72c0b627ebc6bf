import type { TrackingReport } from '../../domain/changes';
import { MINUTE, SECOND } from '../../domain/time';
import type { Core } from '../core';
import type { Workspace } from '../sync/workspace';

export const HEALTH_CHECK_EVERY = 15 * SECOND;
const SILENT_AFTER = 3 * MINUTE;

/** The office hears of the battery in steps of ten. */
const gist = ({ problem, batteryPercent, batteryRestricted }: TrackingReport) =>
  [problem, Math.ceil((batteryPercent ?? -10) / 10), batteryRestricted].join();

/** Watches whether one session's tracking works, and tells the driver and the office. */
export function watchHealth(
  { device, stores, time }: Core,
  workspace: Workspace,
  sessionId: string,
) {
  let lastHeardAt = time.now();
  let lastCheckedAt = -Infinity;
  let lastReported = '';

  async function check() {
    lastCheckedAt = time.now();
    const [access, battery] = await Promise.all([device.location.access(), device.battery.state()]);
    if (stores.records.getState().workday.session?.id !== sessionId) return;
    // Silence that a missing permission explains is not held against the stream afterwards.
    if (access !== 'granted') lastHeardAt = time.now();
    const silence = Math.abs(time.now() - lastHeardAt) > SILENT_AFTER ? 'no_readings' : null;
    const report: TrackingReport = {
      problem:
        access === 'granted' ? silence : access === 'not_asked' ? 'permission_refused' : access,
      batteryPercent: battery.percent,
      batteryRestricted: battery.restricted,
    };
    stores.tracking.setState(report);
    if (gist(report) === lastReported) return;
    lastReported = gist(report);
    await workspace.report({ type: 'tracking.report', data: { ...report, sessionId } });
  }

  // A check that fails is soon made again, and a report that could not be stored is still sent.
  const checkNow = () => check().catch(() => {});

  return {
    checkNow,
    async heardReading() {
      lastHeardAt = time.now();
      const isDue = Math.abs(lastHeardAt - lastCheckedAt) >= HEALTH_CHECK_EVERY;
      if (isDue || stores.tracking.getState().problem === 'no_readings') await checkNow();
    },
  };
}
