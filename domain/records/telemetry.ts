import type { Instant } from '../time';

export interface YardWorkerTag {
  id: string;
  /** Eddystone-UID namespace and instance: 32 upper-case hex digits. */
  tagId: string;
  workerName: string;
  active: boolean;
}

export const PROXIMITY_BANDS = ['near', 'danger'] as const;
export type ProximityBand = (typeof PROXIMITY_BANDS)[number];

export interface ProximityEvent {
  id: string;
  vehicleSessionId: string;
  tagId: string;
  rssi: number;
  band: ProximityBand;
  at: Instant;
}
