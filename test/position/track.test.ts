import fc from 'fast-check';
import { moved } from '../../dev/routes/drive';
import { buildTrack, type Track, trackLines } from '../../domain/position/track';
import type { PositionFix } from '../../domain/records';
import { DEPOT, fixAt, secondOf, thrown } from './drives';

const driving = Array.from({ length: 60 }, (_, index) => fixAt(15 * index));
const parkedAt = (second: number) => fixAt(second, { ...DEPOT, speedKmh: 0 });
const suspectsOf = ({ fixes }: Track) => fixes.flatMap((fix, index) => (fix.suspect ? index : []));
const throwing = (indexes: number[], metres: number, fixes = driving) =>
  fixes.map((fix, index) => (indexes.includes(index) ? thrown(fix, metres) : fix));

test('no fixes make an empty track', () => {
  expect(buildTrack([])).toEqual({ distanceM: 0, fixes: [], stops: [], gaps: [] });
  expect(trackLines(buildTrack([]))).toEqual([]);
});

test('fixes are put in time order', () => {
  expect(buildTrack([...driving].reverse())).toEqual({
    distanceM: 8850,
    fixes: driving.map((fix) => ({ ...fix, suspect: null })),
    stops: [],
    gaps: [],
  });
});

describe('implausible fixes are kept, marked and left out of distance and lines', () => {
  test.each([
    ['one 5 km jump', [20], 5000, 8850],
    ['one 500 m jump', [20], 500, 8850],
    ['a run of bad fixes', [20, 21, 22, 23, 24, 25], 2000, 8850],
    ['jumps close together', [20, 22, 24], 5000, 8850],
    ['a bad first fix', [0], 30_000, 8700],
    ['a first fix 600 m out', [0], 600, 8700],
    ['a bad second fix', [1], 5000, 8850],
    ['a bad start', [0, 1, 2, 3], 5000, 8250],
    ['a bad last fix', [59], 5000, 8700],
  ])('%s', (_, indexes, metres, distanceM) => {
    const track = buildTrack(throwing(indexes, metres));
    expect(suspectsOf(track)).toEqual(indexes);
    expect(track.fixes[indexes[0]].suspect).toBe('jump');
    expect(track.distanceM).toBe(distanceM);
    expect(trackLines(track).map((line) => line.length)).toEqual([60 - indexes.length]);
  });

  test.each([200, 5000])('a %d m jump while parked', (metres) => {
    const parked = [0, 120, 240, 360, 480].map(parkedAt);
    const track = buildTrack(throwing([2], metres, parked));
    expect(suspectsOf(track)).toEqual([2]);
    expect(track).toMatchObject({
      distanceM: 0,
      stops: [{ start: parked[0].at, end: parked[4].at }],
    });
  });

  test('a position from phone masts', () => {
    const track = buildTrack([fixAt(0), thrown(fixAt(15, { accuracyM: 900 }), 300), fixAt(30)]);
    expect(track.fixes.map(({ suspect }) => suspect)).toEqual([null, 'inaccurate', null]);
    expect(track.distanceM).toBe(300);
  });

  test('a fix that arrives already marked', () => {
    const track = buildTrack([fixAt(0), fixAt(15), { ...fixAt(86_400), suspect: 'future' }]);
    expect(track).toMatchObject({ distanceM: 150, gaps: [] });
    expect(track.fixes[2].suspect).toBe('future');
  });
});

test('a lasting change of place is believed, but the leap is not counted or drawn', () => {
  const track = buildTrack(driving.map((fix, index) => (index < 35 ? fix : thrown(fix, 50_000))));
  expect(suspectsOf(track)).toEqual([]);
  expect(track.distanceM).toBeCloseTo(8700, -2);
  expect(trackLines(track).map((line) => line.length)).toEqual([35, 25]);
});

test('driving up a dead end and back is not a jump', () => {
  const fixes = [0, 15, 30, 45, 30, 15, 0].map((out, index) => ({
    ...fixAt(out),
    at: fixAt(15 * index).at,
  }));
  expect(buildTrack(fixes).distanceM).toBe(900);
});

