import type { Reading } from '../../domain/position/reading';
import type { Coordinates } from '../../domain/records';
import { DEPOT } from '../demo/company';
import { DEMO_ROUNDS } from '../demo/rounds';
import { drive, type Leg } from './drive';
import { callingAt, townRound } from './plans';
import { receive } from './receiver';

interface DemoRoute {
  id: string;
  name: string;
  readings(startMs: number): Reading[];
}

const STREETS_IN_HALF_AN_HOUR = 22;
const SKIP_ROUND = [DEPOT, ...(DEMO_ROUNDS['YB24 KLM'] as Coordinates[]), DEPOT];

const round = (seed: number) => townRound(seed, STREETS_IN_HALF_AN_HOUR);
const crossing = (bearing: number, seed: number) => [
  { metres: 900, kmh: 45, bearing },
  ...round(seed),
];

const route = (id: string, name: string, lat: number, lng: number, legs: Leg[]): DemoRoute => ({
  id,
  name,
  readings: (startMs) => receive(drive({ lat, lng }, legs), startMs),
});

/** Generated drives from real places. They follow no real streets. */
export const DEMO_ROUTES: DemoRoute[] = [
  route('leeds', 'Leeds round', DEPOT.lat, DEPOT.lng, round(1)),
  route('tasks', 'Leeds, to YB24 KLM’s tasks', DEPOT.lat, DEPOT.lng, callingAt(SKIP_ROUND)),
  route('greenwich', 'Greenwich, over the meridian', 51.4826, -0.0077, crossing(90, 2)),
  route('chicago', 'Chicago, United States', 41.8486, -87.6847, round(3)),
  route('wuhan', 'Wuhan, China', 30.6101, 114.2603, round(4)),
  route('taveuni', 'Fiji, over the date line', -16.8201, 179.9952, crossing(90, 5)),
  route('nanyuki', 'Kenya, over the equator', 0.0045, 37.0722, crossing(180, 6)),
  route('longyearbyen', 'Svalbard, 78° north', 78.2185, 15.6401, round(7)),
  route('melbourne', 'Melbourne, Australia', -37.8102, 144.8203, round(8)),
];
