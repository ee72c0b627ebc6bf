import { distanceM } from './geometry';
import {
  errorBetweenM,
  isGap,
  paceMps,
  reportedMps,
  type Run,
  secondsBetween,
  SILENCE,
  splitWhere,
  withinReach,
} from './reach';
import type { Sample } from './reading';

/** The longest run of bad fixes that is recognised by its jump out and its jump back. */
const LONGEST_DETOUR = 40;
const ACCELERATION_MPS2 = 2.5;
const SURGE_MPS = 20;
const STANDING_MPS = 1;

/** How much further than its pace explains a vehicle can get by speeding up and slowing again. */
function surgeM(a: Sample, b: Sample) {
  const seconds = secondsBetween(a, b);
  return Math.min((ACCELERATION_MPS2 * seconds) / 4, SURGE_MPS) * seconds + errorBetweenM(a, b);
}

const unexplainedM = (a: Sample, b: Sample, mps: number) =>
  distanceM(a, b) - Math.max(mps, reportedMps(a), reportedMps(b)) * secondsBetween(a, b);

/** One fix away from a standing vehicle. Had it really driven off, more would have followed. */
function isBlip(samples: Sample[], index: number) {
  const [from, sample, to] = [samples[index - 1], samples[index], samples[index + 1]];
  if (!from || !sample || !to || isGap(from, sample) || isGap(sample, to)) return false;
  const errorM = errorBetweenM(from, to);
  return (
    distanceM(from, to) < errorM &&
    Math.min(unexplainedM(from, sample, 0), unexplainedM(sample, to, 0)) > 2 * errorM &&
    Math.max(paceMps(samples[index - 2], from), paceMps(to, samples[index + 2])) < STANDING_MPS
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
  if (jumpM <= surgeM(from, first)) return 0;

  let last = first;
  let travelledM = distanceM(from, first);
  let paceWithin = 0;
  for (const [passed, to] of samples.slice(start + 1, start + 1 + LONGEST_DETOUR).entries()) {
    travelledM += distanceM(last, to);
    const pace = Math.max(paceBefore, paceWithin, paceMps(from, to));
    const undone =
      unexplainedM(last, to, pace) > jumpM / 2 && travelledM - distanceM(from, to) > jumpM / 2;
    if (undone && withinReach(from, to)) {
      return unexplainedM(from, first, pace) > surgeM(from, first) ? passed + 1 : 0;
    }
    if (passed === 0 && withinReach(last, to)) paceWithin = paceMps(last, to);
    last = to;
  }
  return 0;
}

function withoutDetours<T extends Sample>(samples: T[]): T[] {
  const kept = [...samples];
  for (let index = 1; index < kept.length; index++) kept.splice(index, detourLength(kept, index));
  return kept;
}

/** A receiver's first answer is often a guess, with no fix before it to show that up. */
function withoutFalseStart<T extends Sample>(samples: T[]): T[] {
  const [first, second, third] = samples;
  if (!first || !second || !third || isGap(first, second)) return samples;
  const jumped = unexplainedM(first, second, paceMps(second, third)) > surgeM(first, second);
  return jumped ? samples.slice(1) : samples;
}

const isEstablished = ({ first, last, items }: Run<Sample>) =>
  items.length > 2 && last.ms - first.ms >= SILENCE;

/** Works outwards from the longest run, keeping those that join on or last long enough. */
function withoutStrandedRuns<T extends Sample>(samples: T[]): T[] {
  const runs = splitWhere(samples, (a, b) => !withinReach(a, b));
  if (runs.length < 2) return samples;
  const main = runs.reduce((best, run) => (run.items.length > best.items.length ? run : best));
  const kept = new Set([main]);
  const extend = (outwards: Run<T>[], near: 'first' | 'last', far: 'first' | 'last') => {
    let edge = main[far];
    for (const run of outwards) {
      if (!withinReach(edge, run[near]) && !isEstablished(run)) continue;
      kept.add(run);
      edge = run[far];
    }
  };
  extend(runs.slice(runs.indexOf(main) + 1), 'first', 'last');
  extend(runs.slice(0, runs.indexOf(main)).reverse(), 'last', 'first');
  return runs.flatMap((run) => (kept.has(run) ? run.items : []));
}

/** The fixes, in time order, that tell one story of where a vehicle went. */
export function withoutJumps<T extends Sample>(samples: T[]): T[] {
  const steady = samples.filter((_, index) => !isBlip(samples, index));
  // Either end of a detour may be the sudden one.
  const direct = withoutDetours(withoutDetours(steady).reverse()).reverse();
  return withoutFalseStart(withoutStrandedRuns(direct));
}
