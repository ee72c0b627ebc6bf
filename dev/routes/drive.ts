import { computeDestinationPoint } from 'geolib';
import type { Coordinates } from '../../domain/records';

export type Leg = { metres: number; kmh: number; bearing: number } | { waitS: number };

/** Where a vehicle truly is, one second after the moment before. */
interface Moment extends Coordinates {
  mps: number;
  bearing: number;
}

export interface Drive {
  moments: Moment[];
  lengthM: number;
  /** Seconds from the start. */
  waits: { from: number; to: number }[];
}

const ACCELERATION_MPS2 = 1;
const BRAKING_MPS2 = 1.3;
const CORNER_MPS = 4;

export function moved(from: Coordinates, metres: number, bearing: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(from, metres, bearing);
  return { lat: latitude, lng: longitude };
}

function speedInto(next: Leg | undefined, bearing: number) {
  if (!next || 'waitS' in next) return 0;
  const gentle = Math.cos(((next.bearing - bearing) * Math.PI) / 180) > 0.9;
  return Math.min(next.kmh / 3.6, gentle ? Infinity : CORNER_MPS);
}

/** Drives the legs as a lorry would: gathering speed, and braking for corners and halts. */
export function drive(start: Coordinates, legs: Leg[]): Drive {
  let now: Moment = { ...start, mps: 0, bearing: 0 };
  const result: Drive = { moments: [now], lengthM: 0, waits: [] };
  for (const [index, leg] of legs.entries()) {
    if ('waitS' in leg) {
      const from = result.moments.length - 1;
      now = { ...now, mps: 0 };
      for (let second = 0; second < leg.waitS; second++) result.moments.push(now);
      result.waits.push({ from, to: result.moments.length - 1 });
      continue;
    }
    const exitMps = speedInto(legs[index + 1], leg.bearing);
    const bearing = ((leg.bearing % 360) + 360) % 360;
    for (let leftM = leg.metres; leftM > 0; leftM -= now.mps) {
      const brakingMps = Math.sqrt(exitMps ** 2 + 2 * BRAKING_MPS2 * leftM);
      const mps = Math.min(leg.kmh / 3.6, now.mps + ACCELERATION_MPS2, brakingMps);
      now = { ...moved(now, mps, bearing), mps, bearing };
      result.moments.push(now);
      result.lengthM += mps;
    }
  }
  return result;
}
