import type { Instant } from '../time';

export const VEHICLE_TYPES = ['rear_loader', 'front_loader', 'skip_loader', 'roro'] as const;
export const ODOMETER_UNITS = ['km', 'mi'] as const;

export interface VehicleHolder {
  sessionId: string;
  operatorId: string;
  operatorName: string;
  since: Instant;
}

/** The optional fields are missing from records that an earlier release left on a phone. */
export interface Vehicle {
  id: string;
  companyId: string;
  registration: string;
  nfcTagUid: string | null;
  type: (typeof VEHICLE_TYPES)[number];
  status: 'available' | 'in_use' | 'off_road';
  odometerUnit: (typeof ODOMETER_UNITS)[number];
  lastOdometer: number | null;
  /** When the session with that reading began. */
  lastOdometerAt?: Instant | null;
  holder: VehicleHolder | null;
  /** A retired vehicle is off the road for good. */
  retiredAt?: Instant | null;
}

/** The latest sighting of a tag that no vehicle has. */
export interface UnknownTag {
  id: string;
  nfcTagUid: string;
  at: Instant;
  operatorId: string;
  likelyVehicleId: string | null;
}
