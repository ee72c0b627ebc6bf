import type { Change } from '../changes';
import { toEpochMs, toInstant, type Instant } from '../time';

/** The change with every time in it moved, to make up for a wrong clock. */
export function shiftedChange(change: Change, shiftMs: number): Change {
  if (shiftMs === 0) return change;
  const shift = (at: Instant) => toInstant(toEpochMs(at) + shiftMs);
  const at = shift(change.at);
  return change.type === 'shift.end' && change.data.trueEnd
    ? { ...change, at, data: { ...change.data, trueEnd: shift(change.data.trueEnd) } }
    : { ...change, at };
}
