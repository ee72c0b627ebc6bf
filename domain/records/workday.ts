import type { Instant } from '../time';

export const SCAN_METHODS = ['nfc', 'manual'] as const;

/** `next_scan` is the same driver starting elsewhere; `takeover` is another driver starting here. */
export type SessionEndCause = 'driver' | 'office' | 'next_scan' | 'takeover';

export interface VehicleSession {
  id: string;
  operatorId: string;
  vehicleId: string;
  shiftId: string;
  method: (typeof SCAN_METHODS)[number];
  startAt: Instant;
  endAt: Instant | null;
  endedBy: SessionEndCause | null;
  /** The name of the driver who took the vehicle over. */
  takenOverBy: string | null;
  startOdometer: number | null;
  endOdometer: number | null;
  flags: string[];
}

export interface Break {
  id: string;
  start: Instant;
  end: Instant | null;
}

export interface Shift {
  id: string;
  operatorId: string;
  /** The shift's latest session. */
  vehicleSessionId: string;
  clockIn: Instant;
  clockOut: Instant | null;
  breaks: Break[];
  /** When the driver last confirmed that a shift over 15 h was still running. */
  confirmedAt: Instant | null;
  flags: string[];
}
