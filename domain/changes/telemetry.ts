import type { ProximityBand } from '../records';
import type { ChangeTable } from './links';
import { editsSession } from './workday';

export const TRACKING_PROBLEMS = [
  'permission_refused',
  'approximate_only',
  'location_off',
  'no_readings',
  'not_started',
  'app_closed',
  'paused',
  // Only 1.0.0 reports this one.
  'no_play_services',
] as const;

export type TrackingProblem = (typeof TRACKING_PROBLEMS)[number];

export const OUTAGE_CAUSES = [...TRACKING_PROBLEMS, 'unknown'] as const;
export type OutageCause = (typeof OUTAGE_CAUSES)[number];
export type PhoneProblem = Exclude<TrackingProblem, 'no_play_services'>;

/** What the phone tells the office about its own tracking. */
export interface TrackingReport {
  problem: TrackingProblem | null;
  batteryPercent: number | null;
  batteryRestricted: boolean;
}

/** No reading came for this long before a report. A locked or dead app learns of it only afterwards. */
export interface Silence {
  cause: OutageCause;
  seconds: number;
}

/** These travel in the telemetry lane, beside position fixes. */
export interface TelemetryChanges {
  'proximity.record': { sessionId: string; tagId: string; rssi: number; band: ProximityBand };
  'tracking.report': TrackingReport & { sessionId: string; silence?: Silence };
}

export const TELEMETRY_CHANGES: ChangeTable<TelemetryChanges> = {
  'proximity.record': { label: 'Proximity alert', links: editsSession },
  'tracking.report': { label: 'Tracking status', links: editsSession },
};
