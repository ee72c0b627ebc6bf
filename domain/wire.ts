import type { Change } from './changes';
import type { Holdings } from './holdings';
import type {
  Operator,
  Place,
  PositionFix,
  RecordKind,
  RecordTypes,
  Task,
  TicketMessage,
  WeighRequest,
} from './records';
import type { Instant } from './time';

export interface WireError {
  code: string;
  message: string;
}

export interface SignInRequest {
  email: string;
  password: string;
  /** Shown to the office in the operator's list of sign-ins. */
  device?: string;
  /** A random id that the phone keeps, so that guesses made elsewhere cannot lock it out. */
  deviceId?: string;
}

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export interface SignInAnswer {
  token: string;
  operator: Operator;
  serverTime: Instant;
}

interface Upload {
  /** The time of sending, on the clock that stamped the contents. */
  sentAt?: Instant;
}

export interface ChangesRequest extends Upload {
  /** The database that acknowledged the phone's earlier changes. Any other turns these back. */
  databaseId?: string;
  changes: Change[];
  /** The clock that stamped these was never compared with the server's. */
  clockUnchecked?: boolean;
}

export interface ChangeResult {
  id: string;
  status: 'applied' | 'duplicate' | 'refused';
  error?: WireError;
  /** On a repeated `photo.add`: the file is there too, and need not be sent again. */
  hasFile?: boolean;
}

export interface ChangesAnswer {
  results: ChangeResult[];
}

export interface FixesRequest extends Upload {
  vehicleSessionId: string;
  fixes: PositionFix[];
}

export interface FixesAnswer {
  refused: { index: number; error: WireError }[];
}

export type RecordLists = { [K in RecordKind]?: RecordTypes[K][] };

export type RecordIds = { [K in RecordKind]?: string[] };

export interface SyncPage {
  /** Most removals arrive here, as the record itself: cancelled, reassigned or no longer active. */
  changed: RecordLists;
  /** Records that no longer exist, or are now another driver's. */
  removed: RecordIds;
  /** What the phone holds whole once it has this page. Anything left out is as it was. */
  holdings: Partial<Holdings>;
  /** The driver, at the start of a full copy and after the office has changed their details. */
  operator?: Operator;
  /** This page starts a full copy, which replaces everything pulled before. */
  reset: boolean;
  /** Changes when the database is restored or fails over, but not when it restarts. */
  databaseId: string;
  /** The database no longer has all that it had when it gave out the cursor. */
  restored: boolean;
  cursor: string;
  more: boolean;
  serverTime: Instant;
  /** Today in the company's time zone. */
  day: { start: Instant; end: Instant };
}

export interface AddressSuggestion extends Place {
  customerName: string;
  address: string;
}

/** Socket.IO events that reach a driver's phone. */
export interface DriverEvents {
  'task:upsert': Task;
  'task:cancel': { id: string; reason: 'cancelled' | 'reassigned' };
  'ticket:message': TicketMessage;
  'weigh:result': WeighRequest;
  /** Something else that the phone keeps a copy of has changed. */
  'sync:hint': Record<string, never>;
}

export const DRIVER_EVENTS = [
  'task:upsert',
  'task:cancel',
  'ticket:message',
  'weigh:result',
  'sync:hint',
] as const satisfies (keyof DriverEvents)[];

/** Refuses one item, dated after its token was cut off. A fresh token can still send it. */
export const SIGN_IN_AGAIN = 'sign_in_again';