/** Fixes with no speed or accuracy, each so many seconds and metres east of the last. */
function eastward(legs: number[][]) {
  let [second, east] = [0, 0];
  return [[0, 0], ...legs].map(([seconds, metres]) => {
    const place = moved(DEPOT, (east += metres), 90);
    return fixAt((second += seconds), { ...place, speedKmh: null, accuracyM: null });
  });
}

test('two bursts of speed the same way are not a jump and its return', () => {
  const metres = [10, 10, 350, 100, 10, 10, 350, 10, 10];
  const bend = (fix: PositionFix, index: number) => thrown(fix, index === 5 ? 120 : 0);
  const fixes = eastward(metres.map((each, index) => [index === 4 || index === 5 ? 60 : 15, each]));
  expect(suspectsOf(buildTrack(fixes.map(bend)))).toEqual([]);
});

test('a lorry that inches along a street, seen once a minute, is not drifting', () => {
  const legs = Array.from({ length: 30 }, (_, index) => [60, [25, 70, 40][index % 3]]);
  expect(buildTrack(eastward(legs))).toMatchObject({ distanceM: 1350, stops: [] });
});

test.each([19, 20])('a 5 km jump beside a gap, at fix %d, adds no distance', (index) => {
  const fixes = [...driving.slice(0, 20), ...driving.slice(45)];
  const track = buildTrack(throwing([index], 5000, fixes));
  expect([suspectsOf(track), track.distanceM]).toEqual([[index], 8850]);
});

test.each([
  [300, 0],
  [301, 1],
])('%d s without a fix makes %d gaps', (seconds, gaps) => {
  const track = buildTrack([fixAt(0), fixAt(seconds)]);
  expect(track.gaps).toEqual(Array(gaps).fill({ start: fixAt(0).at, end: fixAt(seconds).at }));
  expect(track.distanceM).toBe(10 * seconds);
});

test.each([
  [59, 0],
  [60, 1],
])('%d s in one place makes %d stops', (seconds, stops) => {
  expect(buildTrack([0, 30, seconds].map(parkedAt)).stops).toEqual(
    Array(stops).fill({ start: fixAt(0).at, end: fixAt(seconds).at, ...DEPOT }),
  );
});

test('a leg on which the phone lost its location is a gap, however short', () => {
  const track = buildTrack(
    [0, 15, 255, 270].map((second) => fixAt(second)),
    [fixAt(20).at],
  );
  expect(track).toMatchObject({
    distanceM: 2700,
    gaps: [{ start: fixAt(15).at, end: fixAt(255).at }],
  });
  expect(trackLines(track)).toHaveLength(2);
});

test('a position that was stored again before a leap is left out, and the leap counts', () => {
  const fixes = [0, 9, 10, 15, 19, 20, 29, 30, 39, 40, 50].map((second) => ({
    ...fixAt(second - (second % 10), { speedKmh: null }),
    at: fixAt(second).at,
  }));
  expect(buildTrack(fixes).distanceM).toBe(500);
});

test('a stop does not span a gap', () => {
  const { stops } = buildTrack([0, 120, 4000, 4120].map(parkedAt));
  expect(stops.map(({ start, end }) => [start, end].map((at) => secondOf({ at })))).toEqual([
    [0, 120],
    [4000, 4120],
  ]);
});

test('any fixes at all give a track that keeps them, with stops that do not overlap', () => {
  const hop = fc.record({
    seconds: fc.constantFrom(0.001, 1, 15, 15, 120, 400),
    metres: fc.oneof(fc.nat(60), fc.nat(600), fc.nat(60_000)),
    speedKmh: fc.option(fc.nat(120)),
    accuracyM: fc.option(fc.nat(200)),
  });
  const holds = fc.property(fc.array(hop, { maxLength: 60, size: 'max' }), (hops) => {
    let second = 0;
    const fixes = hops.map(({ seconds, metres, ...values }) =>
      fixAt((second += seconds), { ...thrown(DEPOT, metres), ...values }),
    );
    const track = buildTrack(fixes);
    expect(track.fixes).toMatchObject(fixes);
    expect(track.distanceM).toBeGreaterThanOrEqual(0);
    const times = track.stops.flatMap(({ start, end }) => [start, end]);
    expect(times).toEqual([...times].sort());
  });
  fc.assert(holds, { seed: 1, numRuns: 200 });
});
