import { DEMO_ROUTES } from '../../dev/routes/demoRoutes';
import { drive } from '../../dev/routes/drive';
import { binRound, steadyRun, townRound } from '../../dev/routes/plans';
import { receive } from '../../dev/routes/receiver';
import { trackLines } from '../../domain/position/track';
import {
  DEPOT,
  errorOf,
  northbound,
  PHONES,
  readingsOf,
  secondOf,
  START,
  thrown,
  trackOf,
} from './drives';

const town = townRound(1, 22);

describe.each(PHONES)('a phone that gives %s', (_, values) => {
  test.each([
    ['a town round', town],
    ['a bin round', binRound(1)],
    ['a motorway', steadyRun(1, 140, 20)],
    ['a ferry', steadyRun(1, 25, 20)],
    ['a round at walking pace', steadyRun(1, 4, 20)],
  ])('measures %s within 3%%, with nothing suspect', (_, legs) => {
    for (const everyS of [1, 5]) {
      const track = trackOf(readingsOf(legs, { everyS }, values));
      expect(errorOf(track.distanceM, drive(DEPOT, legs).lengthM)).toBeLessThan(0.03);
      expect(track.fixes.filter(({ suspect }) => suspect)).toEqual([]);
    }
  });

  test('measures a town round within 5% through city noise', () => {
    const track = trackOf(readingsOf(town, { noiseM: 12, driftS: 5 }, values));
    expect(errorOf(track.distanceM, drive(DEPOT, town).lengthM)).toBeLessThan(0.05);
  });

  test.each([0, 30, 300])('adds nothing in two hours parked, with drift lasting %d s', (driftS) => {
    const receiver = { everyS: 5, noiseM: 10, driftS, falseSpeeds: 0.1 };
    const track = trackOf(readingsOf([{ waitS: 7200 }], receiver, values));
    expect(track.distanceM).toBeLessThan(50);
    expect(Math.abs(track.fixes.length - 60)).toBeLessThanOrEqual(5);
    expect(track.stops).toHaveLength(1);
  });

  test.each([1, 2, 3])('finds 9 in 10 of the 90 s stops on bin round %d', (seed) => {
    const legs = binRound(seed);
    const { stops } = trackOf(readingsOf(legs, { seed, everyS: 5 }, values));
    const found = drive(DEPOT, legs).waits.filter(({ from, to }) =>
      stops.some(
        ({ start, end }) =>
          Math.abs(secondOf({ at: start }) - from) < 20 &&
          Math.abs(secondOf({ at: end }) - to) < 20,
      ),
    );
    expect(found.length).toBeGreaterThanOrEqual(27);
    expect(stops.length).toBeLessThanOrEqual(30);
  });

  test('tells apart stops only 35 to 70 m from each other', () => {
    const { stops } = trackOf(readingsOf(binRound(1, { hopM: 35 }), { everyS: 5 }, values));
    expect(stops.length).toBeGreaterThanOrEqual(27);
  });

  test('sees each short trip out from one place and back', () => {
    const trip = [northbound(120), { metres: 120, kmh: 20, bearing: 180 }, { waitS: 200 }];
    expect(trackOf(readingsOf(Array(6).fill(trip).flat(), {}, values)).stops).toHaveLength(6);
  });

  test('counts a tunnel in which the position froze', () => {
    const legs = steadyRun(1, 80, 12);
    const readings = readingsOf(legs, { everyS: 5 }, values).map((reading, index, all) =>
      index > 60 && index < 100 ? { ...all[60], time: reading.time } : reading,
    );
    const track = trackOf(readings);
    expect(errorOf(track.distanceM, drive(DEPOT, legs).lengthM)).toBeLessThan(0.03);
    expect(track.stops).toEqual([]);
  });

  test('takes no 40 s wait for a stop', () => {
    expect(trackOf(readingsOf(binRound(1, { waitS: 40 }), {}, values)).stops).toEqual([]);
  });

  describe.each([
    ['driving', town],
    ['parked', [{ waitS: 1800 }]],
  ])('while %s', (_, legs) => {
    const readings = readingsOf(legs, { everyS: 5 }, values);
    const { distanceM } = trackOf(readings);

    test.each([1, 3, 36])('gains no distance from %d readings 5 km out', (count) => {
      for (const from of [0, 101, 120, readings.length - count]) {
        const jumpy = readings.map((reading, index) =>
          index >= from && index < from + count ? thrown(reading, 5000) : reading,
        );
        // The fixes fall on other readings afterwards, and so cut other corners.
        expect(trackOf(jumpy).distanceM).toBeLessThanOrEqual(distanceM * 1.005);
      }
    });
  });
});

test.each([
  ['across the date line', -16.8, 179.999],
  ['at 78° north', 78.22, 15.64],
  ['where the equator meets Greenwich', 0.001, -0.001],
  ['in the south', -45.87, 170.5],
])('the same drive %s has the same length and stops', (_, lat, lng) => {
  const home = trackOf(readingsOf(town));
  const away = trackOf(receive(drive({ lat, lng }, town), START));
  expect(errorOf(away.distanceM, home.distanceM)).toBeLessThan(0.001);
  expect(away.stops.map(({ start }) => start)).toEqual(home.stops.map(({ start }) => start));
});

test.each([
  [4, 0],
  [6, 1],
])('a tunnel of %d minutes makes %d gaps, and its length still counts', (minutes, gaps) => {
  const legs = steadyRun(1, 80, 20);
  const readings = readingsOf(legs).filter(
    (_, second) => second < 300 || second > 300 + minutes * 60,
  );
  const track = trackOf(readings);
  expect(track.gaps).toHaveLength(gaps);
  expect(track.stops).toEqual([]);
  expect(trackLines(track)).toHaveLength(gaps + 1);
  expect(errorOf(track.distanceM, drive(DEPOT, legs).lengthM)).toBeLessThan(0.03);
});

test.each([
  ['greenwich', 'lng'],
  ['taveuni', 'lng'],
  ['nanyuki', 'lat'],
] as const)('the %s demo route crosses its line', (id, axis) => {
  const readings = DEMO_ROUTES.find((route) => route.id === id)?.readings(START) ?? [];
  expect(new Set(readings.map((reading) => Math.sign(reading[axis])))).toEqual(new Set([-1, 1]));
});
