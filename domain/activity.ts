import { distanceM } from './position/geometry';
import type { Coordinates, Shift } from './records';
import { openBreak } from './shifts';
import { MINUTE, toEpochMs, toInstant, type Instant } from './time';

/** A shorter halt is traffic or a bin, so the drive that follows it is the same one. */
const REST = 5 * MINUTE;
const DRIVEN_OFF_M = 500;

export type Movement = Coordinates & { at: Instant };

/** What this phone has seen of its driver. Cut to the minute, so that it seldom needs saving. */
export interface Activity {
  /** The last tap in the app, or movement. */
  activeAt: Instant | null;
  movedAt: Instant | null;
  /** Where the vehicle set off during a break, and whether it has since gone far. */
  departure: (Movement & { isFar: boolean }) | null;
}

export const NO_ACTIVITY: Activity = { activeAt: null, movedAt: null, departure: null };

export const startOfMinute = (epochMs: number) => toInstant(Math.floor(epochMs / MINUTE) * MINUTE);

export function departureAfter(
  { movedAt, departure }: Activity,
  { lat, lng, at }: Movement,
  shift: Shift,
): Activity['departure'] {
  const rest = openBreak(shift);
  if (!rest) return null;
  const known = departure && departure.at >= rest.start ? departure : null;
  if (known?.isFar) return known;
  const hasRested = !movedAt || toEpochMs(at) - toEpochMs(movedAt) >= REST;
  if (hasRested || (!known && movedAt <= rest.start)) return { lat, lng, at, isFar: false };
  return known && distanceM(known, { lat, lng }) >= DRIVEN_OFF_M
    ? { ...known, isFar: true }
    : known;
}

/** When the driver moved off, if they have driven away with a break running. */
export function droveOffAt({ departure }: Activity, shift: Shift | null): Instant | null {
  const rest = shift && openBreak(shift);
  return rest && departure?.isFar && departure.at >= rest.start ? departure.at : null;
}
