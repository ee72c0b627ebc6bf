import { DAY } from './time';
import type { WireError } from './wire';

/** What the server keeps of the work that it did not take, for each driver. */
export const REFUSED_WORK_LIMITS = {
  items: 2000,
  bytes: 200 * 1024 * 1024,
  /** Twice the largest change that the app can make. Of a longer one, only the start is kept. */
  charactersPerItem: 150_000,
  keptFor: 90 * DAY,
} as const;

/** Work that a phone cannot get applied, and hands to the office as it is. */
export interface LeftWork {
  /** A change as it was queued, or one of the types `fixes`, `damaged.value` and `damaged.photo`. */
  change: { id?: string; type: string; data: object };
  error: WireError;
  /** Whose it is, when a colleague hands it in for a driver who can no longer sign in. */
  madeBy?: { id: string; name: string | null };
}

/** The code of a 409: the phone has yet to send again what a restore of the database lost. */
export const DATABASE_RESTORED = 'database_restored';
