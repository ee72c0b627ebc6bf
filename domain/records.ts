import type { Instant } from './time';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Where something happened. Both values are null when the place is not known. */
export interface Place {
  lat: number | null;
  lng: number | null;
}

export interface Operator {
  id: string;
  companyId: string;
  name: string;
  email: string;
  active: boolean;
}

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

export const TASK_TYPES = [
  'bin_collection',
  'skip_delivery',
  'skip_collection',
  'skip_exchange',
] as const;
export const TASK_STATUSES = ['assigned', 'en_route', 'on_site', 'completed', 'failed'] as const;
export type TaskType = (typeof TASK_TYPES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];

export interface Task extends Place {
  id: string;
  companyId: string;
  assignedVehicleId: string | null;
  source: 'office' | 'driver';
  type: TaskType;
  customerName: string;
  address: string;
  containerSize: string;
  expectedBinChips: string[];
  instructions: string;
  orderRef: string | null;
  /** `YYYY-MM-DD` in the company's time zone. */
  scheduledDate: string | null;
  /** When `scheduledDate` begins. The server works it out, so the phone needs no zone data. */
  dueFrom: Instant | null;
  /** The office's order, lowest first and null last; ties go by `createdAt`. */
  sortOrder: number | null;
  status: TaskStatus;
  failReason: string | null;
  noOneOnSite: boolean;
  createdAt: Instant;
  updatedAt: Instant;
  completedAt: Instant | null;
  /** When it was completed or failed, and by which operator. */
  finishedAt: Instant | null;
  finishedBy: string | null;
  cancelledAt: Instant | null;
  flags: string[];
}

export interface BinScan extends Place {
  id: string;
  taskId: string;
  chipCode: string;
  scannedAt: Instant;
  matched: boolean;
}

export const PHOTO_PARENTS = ['task', 'ticket', 'weigh'] as const;

export interface Photo extends Place {
  /** Also the name of the phone's own copy, which is kept until the server has the file. */
  id: string;
  parentType: (typeof PHOTO_PARENTS)[number];
  parentId: string;
  /** A path on the API, once the server holds the file. */
  remoteUrl: string | null;
  takenAt: Instant;
  /** A file that the server refused stays pending, and shows as failed in the queue. */
  uploadState: 'pending' | 'uploaded';
}

export interface Signature {
  id: string;
  taskId: string;
  signerName: string;
  /** Moves and lines inside `SIGNATURE_BOX`. */
  svgPath: string;
  signedAt: Instant;
}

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

export const TICKET_CATEGORIES = [
  'incident',
  'access',
  'damage',
  'contamination',
  'other',
] as const;
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

export interface Ticket extends Place {
  id: string;
  operatorId: string;
  taskId: string | null;
  category: (typeof TICKET_CATEGORIES)[number];
  notes: string;
  accuracyM: number | null;
  status: (typeof TICKET_STATUSES)[number];
  createdAt: Instant;
}

export interface TicketMessage {
  id: string;
  ticketId: string;
  author: 'operator' | 'office';
  body: string;
  sentAt: Instant;
}

/** Identified by its session and its time. Unknown values are null. */
export interface PositionFix extends Coordinates {
  at: Instant;
  speedKmh: number | null;
  heading: number | null;
  accuracyM: number | null;
  mocked?: boolean;
}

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

/** The kinds of record that a phone keeps a copy of. */
export interface RecordTypes {
  vehicles: Vehicle;
  sessions: VehicleSession;
  shifts: Shift;
  tasks: Task;
  binScans: BinScan;
  photos: Photo;
  signatures: Signature;
  weighbridges: Weighbridge;
  weighs: WeighRequest;
  tickets: Ticket;
  messages: TicketMessage;
  workerTags: YardWorkerTag;
}

export type RecordKind = keyof RecordTypes;
