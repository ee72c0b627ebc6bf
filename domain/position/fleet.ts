import type { TrackingReport } from '../changes';
import type { Operator, PositionFix, Vehicle, VehicleSession } from '../records';
import { type Instant, toEpochMs } from '../time';
import { SILENCE } from './reach';

export const TRACKING_STATES = ['live', 'stale', 'off'] as const;

/** One vehicle as the office sees it. `lastKnown` is there with or without a driver. */
export interface FleetEntry {
  vehicle: Vehicle;
  operator: Operator | null;
  session: VehicleSession | null;
  position: PositionFix | null;
  tracking: (typeof TRACKING_STATES)[number];
  report: (TrackingReport & { at: Instant }) | null;
  lastKnown: (Pick<PositionFix, 'at' | 'lat' | 'lng'> & { operatorId: string }) | null;
}

/** An item of the `fleet:positions` event. */
export interface FleetPosition extends PositionFix {
  vehicleId: string;
  operatorId: string;
  vehicleSessionId: string;
}

/** The `fleet:tracking` event. There is no cause for `live`, or for a vehicle with no driver. */
export interface FleetTracking {
  vehicleId: string;
  tracking: FleetEntry['tracking'];
  cause: TrackingReport['problem'] | 'unknown';
}

/** `off` when no position is to be expected, and `stale` when one is overdue. */
export function trackingState(
  { session, position, report }: Pick<FleetEntry, 'position' | 'report'> & { session: unknown },
  now: Instant,
): FleetEntry['tracking'] {
  const blocked = report?.problem && report.problem !== 'no_readings';
  if (!session || (blocked && (!position || report.at >= position.at))) return 'off';
  return position && toEpochMs(now) - toEpochMs(position.at) <= SILENCE ? 'live' : 'stale';
}
