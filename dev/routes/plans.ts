import { offsetM } from '../../domain/position/geometry';
import type { Coordinates } from '../../domain/records';
import { seededChance } from './chance';
import type { Leg } from './drive';

const TOWN_RADIUS_M = 2500;
const RADIANS = Math.PI / 180;

/** Streets, junctions, traffic lights and a call every few streets, never far from the start. */
export function townRound(seed: number, streets: number): Leg[] {
  const chance = seededChance(seed);
  const legs: Leg[] = [];
  let bearing = chance.between(0, 360);
  let [east, north] = [0, 0];
  for (let street = 1; street <= streets; street++) {
    const kmh = chance.between(30, 50);
    for (let bend = 0; bend < 3; bend++) {
      const metres = chance.between(90, 300);
      bearing += chance.between(-12, 12);
      legs.push({ metres, kmh, bearing });
      east += metres * Math.sin(bearing * RADIANS);
      north += metres * Math.cos(bearing * RADIANS);
    }
    if (street % 5 === 0) legs.push({ waitS: chance.between(80, 120) });
    else if (chance.happens(0.3)) legs.push({ waitS: chance.between(10, 35) });
    const homeIsRight = Math.sin(Math.atan2(-east, -north) - bearing * RADIANS) > 0;
    const right = Math.hypot(east, north) > TOWN_RADIUS_M ? homeIsRight : chance.happens(0.5);
    bearing += (right ? 1 : -1) * chance.between(60, 100);
  }
  return legs;
}

/** Short hops from bin to bin, each between `hopM` and twice that. */
export function binRound(seed: number, { bins = 30, waitS = 90, hopM = 80 } = {}): Leg[] {
  const chance = seededChance(seed);
  let bearing = chance.between(0, 360);
  const hop = (): Leg => {
    if (chance.happens(0.25)) bearing += chance.happens(0.5) ? 90 : -90;
    return { metres: chance.between(hopM, 2 * hopM), kmh: chance.between(15, 30), bearing };
  };
  return [...Array.from({ length: bins }, () => [hop(), { waitS }]).flat(), hop()];
}

/** From each place to the next by way of one corner, with a call at each. */
export const callingAt = (places: Coordinates[]): Leg[] =>
  places.slice(1).flatMap((place, index) => {
    const [east, north] = offsetM(places[index]!, place);
    return [
      { metres: Math.abs(east), kmh: 45, bearing: east > 0 ? 90 : 270 },
      { metres: Math.abs(north), kmh: 45, bearing: north > 0 ? 0 : 180 },
      { waitS: 150 },
    ];
  });

/** A steady run with gentle bends: a motorway, a ferry or a crew on foot, by its speed. */
export function steadyRun(seed: number, kmh: number, minutes: number): Leg[] {
  const chance = seededChance(seed);
  let bearing = chance.between(0, 360);
  return Array.from({ length: minutes }, () => {
    bearing += chance.between(-20, 20);
    return { metres: (kmh * 1000) / 60, kmh, bearing };
  });
}
