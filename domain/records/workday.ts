import type { ScanFacts, ShiftFacts } from '../hours/facts';
import type { Instant } from '../time';
import type { VehicleHolder } from './vehicles';

// The optional fields are missing from records that an earlier release left on a phone.

export const SCAN_METHODS = ['nfc', 'manual'] as const;

/** `next_scan` is the same driver starting elsewhere; `takeover` is another driver starting here. */
export type SessionEndCause = 'driver' | 'office' | 'next_scan' | 'takeover';

export interface VehicleSession {
  id: string;
  operatorId: string;
  vehicleId: string;
  shiftId: string;
  method: (typeof SCAN_METHODS)[number];
  manualReason?: string | null;
  startAt: Instant;
  endAt: Instant | null;
  endedBy: SessionEndCause | null;
  /** The name of the driver who took the vehicle over. */
  takenOverBy: string | null;
  startOdometer: number | null;
  endOdometer: number | null;
  /** The scan counts for nothing, and ends where it starts. */
  void?: boolean;
  flags: string[];
  facts?: ScanFacts | null;
  /** While the scan is queued: who held the vehicle, and has it back if the scan proves void. */
  previousHolder?: VehicleHolder | null;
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
  endedBy?: 'driver' | 'office' | null;
  breaks: Break[];
  /** When the driver last confirmed that the shift was still running. */
  confirmedAt: Instant | null;
  /** When End Shift was pressed, if the driver gave an earlier finish. */
  uncorrectedEndAt?: Instant | null;
  clockInReceivedAt?: Instant | null;
  clockOutReceivedAt?: Instant | null;
  /** The shift that this one's first scan was made in, after that had ended. */
  splitFrom?: string | null;
  /** There was no such shift: its scans are void, or belong to another. */
  void?: boolean;
  flags: string[];
  /** Of the shift and of its sessions, oldest first. */
  corrections?: Correction[];
  facts?: ShiftFacts | null;
}

export type CorrectedFields = Partial<
  Pick<Shift, 'clockIn' | 'clockOut' | 'breaks' | 'operatorId'> &
    Pick<
      VehicleSession,
      'startAt' | 'endAt' | 'vehicleId' | 'startOdometer' | 'endOdometer' | 'void'
    >
>;

export interface Correction {
  id: string;
  recordKind: 'shifts' | 'sessions';
  recordId: string;
  at: Instant;
  /** The name of the office key. */
  by: string;
  reason: string;
  /** Empty for a session that the office added. */
  before: CorrectedFields;
  after: CorrectedFields;
}
