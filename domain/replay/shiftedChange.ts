import type { Change } from '../changes';
import { toEpochMs, toInstant, type Instant } from '../time';

/** The change with its stamp, and the times given beside it, moved to make up for a wrong clock. */
export function shiftedChange(change: Change, shiftMs: number): Change {
  if (shiftMs === 0) return change;
  const moved = (at: Instant) => toInstant(toEpochMs(at) + shiftMs);
  const data = { ...change.data };
  if ('trueEnd' in data) data.trueEnd &&= moved(data.trueEnd);
  if ('breakEnds' in data)
    data.breakEnds &&= data.breakEnds.map((each) => ({ ...each, end: moved(each.end) }));
  return { ...change, at: moved(change.at), data } as Change;
}
