import type { Instant } from '../time';
import type { Coordinates } from './place';

export interface Weighbridge extends Coordinates {
  id: string;
  siteName: string;
  active: boolean;
}

export const WEIGH_KINDS = ['gross', 'tare'] as const;
export const WEIGH_STATUSES = ['requested', 'weighed', 'manual', 'timed_out'] as const;
export type WeighKind = (typeof WEIGH_KINDS)[number];

export interface WeighRequest {
  id: string;
  operatorId: string;
  taskId: string;
  weighbridgeId: string | null;
  vehicleId: string;
  kind: WeighKind;
  status: (typeof WEIGH_STATUSES)[number];
  /** The weight that stands: the driver's if they typed one, otherwise the bridge's. */
  weightKg: number | null;
  bridgeWeightKg: number | null;
  ticketNo: string | null;
  requestedAt: Instant;
  weighedAt: Instant | null;
}
