import type { ProximityBand } from '../records';
import type { ChangeTable } from './links';
import { editsSession } from './workday';

export const TRACKING_PROBLEMS = [
  'permission_refused',
  'approximate_only',
  'location_off',
  'no_play_services',
  'no_readings',
] as const;

/** What the phone tells the office about its own tracking. */
export interface TrackingReport {
  problem: (typeof TRACKING_PROBLEMS)[number] | null;
  batteryPercent: number | null;
  batteryRestricted: boolean;
}

/** These travel in the telemetry lane, beside position fixes. */
export interface TelemetryChanges {
  'proximity.record': { sessionId: string; tagId: string; rssi: number; band: ProximityBand };
  'tracking.report': TrackingReport & { sessionId: string };
}

export const TELEMETRY_CHANGES: ChangeTable<TelemetryChanges> = {
  'proximity.record': { label: 'Proximity alert', links: editsSession },
  'tracking.report': { label: 'Tracking status', links: editsSession },
};
