import type { PositionFix } from '../records';
import { judgeFixes } from './track';

/** Enough of a session's past to judge its next fix without reading the track. */
export interface LiveTrail {
  /** The last few plausible fixes. The last of them is the live position. */
  trail: PositionFix[];
  /** A jump follows the trail, so the next fixes may be part of it. */
  doubted: boolean;
}

/** How many of the newest fixes decide the live position when the trail alone cannot. */
export const LIVE_WINDOW = 60;
const TRAIL_LENGTH = 2;

/** `hadJumps` tells that a verdict on a few fixes should be checked against a full window. */
export function liveTrail(fixes: PositionFix[]): LiveTrail & { hadJumps: boolean } {
  const judged = judgeFixes(fixes).fixes.filter(({ suspect }) => !suspect || suspect === 'jump');
  const plausible = judged.filter(({ suspect }) => !suspect);
  const trail = plausible.slice(-TRAIL_LENGTH).map(({ suspect, ...fix }) => fix);
  return { trail, doubted: !!judged.at(-1)?.suspect, hadJumps: plausible.length < judged.length };
}
