import type { Instant } from '../time';
import type { Place } from './place';

export const TASK_TYPES = [
  'bin_collection',
  'skip_delivery',
  'skip_collection',
  'skip_exchange',
] as const;
export const TASK_STATUSES = ['assigned', 'en_route', 'on_site', 'completed', 'failed'] as const;
export type TaskType = (typeof TASK_TYPES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** How far one attempt at a task got. These are the fields that the operator owns. */
export interface TaskProgress {
  status: TaskStatus;
  failReason: string | null;
  noOneOnSite: boolean;
  completedAt: Instant | null;
  /** When it was completed or failed, and by which operator. */
  finishedAt: Instant | null;
  finishedBy: string | null;
}

export interface EarlierAttempt extends TaskProgress {
  assignedVehicleId: string | null;
  scheduledDate: string | null;
  /** When the office moved or reopened the task. */
  endedAt: Instant;
}

/** Attempts count from 1. Records and changes from the first release name none. */
export interface OfAttempt {
  attempt?: number;
}

/** The optional fields are missing only from a copy that the first release pulled. */
export interface Task extends Place, TaskProgress, OfAttempt {
  id: string;
  companyId: string;
  /** The id that the office's own system knows it by. */
  externalId?: string | null;
  assignedVehicleId: string | null;
  source: 'office' | 'driver';
  type: TaskType;
  customerName: string;
  address: string;
  /** A driver stood at the pin, so it is right however the address is worded. */
  pinnedByDriver?: boolean;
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
  earlierAttempts?: EarlierAttempt[];
  createdAt: Instant;
  updatedAt: Instant;
  cancelledAt: Instant | null;
  flags: string[];
}

export interface Proof extends OfAttempt {
  operatorId: string;
  /** When its driver took it back. A signature cannot be. */
  removedAt?: Instant | null;
}

export interface BinScan extends Place, Proof {
  id: string;
  taskId: string;
  chipCode: string;
  scannedAt: Instant;
  matched: boolean;
}

export const PHOTO_PARENTS = ['task', 'ticket', 'weigh'] as const;

export interface Photo extends Place, Proof {
  /** Also the name of the phone's own copy, which is kept until the server has the file. */
  id: string;
  parentType: (typeof PHOTO_PARENTS)[number];
  parentId: string;
  /** A path on the API, once the server holds the file. */
  remoteUrl: string | null;
  takenAt: Instant;
  /** A file that the server refused stays pending, and shows as failed in the queue. */
  uploadState: 'pending' | 'uploaded' | 'deleted';
}

export interface Signature extends Omit<Proof, 'removedAt'> {
  id: string;
  taskId: string;
  signerName: string;
  /** Moves and lines inside `SIGNATURE_BOX`. */
  svgPath: string;
  signedAt: Instant;
}
