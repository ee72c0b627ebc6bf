import { createMovableClock } from '../../dev/browser/movableClock';
import { fitting, metresPerPixel, offsetOf, scaleBar } from '../../dev/browser/views/viewport';
import { DEMO_ROUTES } from '../../dev/routes/demoRoutes';
import { distanceM } from '../../domain/position/geometry';
import { MINUTE } from '../../domain/time';

describe('the movable clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  it('fires what a jump passes, in order, and keeps the rest on time', () => {
    const clock = createMovableClock(0);
    const fired: number[] = [];
    for (const minutes of [2, 10, 1]) clock.after(minutes * MINUTE, () => fired.push(minutes));
    const cancel = clock.after(4 * MINUTE, () => fired.push(4));
    clock.after(3 * MINUTE, cancel);

    clock.setAhead(5 * MINUTE);
    jest.advanceTimersByTime(5 * MINUTE - 1);
    expect(fired).toEqual([1, 2]);
    jest.advanceTimersByTime(1);
    expect(fired).toEqual([1, 2, 10]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe.each(DEMO_ROUTES)('the map, fitted to $name', (route) => {
  const places = route.readings(0);
  const viewport = fitting(places, 300, 300);

  it('just holds the whole drive', () => {
    const reach = places.flatMap((place) => Object.values(offsetOf(place, viewport)).map(Math.abs));
    expect(Math.max(...reach)).toBeCloseTo(150);
  });

  it('has a scale that agrees with the ground', () => {
    const ends = [places[0]!, places.at(-1)!] as const;
    const [from, to] = ends.map((place) => offsetOf(place, viewport));
    const drawnM = Math.hypot(to!.x - from!.x, to!.y - from!.y) * metresPerPixel(viewport);
    expect(drawnM / distanceM(...ends)).toBeCloseTo(1);
    expect(scaleBar(viewport, 90).label).toMatch(/^(500 m|[12] km)$/);
  });
});
