import { sortedBy } from '../collections';
import type { Break, Shift, VehicleSession } from '../records';
import type { Instant } from '../time';

/** What drivers and the office have said. Sessions and shifts are derived from this alone. */
export interface Facts {
  scans: ScanFacts[];
  shifts: ShiftFacts[];
}

/** A value, and when the driver gave it. */
export interface Stated<T> {
  value: T;
  at: Instant;
}

/** Whose phone a fact came from, and how it reached the server. */
export interface Sender {
  operatorId: string;
  receivedAt?: Instant;
  /** When the sign-in that sent it had been cut off. */
  cutOffAt?: Instant;
}

export interface ScanCorrections {
  startAt?: Instant;
  endAt?: Instant;
  vehicleId?: string;
  startOdometer?: number | null;
  endOdometer?: number | null;
  /** False makes the scan count, whatever else would void it. */
  void?: boolean;
}

export interface ScanFacts extends Sender {
  id: string;
  /** The shift that was clocked into, before any split. */
  shiftId: string;
  vehicleId: string;
  method: VehicleSession['method'];
  manualReason?: string;
  addedByOffice?: boolean;
  at: Instant;
  leftAt?: Instant;
  undoneAt?: Instant;
  officeEndAt?: Instant;
  startOdometer?: Stated<number>;
  endOdometer?: Stated<number>;
  corrected?: ScanCorrections;
}

export interface EndFacts extends Partial<Sender> {
  by: 'driver' | 'office' | 'deactivation';
  at: Instant;
  trueEnd?: Instant;
  odometer?: number;
}

export interface BreakFacts {
  id: string;
  start?: Instant;
  /** When End Break was pressed. */
  end?: Instant;
  trueEnd?: Stated<Instant>;
}

/** A correction speaks only for the part of a shift that the office could see. */
interface UpTo<T> {
  value: T;
  upTo: Instant;
}

export interface ShiftCorrections {
  clockIn?: Instant;
  clockOut?: { value: Instant; receivedAt: Instant };
  breaks?: UpTo<Break[]>;
  operatorId?: UpTo<string>;
}

/** One clock-in and all that followed it, in however many shifts it has been split into. */
export interface ShiftFacts {
  id: string;
  /** Tells a phone that lacks the first scan that what it holds was split off. */
  firstScanAt?: Instant;
  ends: EndFacts[];
  breaks: BreakFacts[];
  confirmedAt?: Instant;
  /** By the id of the shift that the office corrected. */
  corrected?: Record<string, ShiftCorrections>;
}

const UUID_VERSION_INDEX = 14;

/**
 * The id of the shift that a scan starts by splitting another, which phone and server must each
 * arrive at. It is the scan's id with UUID version 4 turned to 8, and is its own inverse.
 */
export function splitShiftId(id: string) {
  const version = (parseInt(id.charAt(UUID_VERSION_INDEX), 16) ^ 0b1100).toString(16);
  return id.slice(0, UUID_VERSION_INDEX) + version + id.slice(UUID_VERSION_INDEX + 1);
}

/** The id under which a shift's facts are kept, whether or not the split that made it stands. */
export const originalShiftId = ({ scans }: Facts, shiftId: string) =>
  scans.find(({ id }) => id === splitShiftId(shiftId))?.shiftId ?? shiftId;

export function editById<T extends { id: string }>(
  items: T[],
  id: string,
  edit: (item: T) => Partial<T>,
): T[] {
  return items.map((item) => (item.id === id ? { ...item, ...edit(item) } : item));
}

export const addIfNew = <T extends { id: string }>(items: T[], item: T) =>
  items.some(({ id }) => id === item.id) ? items : [...items, item];

export const editScan = (
  facts: Facts,
  id: string,
  edit: (scan: ScanFacts) => Partial<ScanFacts>,
): Facts => ({ ...facts, scans: editById(facts.scans, id, edit) });

export const editShift = (
  facts: Facts,
  id: string,
  edit: (shift: ShiftFacts) => Partial<ShiftFacts>,
): Facts => ({ ...facts, shifts: editById(facts.shifts, originalShiftId(facts, id), edit) });

export type StoredSession = Omit<VehicleSession, 'takenOverBy' | 'flags'>;
export type StoredShift = Omit<Shift, 'operatorId' | 'vehicleSessionId' | 'clockIn' | 'flags'>;

function scanAsItStands(session: StoredSession): ScanFacts {
  const { id, operatorId, shiftId, vehicleId, method, startAt: at, endAt, endedBy } = session;
  const reading = (value: number | null) => (value === null ? undefined : { value, at });
  return {
    ...{ id, operatorId, shiftId, vehicleId, method, at },
    leftAt: endAt && endedBy === 'driver' ? endAt : undefined,
    officeEndAt: endAt && endedBy === 'office' ? endAt : undefined,
    startOdometer: reading(session.startOdometer),
    endOdometer: reading(session.endOdometer),
  };
}

const shiftAsItStands = ({ id, clockOut, breaks, confirmedAt }: StoredShift): ShiftFacts => ({
  id,
  ends: clockOut ? [{ by: 'driver', at: clockOut }] : [],
  breaks: breaks.map((each) => ({ ...each, end: each.end ?? undefined })),
  confirmedAt: confirmedAt ?? undefined,
});

/** The facts behind these records. One that was stored without them is taken as it stands. */
export function factsOf(sessions: Iterable<StoredSession>, shifts: Iterable<StoredShift>): Facts {
  // Each part of a split shift carries the same facts, but a part that was merged away is stale.
  const freshestLast = sortedBy(shifts, (shift) => (shift.void && shift.splitFrom ? 0 : 1));
  const copies = freshestLast.map((shift) => shift.facts ?? shiftAsItStands(shift));
  return {
    scans: [...sessions].map((session) => session.facts ?? scanAsItStands(session)),
    shifts: [...new Map(copies.map((facts) => [facts.id, facts])).values()],
  };
}
