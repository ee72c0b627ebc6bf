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
