import { getDistanceFromLine } from 'geolib';

import { drive, type Leg } from '../../dev/routes/drive';
import { binRound, steadyRun, townRound } from '../../dev/routes/plans';
import { findLegs } from '../../domain/position/legs';
import { LIVE_WINDOW, liveTrail } from '../../domain/position/livePosition';
import type { Reading } from '../../domain/position/reading';
import { sampleReadings } from '../../domain/position/sampler';
import { buildTrack, haltsOf, judgeFixes } from '../../domain/position/track';
import { SECOND } from '../../domain/time';
import {
  DEPOT,
  errorOf,
  fixesOf,
  intervalsOf,
  northbound,
  onTime,
  PHONES,
  readingsOf,
  sample,
  secondOf,
  START,
  thrown,
  trackOf,
} from './drives';

const [FULL, , , ANDROID, BARE] = PHONES;
const town = townRound(11, 22);

const hairpins: Leg[] = Array.from({ length: 12 }, (_, bend) => [
  { metres: 400, kmh: 40, bearing: 180 * bend },
  ...[20, 40, 60, 80, 100, 120, 140, 160].map((turn) => ({
    metres: 6,
    kmh: 18,
    bearing: bend % 2 ? 180 - turn : turn,
  })),
]).flat();

/** For each second of a drive, how far the vehicle was from the line through its fixes. */
function missesOf(legs: Leg[], readings: Reading[]) {
  const fixes = fixesOf(readings);
  return drive(DEPOT, legs).moments.flatMap((moment, second) => {
    const next = fixes.findIndex((fix) => secondOf(fix) > second);
    return next < 1 ? [] : getDistanceFromLine(moment, fixes[next - 1], fixes[next], 0.001) || 0;
  });
}

describe.each([FULL, BARE])('the line from a phone that gives %s', (_, values) => {
  test.each([
    ['a town round', 1, town],
    ['a town round', 5, town],
    ['a bin round', 5, binRound(11, { waitS: 30 })],
    ['hairpins', 2, hairpins],
  ])('follows %s, read every %d s, with at most twice the fixes', (_, everyS, legs) => {
    const readings = readingsOf(legs, { everyS, noiseM: 2, seed: 11 }, values);
    const misses = missesOf(legs, readings);
    expect(misses.filter((metres) => metres > 10).length).toBeLessThan(0.01 * misses.length);

    const { fixes, due } = sample(readings);
    expect(fixes.length).toBeLessThanOrEqual(2 * due.length);
    expect(due.length).toBeLessThanOrEqual(2 + misses.length / 15);
  });

  test('shows 9 in 10 halts of 30 s to within 6 s', () => {
    const fixes = fixesOf(readingsOf(binRound(12, { waitS: 30 }), { seed: 12 }, values));
    const halts = haltsOf(findLegs(judgeFixes(fixes).samples), 24 * SECOND);
    expect(
      halts.filter(({ from, to }) => to.ms - from.ms <= 36 * SECOND).length,
    ).toBeGreaterThanOrEqual(27);
  });

  test('takes no single stray reading for a turn', () => {
    const readings = readingsOf([northbound(3000)], {}, values);
    const { fixes } = sample(readings);
    const second = secondOf(fixes[8]) + 7;
    expect(sample(readings.with(second, thrown(readings[second], 40))).fixes).toEqual(fixes);
  });

  test('reads well from the cadence alone, as the first release recorded it', () => {
    const { distanceM, stops } = buildTrack(sample(readingsOf(town, { everyS: 5 }, values)).due);
    expect(errorOf(distanceM, drive(DEPOT, town).lengthM)).toBeLessThan(0.02);
    expect(stops).toHaveLength(4);
  });
});

test('halts show on a phone that pins its position while it stands', () => {
  const fixes = fixesOf(readingsOf(binRound(12, { waitS: 30 }), { everyS: 5, noiseM: 0 }));
  expect(haltsOf(findLegs(judgeFixes(fixes).samples), 20 * SECOND)).toHaveLength(30);
});

