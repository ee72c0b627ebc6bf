import { drive, type Leg } from '../../dev/routes/drive';
import { binRound, steadyRun } from '../../dev/routes/plans';
import { distanceM } from '../../domain/position/geometry';
import type { Reading } from '../../domain/position/reading';
import {
  DEPOT,
  errorOf,
  northbound,
  PHONES,
  readingsOf,
  secondOf,
  thrown,
  trackOf,
} from './drives';

const TWO_HOURS = [{ waitS: 7200 }];
const lengthOf = (legs: Leg[]) => drive(DEPOT, legs).lengthM;

/** Each side turns further right than the last. */
const laps = (sides: number, metres: number, kmh: number, turn: number): Leg[] =>
  Array.from({ length: sides }, (_, side) => ({ metres, kmh, bearing: side * turn }));

function expectParked(readings: Reading[], mostFixes = 65) {
  const track = trackOf(readings);
  expect(track.distanceM).toBeLessThan(50);
  expect(track.fixes.length).toBeLessThanOrEqual(mostFixes);
}

describe.each(PHONES)('a phone that gives %s', (_, values) => {
  test.each([0, 20])('gains nothing from 20 m of parked drift that lasts %d s', (driftS) => {
    expectParked(readingsOf(TWO_HOURS, { everyS: 5, noiseM: 20, driftS }, values), 90);
  });

  test('stays parked through single readings 60 m out', () => {
    const readings = readingsOf(TWO_HOURS, { everyS: 5, noiseM: 5 }, values);
    expectParked(readings.map((each, index) => (index % 37 === 20 ? thrown(each, 60) : each)));
  });

  test.each([1, 2, 3])('finds stops 30 to 60 m apart through 5 m of jitter on round %d', (seed) => {
    const receiver = { seed, everyS: 5, noiseM: 5, driftS: 0 };
    const { stops } = trackOf(readingsOf(binRound(seed, { hopM: 30 }), receiver, values));
    expect(stops.length).toBeGreaterThanOrEqual(27);
    expect(stops.length).toBeLessThanOrEqual(30);
  });

  test('finds a 90 s stop that the session starts with', () => {
    const { stops } = trackOf(readingsOf([{ waitS: 90 }, northbound(900)], { everyS: 5 }, values));
    expect(stops).toHaveLength(1);
    expect(Math.abs(secondOf({ at: stops[0].end }) - 90)).toBeLessThan(10);
  });

  test('does not count the zigzags of a jittery crawl', () => {
    const legs = steadyRun(1, 2, 40);
    const { distanceM } = trackOf(readingsOf(legs, { everyS: 5, noiseM: 5, driftS: 0 }, values));
    expect(errorOf(distanceM, lengthOf(legs))).toBeLessThan(0.1);
  });

  test.each([
    ['first', 0],
    ['last', 200],
  ])('gains nothing when the %s 40 readings are 300 m out', (_, from) => {
    const eastbound = { metres: 12_000, kmh: 36, bearing: 90 };
    const readings = readingsOf([eastbound], { everyS: 5 }, values).slice(0, 240);
    const shifted = readings.map((each, index) =>
      index >= from && index < from + 40 ? thrown(each, 300) : each,
    );
    expect(trackOf(shifted).distanceM - distanceM(readings[0], readings[239])).toBeLessThan(20);
  });

  test('gains nothing from a last reading 1 km out, just as a parked fix is due', () => {
    const readings = readingsOf([{ waitS: 600 }], { everyS: 5 }, values);
    readings[120] = thrown(readings[120], 1000);
    const { distanceM, fixes } = trackOf(readings);
    expect([distanceM, fixes.at(-1)?.suspect]).toEqual([0, 'jump']);
  });

  test('counts the road that a lagging receiver catches up on', () => {
    const readings = readingsOf([northbound(6000)], { everyS: 5 }, values);
    const lagging = readings.map((each, index) =>
      index > 50 && index < 58 ? thrown(each, -45 * (index - 50)) : each,
    );
    expect(errorOf(trackOf(lagging).distanceM, 6000)).toBeLessThan(0.03);
  });

  test('makes up for the corners of a winding road', () => {
    const bends = Array.from({ length: 40 }, (_, bend) => [
      ...[0, 20, 40, 60].map((turn) => ({ metres: 15, kmh: 40, bearing: 80 * bend + turn })),
      { metres: 310, kmh: 40, bearing: 80 * bend + 60 },
    ]).flat();
    const { distanceM } = trackOf(readingsOf(bends, { everyS: 5 }, values));
    expect(errorOf(distanceM, lengthOf(bends))).toBeLessThan(0.02);
  });
});

test.each([2, 14])('a parked receiver that always reads %d km/h stays parked', (speedKmh) => {
  expectParked(readingsOf(TWO_HOURS, { everyS: 2, noiseM: 7 }, { speedKmh }), 70);
});

test('laps of a yard are driving, and part the stops before and after', () => {
  const legs = [{ waitS: 300 }, ...laps(108, 7, 18, 20), { waitS: 300 }];
  const { distanceM, stops } = trackOf(readingsOf(legs, { everyS: 5 }));
  expect(stops).toHaveLength(2);
  expect(distanceM).toBeGreaterThan(0.7 * lengthOf(legs));
});

test.each([
  [280, [], [[0, 1200]]],
  [
    400,
    [[350, 750]],
    [
      [0, 350],
      [750, 1200],
    ],
  ],
])('a parked silence of %d s is timed from the last reading', (silentS, gaps, stops) => {
  const readings = readingsOf([{ waitS: 1500 }]).filter(
    (_, second) => second <= 350 || second >= 350 + silentS,
  );
  const spansOf = (spans: { start: string; end: string }[]) =>
    spans.map(({ start, end }) => [start, end].map((at) => Math.min(1200, secondOf({ at }))));
  const track = trackOf(readings);
  expect([spansOf(track.gaps), spansOf(track.stops)]).toEqual([gaps, stops]);
});
