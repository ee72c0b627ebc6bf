import type { Instant } from '../time';

export const VEHICLE_TYPES = ['rear_loader', 'front_loader', 'skip_loader', 'roro'] as const;
export const ODOMETER_UNITS = ['km', 'mi'] as const;

export interface VehicleHolder {
  sessionId: string;
  operatorId: string;
  operatorName: string;
  since: Instant;
}

export interface Vehicle {
  id: string;
  companyId: string;
  registration: string;
  nfcTagUid: string;
  type: (typeof VEHICLE_TYPES)[number];
  status: 'available' | 'in_use' | 'off_road';
  odometerUnit: (typeof ODOMETER_UNITS)[number];
  lastOdometer: number | null;
  holder: VehicleHolder | null;
}
