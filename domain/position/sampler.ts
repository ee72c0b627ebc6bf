import type { PositionFix } from '../records';
import { MINUTE, SECOND, toInstant } from '../time';
import { distanceM } from './geometry';
import {
  comesToRest,
  DRIVING_MPS,
  followMotion,
  isMoving,
  mayBeMoving,
  type Motion,
} from './motion';
import { isCoarse, isGap, isLeap, isRepeat, paceMps, STANDSTILL, withinReach } from './reach';
import { cleanReading, type Reading, type Sample } from './reading';
import { type Delivery, FRESH, type ReceiverClock, stampReadings } from './readingTime';
import { lineWith, turnsAndHalts } from './turns';

export interface SamplerState {
  moving: boolean;
  /** The last delivery showed at least a first sign of movement. */
  mayBeMoving: boolean;
  /** Readings before this are from before the session, or have been seen already. */
  fromMs: number;
  /** When the next fix is due, and whether that is on the stationary cadence. */
  dueMs: number;
  resting: boolean;
  /** Doubtful readings have a cadence of their own, so they never take a good one's turn. */
  doubtfulMs: number;
  /** The last reading, if it was out of reach. It is believed once the next one agrees. */
  stray: Sample | null;
  /** From this time on, a repeat of the last position shows that the vehicle stands there. */
  standingMs: number;
  /** The last good fix, and the latest good readings since. */
  line: Sample[];
  /** How many readings may yet be kept at turns and halts. Each other fix allows one more. */
  spare: number;
  motion: Motion | null;
  clock: ReceiverClock | null;
}

const MOVING_INTERVAL = 15 * SECOND;
const STATIONARY_INTERVAL = 2 * MINUTE;
const CADENCE_TOLERANCE = 2 * SECOND;

const intervalWhen = (moving: boolean) => (moving ? MOVING_INTERVAL : STATIONARY_INTERVAL);

const toFix = ({ ms, ...values }: Sample): PositionFix => ({ at: toInstant(ms), ...values });

export const startSampling = (sessionStartMs: number): SamplerState => ({
  moving: false,
  mayBeMoving: false,
  fromMs: sessionStartMs,
  dueMs: sessionStartMs,
  resting: true,
  doubtfulMs: 0,
  stray: null,
  standingMs: 0,
  line: [],
  spare: 0,
  motion: null,
  clock: null,
});

/** Takes the newest good reading. The turns and halts before it have waited to share its upload. */
function takeLine(state: SamplerState): Sample[] {
  const { line } = state;
  if (line.length < 2) return [];
  const turns = state.moving ? turnsAndHalts(line, state.spare + 1) : [];
  state.spare += 1 - turns.length;
  state.line = line.slice(-1);
  return [...turns, ...state.line];
}

function takeIfDue(state: SamplerState, nowMs: number): Sample[] {
  const tolerance = Math.min(CADENCE_TOLERANCE, (nowMs - state.fromMs + 1) / 2);
  const lateMs = nowMs - state.dueMs;
  const isDue = lateMs >= -tolerance || (state.moving && state.resting);
  if (!isDue || state.line.length < 2) return [];
  // Counting from when it was due keeps the average right at any rate of readings.
  state.dueMs = (Math.abs(lateMs) <= tolerance ? state.dueMs : nowMs) + intervalWhen(state.moving);
  state.resting = !state.moving;
  return takeLine(state);
}

/** It says nothing about movement, but is kept for the office, where it shows as suspect. */
function stepDoubtful(state: SamplerState, sample: Sample): Sample[] {
  state.stray = isCoarse(sample) ? null : sample;
  if (sample.ms < Math.max(state.dueMs, state.doubtfulMs + intervalWhen(state.moving))) return [];
  state.doubtfulMs = sample.ms;
  return [...takeLine(state), sample];
}

function stepGood(state: SamplerState, reading: Sample): Sample[] {
  // Android gives 0 for an unknown speed, which shows once the vehicle is plainly driving.
  const driving = state.moving && paceMps(state.motion?.last, reading) > DRIVING_MPS;
  const sample = driving && !reading.speedKmh ? { ...reading, speedKmh: null } : reading;
  state.motion = followMotion(state.motion, sample);
  state.moving = isMoving(state.motion, sample.ms);
  state.line = lineWith(state.line, sample);
  return takeIfDue(state, sample.ms);
}

/** Moves the state on by one reading, and gives the readings that are now to be recorded. */
function step(state: SamplerState, sample: Sample): Sample[] {
  const { motion, stray } = state;
  state.moving = isMoving(motion, sample.ms);
  if (isCoarse(sample)) return stepDoubtful(state, sample);

  // Some phones repeat a position while they drive on, so it must last, or come with a halt.
  const previous = stray ?? motion?.last;
  if (!previous || !isRepeat(previous, sample)) state.standingMs = sample.ms + STANDSTILL;
  else if (comesToRest(previous, sample)) state.standingMs = sample.ms;
  else if (sample.ms < state.standingMs) return takeIfDue(state, sample.ms);

  state.stray = null;
  if (!motion) return stepGood(state, sample);
  const { last } = motion;
  if (stray && withinReach(stray, sample) && distanceM(stray, sample) < distanceM(last, sample)) {
    // Both sides of a jump are recorded, or the track could take it for a brisk drive.
    const sides = [...takeLine(state), stray].filter(({ ms }) => ms !== state.doubtfulMs);
    [state.motion, state.line] = [{ ...motion, last: stray }, [stray]];
    return [...sides, ...stepGood(state, sample)];
  }
  if (!withinReach(last, sample) || isLeap(last, sample, motion.paceMps)) {
    return stepDoubtful(state, sample);
  }
  // A silence begins at the last reading, which may be 2 min after the last fix.
  return [...(isGap(state.line[0]!, sample) ? takeLine(state) : []), ...stepGood(state, sample)];
}

/** Keeps a fix every 15 s while moving and every 2 min while not, and those at turns and halts. */
export function sampleReadings(before: SamplerState, readings: Reading[], delivery: Delivery) {
  const clockWentBack = delivery.stampNow < before.fromMs - FRESH;
  const state = clockWentBack ? startSampling(delivery.stampNow - FRESH) : { ...before };

  const usable = readings.flatMap((reading) => {
    const values = cleanReading(reading);
    return values ? [{ values, time: reading.time }] : [];
  });
  const { clock, stamped } = stampReadings(state.clock, usable, delivery);
  state.clock = clock;

  const fixes: PositionFix[] = [];
  let latest: Sample | null = null;
  let stirred = false;
  for (const { values, time } of stamped) {
    if (time < state.fromMs) continue;
    const sample = { ...values, ms: time };
    state.mayBeMoving = stirred ||= mayBeMoving(state.motion, sample);
    fixes.push(...step(state, sample).map(toFix));
    state.fromMs = time + 1;
    const isBelieved = !state.stray && !isCoarse(sample);
    if (state.motion && isBelieved) latest = { ...state.motion.last, ms: time };
  }
  return { state, fixes, latest: latest && toFix(latest) };
}

/** What is still held when tracking ends, so that the line reaches the place where it did. */
export const finishSampling = (state: SamplerState) => takeLine({ ...state }).map(toFix);
