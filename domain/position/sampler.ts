import type { PositionFix } from '../records';
import { MINUTE, SECOND, toInstant } from '../time';
import { distanceM } from './geometry';
import { followMotion, isMoving, type Motion } from './motion';
import { isCoarse, isLeap, LEAP_M, paceMps, SILENCE, withinReach } from './reach';
import { cleanReading, type Reading, type Sample } from './reading';
import { type Delivery, FRESH, type ReceiverClock, stampReadings } from './readingTime';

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
  /** The times of the last two fixes. */
  takenMs: number[];
  motion: Motion | null;
  clock: ReceiverClock | null;
}

interface Step {
  state: SamplerState;
  taken: Sample[];
}

const MOVING_INTERVAL = 15 * SECOND;
const STATIONARY_INTERVAL = 2 * MINUTE;
const CADENCE_TOLERANCE = 2 * SECOND;
const CLEARLY_DRIVING_MPS = 5;

const intervalWhen = (moving: boolean) => (moving ? MOVING_INTERVAL : STATIONARY_INTERVAL);

const toFix = ({ ms, ...values }: Sample): PositionFix => ({ at: toInstant(ms), ...values });

export const startSampling = (sessionStartMs: number): SamplerState => ({
  moving: false,
  fromMs: sessionStartMs,
  dueMs: sessionStartMs,
  resting: true,
  doubtfulDueMs: sessionStartMs,
  stray: null,
  takenMs: [],
  motion: null,
  clock: null,
});

/** It says nothing about movement, but is kept for the office, where it shows as suspect. */
function stepDoubtful(state: SamplerState, sample: Sample): Step {
  const moving = isMoving(state.motion, sample.ms);
  const take = sample.ms >= Math.max(state.dueMs, state.doubtfulDueMs);
  const doubtfulDueMs = take ? sample.ms + intervalWhen(moving) : state.doubtfulDueMs;
  return { state: { ...state, moving, doubtfulDueMs }, taken: take ? [sample] : [] };
}

/** Android gives 0 for an unknown speed, which shows once the vehicle is plainly driving. */
function withHonestSpeed(sample: Sample, motion: Motion | null): Sample {
  const driving =
    sample.speedKmh === 0 &&
    isMoving(motion, sample.ms) &&
    paceMps(motion?.last, sample) > CLEARLY_DRIVING_MPS;
  return driving ? { ...sample, speedKmh: null } : sample;
}

function stepGood(state: SamplerState, read: Sample): Step {
  const sample = withHonestSpeed(read, state.motion);
  const motion = followMotion(state.motion, sample);
  const moving = isMoving(motion, sample.ms);
  const sinceLast = sample.ms - (state.motion?.last.ms ?? sample.ms);
  const tolerance = Math.min(CADENCE_TOLERANCE, sinceLast / 2);
  const lateMs = sample.ms - state.dueMs;
  if (lateMs < -tolerance && !(moving && state.resting)) {
    return { state: { ...state, moving, motion }, taken: [] };
  }
  // Counting from when it was due keeps the average right at any rate of readings.
  const dueMs = (Math.abs(lateMs) <= tolerance ? state.dueMs : sample.ms) + intervalWhen(moving);
  return { state: { ...state, moving, motion, dueMs, resting: !moving }, taken: [sample] };
}

const followsOn = ({ last, paceMps: pace }: Motion, sample: Sample) =>
  withinReach(last, sample) && !isLeap(last, sample, pace);

/** Records earlier readings as well, where the track would be misread without them. */
function precededBy(earlier: Sample[], { state, taken }: Step): Step {
  const untaken = earlier.filter(({ ms }) => !state.takenMs.includes(ms));
  return { state, taken: [...untaken, ...taken] };
}

/** Both sides of the jump are recorded, or the track could take it for a brisk drive. */
function stepAfterJump(state: SamplerState, motion: Motion, stray: Sample, sample: Sample): Step {
  const next = stepGood({ ...state, motion: { ...motion, last: stray } }, sample);
  return distanceM(motion.last, stray) > LEAP_M ? precededBy([motion.last, stray], next) : next;
}

function step(before: SamplerState, sample: Sample): Step {
  const { motion, stray } = before;
  const state = { ...before, fromMs: sample.ms + 1, stray: null };
  if (isCoarse(sample)) return stepDoubtful(state, sample);
  if (!motion) return stepGood(state, sample);
  const agreesWithStray =
    stray &&
    withinReach(stray, sample) &&
    distanceM(stray, sample) < distanceM(motion.last, sample);
  if (agreesWithStray) return stepAfterJump(state, motion, stray, sample);
  if (followsOn(motion, sample)) {
    const next = stepGood(state, sample);
    // A silence begins at the last reading, which may be 2 min after the last fix.
    const looksSilent = sample.ms - Math.max(...state.takenMs) > SILENCE;
    return looksSilent ? precededBy([motion.last], next) : next;
  }
  const next = stepDoubtful({ ...state, stray: sample }, sample);
  return next.taken.length > 0 && !stray ? precededBy([motion.last], next) : next;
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
    const sample = { ...values, ms: time };
    const { state: after, taken } = step(state, sample);
    state = { ...after, takenMs: [...after.takenMs, ...taken.map(({ ms }) => ms)].slice(-2) };
    fixes.push(...taken.map(toFix));
    if (state.motion?.last.ms === time) latest = state.motion.last;
  }
  return { state: { ...state, clock }, fixes, latest: latest && toFix(latest) };
}
