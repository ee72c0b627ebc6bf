import type { Change } from '../changes';
import { toEpochMs, toInstant } from '../time';

/** The change with its stamp moved, to make up for a wrong clock. */
export const shiftedChange = (change: Change, shiftMs: number): Change =>
  shiftMs === 0 ? change : { ...change, at: toInstant(toEpochMs(change.at) + shiftMs) };
