import { sampleReadings, startSampling } from '../../domain/position/sampler';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import {
  intervalsOf,
  northbound,
  onTime,
  readingsOf,
  sample,
  secondOf,
  START,
  thrown,
} from './drives';

const driving = readingsOf([northbound(6000)], { everyS: 5 });
const { fixes: expected } = sample(driving);
const ERRORS = [3 * HOUR, -3 * HOUR, 2 * MINUTE, -40 * SECOND, 400 * DAY];

describe.each(ERRORS)('a phone whose clock is %d ms out', (error) => {
  const corrected = (now: number) => ({ phoneNow: now + error, stampNow: now });

  test.each([1, 60])('gives true times from the satellites, %d to a delivery', (batch) => {
    expect(sample(driving, { clocks: corrected, batch }).fixes).toEqual(expected);
  });

  test.each([1, 60])('gives true times from its own clock, %d to a delivery', (batch) => {
    const dated = (time: number) => time + error;
    expect(sample(driving, { clocks: corrected, dated, batch }).fixes).toEqual(expected);
  });

  test("puts satellite times on the session's clock before the error is known", () => {
    const { fixes } = sample(driving, {
      state: startSampling(START + error),
      clocks: (now) => onTime(now + error),
    });
    expect([0, 5]).toContain(secondOf(fixes[0]) - error / SECOND);
    expect(intervalsOf(fixes.slice(1, 32))).toEqual(Array(30).fill(15));
  });
});

test('a cached reading from last night, 30 km away, is not in the session', () => {
  const cached = { ...thrown(driving[0], 30_000), time: START - 11 * HOUR };
  const alone = sampleReadings(startSampling(START), [cached], onTime(START));
  const again = sampleReadings(alone.state, [cached], onTime(START));
  expect([alone, again]).toMatchObject(Array(2).fill({ fixes: [], latest: null }));
  expect(sample(driving, { state: again.state }).fixes).toEqual(expected);

  const together = sampleReadings(startSampling(START), [cached, driving[0]], onTime(START));
  expect(together.fixes).toEqual([expected[0]]);
});

test("the last session's undelivered readings are not in this one", () => {
  const scan = START + HOUR;
  const run = { state: startSampling(scan), clocks: () => onTime(scan) };
  expect(sample(driving, run).fixes).toEqual([]);
});

test('readings held up by the system keep the time they were taken', () => {
  expect(sample(driving, { clocks: () => onTime(START + HOUR) }).fixes).toEqual(expected);
});

test.each([1, 2])('dates %d × 1,024 weeks old are repaired', (wraps) => {
  const dated = (time: number) => time - wraps * 1024 * 7 * DAY;
  expect(sample(driving, { dated }).fixes).toEqual(expected);
});

test('a reading dated tomorrow takes the time of its delivery', () => {
  const dated = (time: number) => (time === START + 100 * SECOND ? time + DAY : time);
  expect(sample(driving, { dated }).fixes).toEqual(expected);
});

test('a reading dated tomorrow does not move the rest of its batch', () => {
  const batch = [...driving, { ...driving[3], time: START + DAY }];
  const now = onTime(driving[driving.length - 1].time);
  expect(sampleReadings(startSampling(START), batch, now).fixes).toEqual(expected);
});

test.each([0, NaN])('readings dated %d take the time of their delivery', (time) => {
  expect(sample(driving, { dated: () => time }).fixes).toEqual(expected);
});

test("iOS's fractions of a millisecond are rounded", () => {
  const run = { dated: (time: number) => time + 0.6, clocks: (now: number) => onTime(now + 80) };
  expect(sample(driving, run).fixes[0].at).toBe('2027-03-01T06:00:00.001Z');
});

test.each([2 * HOUR, -2 * HOUR])(
  'tracking goes on when a correction moves the stamp %d ms',
  (step) => {
    const clocks = (now: number) => ({ phoneNow: now, stampNow: now + step });
    const { state } = sample(driving.slice(0, 60));
    const { due } = sample(driving.slice(60, 70), { state, clocks });
    expect(due.map((fix) => secondOf(fix) - step / SECOND)).toEqual([300, 315, 330, 345]);
  },
);
