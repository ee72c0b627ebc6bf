import { distanceM, median } from './geometry';
import { isDriven, LEAP_M, secondsBetween } from './reach';
import type { Sample } from './reading';

/** A fix, with how far the fixes around it stray from where the vehicle was. */
export type ScatteredSample = Sample & { scatterM: number };

const NEIGHBOURS = 15;
const FEWEST_WITNESSES = 5;
const FASTEST_DRIFT_MPS = 3;
const WIDEST_SCATTER_M = 18;

/** How far the track doubles back here, as drift does and driving does not. Null when under way. */
function strayM(before: Sample | undefined, sample: Sample, after: Sample | undefined) {
  if (!before || !after || isDriven(before, sample)) return null;
  const stepM = distanceM(before, sample);
  if (stepM >= Math.min(LEAP_M, FASTEST_DRIFT_MPS * secondsBetween(before, sample))) return null;
  const detourM = stepM + distanceM(sample, after) - distanceM(before, after);
  return Math.min(stepM, 2 * detourM);
}

/** Measured from the track itself, since many phones claim no accuracy or a flattering one. */
export function withScatter(samples: Sample[]): ScatteredSample[] {
  const strays = samples.map((sample, at) => strayM(samples[at - 1], sample, samples[at + 1]));
  return samples.map(({ lat, lng, speedKmh, heading, accuracyM, ms }, at) => {
    const near = strays
      .slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS)
      .filter((metres) => metres !== null);
    const seenM = near.length < FEWEST_WITNESSES ? 0 : Math.min(WIDEST_SCATTER_M, median(near));
    const scatterM = Math.max(seenM, (accuracyM ?? 0) / 1.5);
    return { lat, lng, speedKmh, heading, accuracyM, ms, scatterM };
  });
}
