import { drive, type Leg, moved } from '../../dev/routes/drive';
import { receive, type Receiver } from '../../dev/routes/receiver';
import type { Reading } from '../../domain/position/reading';
import type { Delivery } from '../../domain/position/readingTime';
import {
  finishSampling,
  sampleReadings,
  type SamplerState,
  startSampling,
} from '../../domain/position/sampler';
import { buildTrack } from '../../domain/position/track';
import type { PositionFix } from '../../domain/records';
import { SECOND, toEpochMs, toInstant } from '../../domain/time';

export const START = Date.UTC(2027, 2, 1, 6);
export const DEPOT = { lat: 53.7825, lng: -1.516 };

/** What different phones leave out of a reading, and how they say so. */
export const PHONES: [string, Partial<Reading>][] = [
  ['every value', {}],
  ['no accuracy', { accuracyM: null }],
  ["iOS's -1 for speed and heading", { speedKmh: -1, heading: -1 }],
  ["Android's 0 for all three", { speedKmh: 0, heading: 0, accuracyM: 0 }],
  ['coordinates alone', { speedKmh: null, heading: null, accuracyM: null }],
];

export const readingsOf = (legs: Leg[], receiver: Receiver = {}, values: Partial<Reading> = {}) =>
  receive(drive(DEPOT, legs), START, receiver).map((reading) => ({ ...reading, ...values }));

export const northbound = (metres: number): Leg => ({ metres, kmh: 36, bearing: 0 });

/** A fix of a vehicle that left the depot at `startMs`, going east at 10 m/s. */
export const fixAt = (second: number, values: Partial<PositionFix> = {}, startMs = START) => ({
  at: toInstant(startMs + second * SECOND),
  ...moved(DEPOT, 10 * second, 90),
  speedKmh: 36,
  heading: 90,
  accuracyM: 5,
  ...values,
});

export const thrown = <T extends { lat: number; lng: number }>(point: T, metres: number): T => ({
  ...point,
  ...moved(point, metres, 0),
});

export const secondOf = ({ at }: { at: string }) => (toEpochMs(at) - START) / SECOND;

export const intervalsOf = (fixes: PositionFix[]) =>
  fixes.slice(1).map((fix, index) => secondOf(fix) - secondOf(fixes[index]));

export const onTime = (now: number): Delivery => ({ phoneNow: now, stampNow: now });

interface Run {
  state?: SamplerState;
  batch?: number;
  /** The phone's clocks at a true time. */
  clocks?: (trueMs: number) => Delivery;
  /** The date that the receiver puts on a reading. */
  dated?: (trueMs: number) => number;
}

/** Delivers readings as the system would, with the state saved as JSON in between. */
export function sample(readings: Reading[], run: Run = {}) {
  const { batch = 1, clocks = onTime, dated = (time: number) => time } = run;
  let state = run.state ?? startSampling(START);
  const uploads: PositionFix[][] = [];
  for (let index = 0; index < readings.length; index += batch) {
    const due = readings.slice(index, index + batch);
    const delivered = due.map((reading) => ({ ...reading, time: dated(reading.time) }));
    const result = sampleReadings(state, delivered, clocks(due[due.length - 1].time));
    state = JSON.parse(JSON.stringify(result.state));
    if (result.fixes.length > 0) uploads.push(result.fixes);
  }
  // Each upload ends with the fix that was due.
  return { state, fixes: uploads.flat(), due: uploads.map((upload) => upload[upload.length - 1]) };
}

/** All that a phone records from the scan to the end of the session. */
export function fixesOf(readings: Reading[]) {
  const { state, fixes } = sample(readings, { state: startSampling(readings[0].time), batch: 50 });
  return [...fixes, ...finishSampling(state)];
}

export const trackOf = (readings: Reading[]) => buildTrack(fixesOf(readings));

export const errorOf = (metres: number, trueMetres: number) => Math.abs(metres / trueMetres - 1);