test('endless circling costs at most twice the fixes', () => {
  const circles = Array.from({ length: 400 }, (_, side) => ({
    metres: 7,
    kmh: 25,
    bearing: 20 * side,
  }));
  const { fixes, due } = sample(readingsOf(circles));
  expect(fixes.length).toBeGreaterThan(1.9 * due.length);
  expect(fixes.length).toBeLessThanOrEqual(2 * due.length);
});

/** Readings a second apart, as a phone gives them that renews its position only so often. */
const held = (readings: Reading[], holdS: number, everyS = 1) =>
  readings
    .map(({ time }, second) => ({ ...readings[second - (second % holdS)], time }))
    .filter((_, second) => second % everyS === 0);

describe.each([FULL, ANDROID, BARE])(
  'a phone that repeats its position and gives %s',
  (_, values) => {
    describe.each([
      ['a town round', town],
      ['a motorway', steadyRun(11, 110, 15)],
    ])('on %s', (_, legs) => {
      const readings = readingsOf([...legs, { waitS: 40 }], {}, values);

      test.each([3, 7, 10, 20, 30])('is within 3%% with holds of %d s', (holdS) => {
        for (const everyS of [1, 2, 5]) {
          const { distanceM, fixes } = trackOf(held(readings, holdS, everyS));
          expect(errorOf(distanceM, drive(DEPOT, legs).lengthM)).toBeLessThan(0.03);
          expect(fixes.filter(({ suspect }) => suspect)).toEqual([]);
        }
      });

      test('has a live position that follows', () => {
        const fixes = fixesOf(held(readings.slice(0, 300), 10));
        expect(Math.max(...intervalsOf(fixes))).toBeLessThanOrEqual(20);
        for (const [index, { at }] of fixes.entries()) {
          expect(liveTrail(fixes.slice(0, index + 1).slice(-LIVE_WINDOW)).trail.at(-1)?.at).toBe(
            at,
          );
        }
      });
    });

    test.each([10, 30])(
      'keeps its stops when they pin the position too, with holds of %d s',
      (holdS) => {
        const legs = [
          { waitS: 400 },
          ...steadyRun(1, 80, 4),
          { waitS: 400 },
          ...steadyRun(2, 80, 4),
          { waitS: 40 },
        ];
        const { distanceM, stops } = trackOf(held(readingsOf(legs, { noiseM: 0 }, values), holdS));
        expect(errorOf(distanceM, drive(DEPOT, legs).lengthM)).toBeLessThan(0.03);
        expect(stops).toHaveLength(2);
      },
    );

    test('stays live while parked, and gains nothing', () => {
      const readings = held(readingsOf([{ waitS: 1800 }], {}, values), 3600);
      const { state, fixes } = sample(readings);
      expect(intervalsOf(fixes)).toEqual(Array(15).fill(120));
      expect(buildTrack(fixes)).toMatchObject({ distanceM: 0, gaps: [], stops: [{}] });
      expect(state).toMatchObject({ moving: false, mayBeMoving: false });
      const soon = sampleReadings(
        sample(readings.slice(0, 9)).state,
        [readings[9]],
        onTime(START + 9000),
      );
      expect(secondOf(soon.latest)).toBe(9);
    });
  },
);

test.each([10, 15])(
  'a speed of 0 on the repeats of a %d s hold does not make them a halt',
  (holdS) => {
    const legs = [...steadyRun(11, 90, 15), { waitS: 40 }];
    for (const everyS of [1, 5]) {
      const readings = held(readingsOf(legs), holdS, everyS).map((reading, index) =>
        (index * everyS) % holdS === 0 ? reading : { ...reading, speedKmh: 0 },
      );
      const { distanceM, fixes } = trackOf(readings);
      expect(errorOf(distanceM, drive(DEPOT, legs).lengthM)).toBeLessThan(0.03);
      expect(fixes.filter(({ suspect }) => suspect)).toEqual([]);
    }
  },
);
