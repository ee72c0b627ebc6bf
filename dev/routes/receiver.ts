import type { Reading } from '../../domain/position/reading';
import { SECOND } from '../../domain/time';
import { seededChance } from './chance';
import { type Drive, moved } from './drive';

export interface Receiver {
  seed?: number;
  everyS?: number;
  /** The standard deviation of the error, east and north. */
  noiseM?: number;
  /** How long an error lingers. At 0 every reading has its own. */
  driftS?: number;
  /** The share of readings at a standstill that claim up to 14 km/h. */
  falseSpeeds?: number;
}

/** What a phone's receiver would report along a drive. */
export function receive(
  { moments }: Drive,
  startMs: number,
  { seed = 1, everyS = 1, noiseM = 3, driftS = 30, falseSpeeds = 0 }: Receiver = {},
): Reading[] {
  const chance = seededChance(seed);
  const lingering = Math.exp(-everyS / driftS);
  const drift = (errorM: number) =>
    errorM * lingering + noiseM * Math.sqrt(1 - lingering ** 2) * chance.normal();
  let [east, north] = [noiseM * chance.normal(), noiseM * chance.normal()];

  return moments.flatMap((moment, second) => {
    if (second % everyS !== 0) return [];
    [east, north] = [drift(east), drift(north)];
    const standingKmh = chance.happens(falseSpeeds) ? chance.between(5, 14) : 0;
    const moving = moment.mps > 0;
    return {
      ...moved(moved(moment, east, 90), north, 0),
      time: startMs + second * SECOND,
      speedKmh: moving ? Math.abs(moment.mps * 3.6 + chance.normal() / 2) : standingKmh,
      heading: moving ? moment.bearing : null,
      accuracyM: Math.max(3, noiseM * chance.between(1.2, 1.8)),
      mocked: false,
    };
  });
}
