import { steadyRun } from '../../dev/routes/plans';
import { cleanReading } from '../../domain/position/reading';
import { sampleReadings, startSampling } from '../../domain/position/sampler';
import {
  intervalsOf,
  northbound,
  onTime,
  PHONES,
  readingsOf,
  sample,
  secondOf,
  START,
  thrown,
} from './drives';

const driving = readingsOf([northbound(6000)]);
const [first] = driving;

describe('values', () => {
  test.each([
    [{ speedKmh: -3.6, heading: -1, accuracyM: -1 }, [null, null, null]],
    [{ speedKmh: 0, heading: 0, accuracyM: 0 }, [0, null, null]],
    [{ speedKmh: NaN, heading: 999, accuracyM: Infinity }, [null, null, null]],
    [{ speedKmh: 50.123456, heading: 360, accuracyM: 4.749 }, [50.12, 0, 4.75]],
  ])('%j become %j', (given, [speedKmh, heading, accuracyM]) => {
    expect(cleanReading({ ...first, ...given })).toMatchObject({ speedKmh, heading, accuracyM });
  });

  test.each([
    [0, 0],
    [NaN, 1],
    [91, 1],
    [1, -181],
  ])('%d, %d is not a position', (lat, lng) => {
    expect(cleanReading({ ...first, lat, lng })).toBeNull();
  });

  test.each([
    [0, 37.07],
    [51.48, 0],
    [-16.8, 180],
  ])('%d, %d is a position', (lat, lng) => {
    expect(cleanReading({ ...first, lat, lng })).toMatchObject({ lat, lng });
  });

  test('a mocked reading makes a mocked fix', () => {
    expect(sample([{ ...first, mocked: true }]).fixes).toMatchObject([{ mocked: true }]);
  });

  test("Android's speed of 0 is unknown while the vehicle is plainly driving", () => {
    const { fixes } = sample(readingsOf(steadyRun(1, 90, 5), {}, { speedKmh: 0, heading: 0 }));
    expect(fixes[10]).toMatchObject({ speedKmh: null, heading: null });
  });
});

describe.each(PHONES)('cadence with %s', (_, values) => {
  test.each([1, 2, 3, 5])('is 15 s while moving, from readings every %d s', (everyS) => {
    const { due: fixes, state } = sample(readingsOf([northbound(6000)], { everyS }, values));
    const intervals = intervalsOf(fixes.slice(1, 32));
    expect(intervals.reduce((sum, seconds) => sum + seconds)).toBe(30 * 15);
    expect(intervals.filter((seconds) => Math.abs(seconds - 15) > 1)).toEqual([]);
    expect(state.moving).toBe(true);
  });

  test('is 15 s at walking pace', () => {
    const { due: fixes } = sample(readingsOf(steadyRun(1, 4, 15), { everyS: 5 }, values));
    expect(new Set(intervalsOf(fixes.slice(1)))).toEqual(new Set([15]));
  });

  test('is 2 min while parked with a wandering position and false speeds', () => {
    const receiver = { noiseM: 7, driftS: 60, falseSpeeds: 0.1 };
    const { fixes, state } = sample(readingsOf([{ waitS: 3600 }], receiver, values));
    expect(intervalsOf(fixes)).toEqual(Array(30).fill(120));
    expect(state.moving).toBe(false);
  });

  test('takes the first reading at once, and another on moving off', () => {
    const { due: fixes } = sample(readingsOf([{ waitS: 150 }, northbound(500)], {}, values));
    expect(fixes.slice(0, 2).map(secondOf)).toEqual([0, 120]);
    expect(secondOf(fixes[2])).toBeGreaterThan(150);
    expect(secondOf(fixes[2])).toBeLessThanOrEqual(160);
  });

  test('turns stationary 60 s after the last movement', () => {
    const after = (waitS: number) => sample(readingsOf([northbound(500), { waitS }], {}, values));
    expect(after(45).state.moving).toBe(true);
    expect(after(61).state.moving).toBe(false);
  });
});

describe('deliveries', () => {
  const { fixes: expected } = sample(driving);

  test('batches give the same fixes as single readings', () => {
    expect(sample(driving, { batch: 47 }).fixes).toEqual(expected);
  });

  test('a batch may be out of order and hold repeats', () => {
    const muddled = [...driving, ...driving].reverse();
    const { fixes } = sampleReadings(startSampling(START), muddled, onTime(muddled[0].time));
    expect(fixes).toEqual(expected);
  });

  test('a stream that runs a little fast still gives 15 s, not 20', () => {
    const early = readingsOf([northbound(3000)], { everyS: 5 }).map((reading, index) => ({
      ...reading,
      time: reading.time - 20 * index,
    }));
    const intervals = intervalsOf(sample(early).fixes.slice(1)).map(Math.round);
    expect(new Set(intervals)).toEqual(new Set([15]));
  });

  test('readings delivered again after a restart are not recorded twice', () => {
    const { state, fixes } = sample(driving.slice(0, 100));
    expect([...fixes, ...sample(driving.slice(60), { state, batch: 50 }).fixes]).toEqual(expected);
  });

  test('restarted from an older state, the cadence resumes at once', () => {
    const { state } = sample(driving.slice(0, 100));
    const { fixes } = sample(driving.slice(200, 250), { state });
    expect(fixes.map(secondOf)).toEqual([200, 215, 230, 245]);
  });

  test('with the state lost mid-session, the cadence resumes at once', () => {
    expect(sample(driving.slice(200, 250)).fixes.map(secondOf)).toEqual([200, 215, 230, 245]);
  });

  test('the screen gets every believable reading, and no stray or coarse one', () => {
    const { state } = sample(driving.slice(0, 100));
    const now = onTime(driving[100].time);
    expect(sampleReadings(state, [driving[100]], now)).toMatchObject({
      fixes: [],
      latest: cleanReading(driving[100]),
    });
    expect(sampleReadings(state, [thrown(driving[100], 5000)], now).latest).toBeNull();
    expect(sampleReadings(state, [{ ...driving[100], accuracyM: 900 }], now).latest).toBeNull();
    expect(sampleReadings(state, [], now)).toEqual({ state, fixes: [], latest: null });
  });

  test('a coarse first reading is kept, and does not delay the first good one', () => {
    const warmingUp = driving
      .slice(0, 4)
      .map((reading, index) => ({ ...reading, accuracyM: index < 3 ? 1500 : 5 }));
    expect(sample(warmingUp).fixes.map(secondOf)).toEqual([0, 3]);
  });

  test('the state stays small', () => {
    const { state } = sample(readingsOf([{ waitS: 350 }]));
    expect(JSON.stringify(state).length).toBeLessThan(3500);
  });
});
