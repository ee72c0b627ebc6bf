import type { Instant } from '../time';
import type { Coordinates } from './place';
import type { OfAttempt } from './tasks';

export interface Weighbridge extends Coordinates {
  id: string;
  siteName: string;
  active: boolean;
}

export const WEIGH_KINDS = ['gross', 'tare'] as const;
export const WEIGH_STATUSES = ['requested', 'weighed', 'manual', 'timed_out', 'cancelled'] as const;
export type WeighKind = (typeof WEIGH_KINDS)[number];

export interface WeighResult {
  weightKg: number;
  ticketNo: string | null;
}

export interface WeighRequest extends OfAttempt {
  id: string;
  operatorId: string;
  taskId: string;
  vehicleId: string;
  kind: WeighKind;
  status: (typeof WEIGH_STATUSES)[number];
  requestedAt: Instant;

  /** The weight that stands, with its own ticket and site: the driver's if they typed one. */
  weightKg: number | null;
  ticketNo: string | null;
  weighbridgeId: string | null;
  weighedAt: Instant | null;

  /** The bridge that was asked, and its first answer. */
  requestedWeighbridgeId: string | null;
  bridgeWeightKg: number | null;
  bridgeTicketNo: string | null;
}
