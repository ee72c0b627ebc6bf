import type { PositionFix } from '../records';
import { MINUTE, SECOND, toInstant } from '../time';
import { followMotion, isMoving, type Motion } from './motion';
import { isCoarse, withinReach } from './reach';
import { cleanReading, type Reading, type Sample } from './reading';
import { type Delivery, FRESH, type ReceiverClock, stampReadings } from './readingTime';

export { cleanReading };

export interface SamplerState {
  moving: boolean;
  /** Readings before this are from before the session, or have been seen already. */
  fromMs: number;
  /** When the next fix is due, and whether that is on the stationary cadence. */
  dueMs: number;
  resting: boolean;
  /** Doubtful readings have a cadence of their own, so they never take a good one's turn. */
  doubtfulDueMs: number;
  /** The last reading, if it was out of reach. It is believed once the next one agrees. */
  stray: Sample | null;
  motion: Motion | null;
  clock: ReceiverClock | null;
}

interface Step {
  state: SamplerState;
  sample: Sample;
  take: boolean;
}

const MOVING_INTERVAL = 15 * SECOND;
const STATIONARY_INTERVAL = 2 * MINUTE;
const CADENCE_TOLERANCE = 2 * SECOND;

const intervalWhen = (moving: boolean) => (moving ? MOVING_INTERVAL : STATIONARY_INTERVAL);

const toFix = ({ ms, ...values }: Sample): PositionFix => ({ at: toInstant(ms), ...values });

export const startSampling = (sessionStartMs: number): SamplerState => ({
  moving: false,
  fromMs: sessionStartMs,
  dueMs: sessionStartMs,
  resting: true,
  doubtfulDueMs: sessionStartMs,
  stray: null,
  motion: null,
  clock: null,
});

/** It says nothing about movement, but is kept for the office, where it shows as suspect. */
function stepDoubtful(state: SamplerState, sample: Sample): Step {
  const moving = isMoving(state.motion, sample.ms);
  const take = sample.ms >= Math.max(state.dueMs, state.doubtfulDueMs);
  const doubtfulDueMs = take ? sample.ms + intervalWhen(moving) : state.doubtfulDueMs;
  return { state: { ...state, moving, doubtfulDueMs }, sample, take };
}

function stepGood(state: SamplerState, read: Sample): Step {
  const motion = followMotion(state.motion, read);
  const moving = isMoving(motion, read.ms);
  const sinceLast = read.ms - (state.motion?.last.ms ?? read.ms);
  const tolerance = Math.min(CADENCE_TOLERANCE, sinceLast / 2);
  const lateMs = read.ms - state.dueMs;
  const take = lateMs >= -tolerance || (moving && state.resting);
  // Counting from when it was due keeps the average right at any rate of readings.
  const dueMs = (Math.abs(lateMs) <= tolerance ? state.dueMs : read.ms) + intervalWhen(moving);
  return {
    state: { ...state, moving, motion, ...(take && { dueMs, resting: !moving }) },
    sample: read,
    take,
  };
}

function step(before: SamplerState, sample: Sample): Step {
  const state = { ...before, fromMs: sample.ms + 1, stray: null };
  if (isCoarse(sample)) return stepDoubtful(state, sample);
  const believable =
    !before.motion ||
    withinReach(before.motion.last, sample) ||
    (before.stray !== null && withinReach(before.stray, sample));
  return believable ? stepGood(state, sample) : stepDoubtful({ ...state, stray: sample }, sample);
}

/** Thins the system's readings to a fix every 15 s while moving and every 2 min while not. */
export function sampleReadings(
  before: SamplerState,
  readings: Reading[],
  delivery: Delivery,
): { state: SamplerState; fixes: PositionFix[]; latest: PositionFix | null } {
  const clockWentBack = delivery.stampNow < before.fromMs - FRESH;
  let state = clockWentBack ? startSampling(delivery.stampNow - FRESH) : before;

  const usable = readings.flatMap((reading) => {
    const values = cleanReading(reading);
    return values ? [{ values, time: reading.time }] : [];
  });
  const { clock, stamped } = stampReadings(state.clock, usable, delivery);

  const fixes: PositionFix[] = [];
  let latest: Sample | null = null;
  for (const { values, time } of stamped) {
    if (time < state.fromMs) continue;
    const next = step(state, { ...values, ms: time });
    state = next.state;
    if (next.take) fixes.push(toFix(next.sample));
    if (!state.stray) latest = next.sample;
  }
  return { state: { ...state, clock }, fixes, latest: latest && toFix(latest) };
}
