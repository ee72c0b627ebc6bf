import { MINUTE, toInstant, type Instant } from './time';

/** What this phone has seen of its driver. */
export interface Activity {
  /** The last tap in the app, or movement. Cut to the minute, so that it seldom needs saving. */
  activeAt: Instant | null;
  /** The last movement, cut likewise. */
  movedAt: Instant | null;
  /** When the vehicle set off on a drive with a break running. */
  droveOffAt: Instant | null;
  /** When the driver last said that they were on a break all the same. */
  stayedOnBreakAt: Instant | null;
}

export const NO_ACTIVITY: Activity = {
  activeAt: null,
  movedAt: null,
  droveOffAt: null,
  stayedOnBreakAt: null,
};

export const startOfMinute = (epochMs: number) => toInstant(Math.floor(epochMs / MINUTE) * MINUTE);
