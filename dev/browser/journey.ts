import type { Reading } from '../../domain/position/reading';
import type { Coordinates } from '../../domain/records';
import { DAY, SECOND } from '../../domain/time';
import type { Clock } from '../../services/device/clock/clock';
import { DEPOT } from '../demo/company';
import { DEMO_ROUTES } from '../routes/demoRoutes';
import { createLastingStore } from './hardware';

const HOME_ROUTE = 'leeds';
const PARKED_ACCURACY_M = 5;
const PARKED_INTERVAL_MS = 5 * SECOND;
/** Sparser, so that a jump of hours stays quick. */
const JUMPED_INTERVAL_MS = 30 * SECOND;

interface JourneyState {
  parkedAt: Coordinates;
  routeId: string;
  /** How much of the route had been driven at `setOffAt`, or when the vehicle pulled over. */
  drivenMs: number;
  setOffAt: number | null;
}

const standingAt = ({ lat, lng }: Coordinates, time: number): Reading => ({
  lat,
  lng,
  time,
  speedKmh: 0,
  heading: null,
  accuracyM: PARKED_ACCURACY_M,
  mocked: false,
});

const routeReadings = (routeId: string, startMs: number) =>
  DEMO_ROUTES.find(({ id }) => id === routeId)?.readings(startMs) ?? [];

/** Where the vehicle is at any time. It keeps moving while the page reloads or the clock jumps. */
export function createJourney(storeName: string, clock: Clock) {
  const atRest = { drivenMs: 0, setOffAt: null };
  const store = createLastingStore<JourneyState>(storeName, {
    ...atRest,
    parkedAt: DEPOT,
    routeId: HOME_ROUTE,
  });

  const plan = ({ routeId, drivenMs, setOffAt }: JourneyState) =>
    setOffAt === null
      ? []
      : routeReadings(routeId, setOffAt - drivenMs).filter(({ time }) => time >= setOffAt);
  let ahead = plan(store.getState());
  store.subscribe((state) => (ahead = plan(state)));

  const isDrivingAt = (time: number) => time < (ahead.at(-1)?.time ?? 0) + SECOND;

  function here(): Reading {
    const now = clock.now();
    const latest = ahead.findLast(({ time }) => time <= now);
    return latest && isDrivingAt(now)
      ? latest
      : standingAt(latest ?? store.getState().parkedAt, now);
  }

  /** After a jump of the clock this is a batch, like those a phone holds back in the background. */
  function readingsSince(sinceMs: number): Reading[] {
    const now = clock.now();
    const driven = ahead.filter(({ time }) => time > sinceMs && time <= now);
    const parkedSince = Math.max(driven.at(-1)?.time ?? sinceMs, now - DAY);
    const place = here();
    const parked = [];
    for (let time = now; time - parkedSince >= PARKED_INTERVAL_MS; time -= JUMPED_INTERVAL_MS) {
      parked.unshift(standingAt(place, time));
    }
    return [...driven, ...parked];
  }

  function parkAt({ lat, lng }: Coordinates) {
    store.setState({ ...atRest, parkedAt: { lat, lng } });
  }

  function moveToStartOf(routeId: string) {
    const [start] = routeReadings(routeId, clock.now());
    if (!start) throw new Error(`There is no demo route called "${routeId}".`);
    parkAt(start);
    store.setState({ routeId });
  }

  return {
    store,
    here,
    isDrivingAt,
    parkAt,
    moveToStartOf,
    readingsSince,
    /** Carries on if the vehicle pulled over on this route, and otherwise starts it afresh. */
    drive(routeId = store.getState().routeId) {
      const state = store.getState();
      if (state.routeId !== routeId || state.setOffAt !== null) moveToStartOf(routeId);
      store.setState({ setOffAt: clock.now() });
    },
    pullOver() {
      const { drivenMs, setOffAt } = store.getState();
      if (setOffAt === null || !isDrivingAt(clock.now())) return;
      store.setState({
        parkedAt: here(),
        drivenMs: drivenMs + clock.now() - setOffAt,
        setOffAt: null,
      });
    },
  };
}

export type Journey = ReturnType<typeof createJourney>;
