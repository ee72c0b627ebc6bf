import { bearing, distanceM } from './geometry';
import {
  errorBetweenM,
  isGap,
  isRepeat,
  LEAP_M,
  outOfReach,
  paceMps,
  SILENCE,
  STANDSTILL,
  surgeM,
  unexplainedM,
  WALKING_MPS,
  withinReach,
} from './reach';
import type { Sample } from './reading';
import { splitWhere } from './runs';

/** The longest run of bad fixes that is recognised by its jump out and its jump back. */
const LONGEST_DETOUR = 40;
const CONVINCING_FIXES = 3;

const reaches = (a?: Sample, b?: Sample) => !!a && !!b && withinReach(a, b);

const believablePace = (a?: Sample, b?: Sample) => (reaches(a, b) ? paceMps(a, b) : 0);

/** Fixes at turns are seconds apart, and in so short a time noise alone can pass for a surge. */
const isJump = (a: Sample, b: Sample, mps: number, leastM = surgeM(a, b)) =>
  unexplainedM(a, b, mps) > Math.max(leastM, withinReach(a, b) ? 1.5 * LEAP_M : 0);

/** One fix away from a standing vehicle. Had it really driven off, more would have followed. */
function isBlip(samples: Sample[], index: number) {
  const [from, sample, to] = [samples[index - 1], samples[index], samples[index + 1]];
  if (!from || !sample || !to || isGap(from, sample) || isGap(sample, to)) return false;
  const errorM = errorBetweenM(from, to);
  return (
    distanceM(from, to) < errorM &&
    Math.min(unexplainedM(from, sample, 0), unexplainedM(sample, to, 0)) > 2 * errorM &&
    Math.max(paceMps(samples[index - 2], from), paceMps(to, samples[index + 2])) < WALKING_MPS
  );
}

/**
 * How many fixes from `start` lie between a jump that the vehicle's pace does not explain and a
 * jump of like size that undoes it. It reads the same with time running either way.
 */
function detourLength(samples: Sample[], start: number) {
  const [from, first] = [samples[start - 1], samples[start]];
  if (!from || !first) return 0;
  const paceBefore = paceMps(samples[start - 2], from);
  const jumpM = unexplainedM(from, first, paceBefore);
  if (!isJump(from, first, paceBefore)) return 0;

  let last = first;
  let paceWithin = 0;
  for (const [passed, to] of samples.slice(start + 1, start + 1 + LONGEST_DETOUR).entries()) {
    const pace = Math.max(paceWithin, paceMps(from, to));
    const paceAfter = believablePace(to, samples[start + passed + 2]);
    const undone =
      isJump(last, to, Math.max(pace, paceAfter), jumpM / 2) &&
      Math.cos(bearing(last, to) - bearing(from, first)) < 0;
    if (undone && withinReach(from, to)) return isJump(from, first, pace) ? passed + 1 : 0;
    if (isGap(last, to)) return 0;
    paceWithin = believablePace(last, to);
    // It kept up the pace of the "jump", so that was only a brisk start.
    if (passed === 0 && !isJump(from, first, paceWithin)) return 0;
    last = to;
  }
  return 0;
}

function withoutDetours<T extends Sample>(samples: T[]): T[] {
  const kept = [...samples];
  for (let index = 1; index < kept.length; index++) kept.splice(index, detourLength(kept, index));
  return kept;
}

/** Some phones repeat their last position, as in a tunnel, then leap to where the vehicle is. */
function withoutFrozen<T extends Sample>(samples: T[]): T[] {
  const places = splitWhere(samples, (a, b) => !isRepeat(a, b));
  return places.flatMap(({ first, last, items }, index) => {
    const exit = places[index + 1]?.first;
    if (!exit || first === last || outOfReach(first, exit)) return items;
    const mps = believablePace(exit, places[index + 2]?.first);
    const drivesOn = last.ms - first.ms < STANDSTILL || mps > paceMps(first, exit) / 2;
    if (!drivesOn || unexplainedM(last, exit, mps) <= surgeM(last, exit)) return items;
    // It may really have stood there until it had to leave.
    return items.filter((sample) => sample === first || paceMps(sample, exit) < mps / 2);
  });
}

/** A jump at either end of a track has no jump back to show it up, so it must be a plainer one. */
function isLooseEnd(end?: Sample, next?: Sample, beyond?: Sample) {
  if (!end || !next || !beyond || isGap(end, next)) return false;
  return unexplainedM(end, next, paceMps(next, beyond)) > 2 * surgeM(end, next);
}

/** Adds each run that joins on, misses by no more than a fix, or lasts too long to doubt. */
function extended<T extends Sample>(trusted: T[], following: T[]): T[] {
  const parts = [trusted];
  for (const { first, last, items } of splitWhere(following, outOfReach)) {
    const before = parts.at(-1) ?? [];
    const convincing =
      items.length >= CONVINCING_FIXES &&
      (reaches(before.at(-1), items[1]) ||
        reaches(before.at(-2), first) ||
        Math.abs(last.ms - first.ms) >= SILENCE);
    if (convincing || reaches(before.at(-1), first)) parts.push(items);
  }
  return parts.flat();
}

/** Trusts the longest unbroken run, and works outwards from it. */
function withoutStrandedRuns<T extends Sample>(samples: T[]): T[] {
  const runs = splitWhere(samples, outOfReach);
  if (runs.length < 2) return samples;
  const main = runs.reduce((best, run) => (run.items.length > best.items.length ? run : best));
  const onwards = extended(main.items, samples.slice(samples.indexOf(main.last) + 1));
  const earlier = samples.slice(0, samples.indexOf(main.first));
  return extended(onwards.reverse(), earlier.reverse()).reverse();
}

/** The fixes, in time order, that agree on where a vehicle went. */
export function withoutJumps<T extends Sample>(samples: T[]): T[] {
  const steady = withoutFrozen(samples.filter((_, index) => !isBlip(samples, index)));
  // Either end of a detour may be the sudden one.
  const direct = withoutDetours(withoutDetours(steady).reverse()).reverse();
  const joined = withoutStrandedRuns(direct);
  const [start, end] = [joined.slice(0, 3), joined.slice(-3).reverse()];
  return joined.slice(isLooseEnd(...start) ? 1 : 0, isLooseEnd(...end) ? -1 : undefined);
}
