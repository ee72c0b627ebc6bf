import {
  CLOCK_TOLERANCE,
  MINUTE,
  SECOND,
  toEpochMs,
  toInstant,
  type Instant,
} from '../../domain/time';
import type { Api } from '../api/api';
import type { Device } from '../device/device';
import { KEYS } from '../store/format';
import { readOrNull, writeJson } from '../store/json';
import { afterBreak, afterCheck, afterCorrection, errorOf, FIRST_ERA } from './eras';

/** After a small correction backwards, time runs at this rate until it is right. */
const CATCH_UP_RATE = 0.9;
const SAVE_EVERY = MINUTE;

/**
 * The time that the app stamps things with: the phone's clock plus its measured offset from the
 * server's. It goes back only when the server shows it to be so far out that the server will also
 * shift what it stamped.
 */
export function createStampClock({ clock, storage }: Device, api: Api) {
  let state = { offsetMs: 0, phoneTime: 0, time: 0, eras: FIRST_ERA };
  /** Null until the stored state has been read, which a save would overwrite. */
  let savedAt: number | null = null;
  let lastStamp = 0;

  function save() {
    if (savedAt === null) return;
    savedAt = state.time;
    // Work does not depend on this write: the next pull measures the offset again.
    writeJson(storage, KEYS.clock, state).catch(() => {});
  }

  function advance(afterRestart: boolean): number {
    const phoneTime = clock.now();
    const stepMs = phoneTime - state.phoneTime;
    // A clock that was set back hides the time that passed, which may include stamps not saved.
    const elapsed = stepMs >= 0 ? stepMs : afterRestart ? SAVE_EVERY : 0;
    const atLeast = state.time + elapsed * CATCH_UP_RATE;
    state.offsetMs += elapsed - stepMs;
    state.time = Math.floor(Math.max(phoneTime + state.offsetMs, atLeast));
    state.phoneTime = phoneTime;

    const isBreak = afterRestart || Math.abs(stepMs) > CLOCK_TOLERANCE;
    if (isBreak) state.eras = afterBreak(state.eras, stepMs);
    if (isBreak || state.time - (savedAt ?? 0) >= SAVE_EVERY) save();
    return state.time;
  }
  const now = () => advance(false);

  /** Runs a request, and takes the server's time from its answer. */
  async function measuring<T extends { serverTime: Instant }>(request: () => Promise<T>) {
    now();
    const askedAt = state.phoneTime;
    const answer = await request();
    now();
    const uncertainty = Math.abs(state.phoneTime - askedAt) / 2;
    if (uncertainty > MINUTE) return answer;

    const believed = state.phoneTime - uncertainty + state.offsetMs;
    const error = Math.round(toEpochMs(answer.serverTime) - believed);
    const isOut = Math.abs(error) > uncertainty + SECOND;
    if (!isOut && state.eras.checked === state.eras.current) return answer;
    if (isOut) state.offsetMs += error;
    // Small corrections still being worked off count towards a large one.
    const stampError = state.phoneTime + state.offsetMs - state.time;
    if (Math.abs(stampError) > CLOCK_TOLERANCE) {
      state.eras = afterCorrection(state.eras, stampError);
      state.time += stampError;
      lastStamp += stampError;
    }
    state.eras = afterCheck(state.eras);
    save();
    return answer;
  }

  return {
    now,
    measuring,
    era: () => state.eras.current,
    errorOf: (era: number) => errorOf(state.eras, era),

    async open() {
      state = (await readOrNull<typeof state>(storage, KEYS.clock)) ?? state;
      savedAt = lastStamp = state.time;
      advance(true);
    },

    /** Later than every stamp before it, so that a driver's actions keep their order. */
    stamp(): Instant {
      state.time = lastStamp = Math.max(now(), lastStamp + 1);
      return toInstant(state.time);
    },

    /** Something that another phone's clock dated has happened, so later stamps must follow it. */
    witness(instant: Instant) {
      const aheadMs = toEpochMs(instant) - now();
      if (aheadMs >= 0 && aheadMs <= CLOCK_TOLERANCE) state.time = lastStamp = toEpochMs(instant);
    },

    /**
     * An upload's `sentAt`: now, as the clock of that era would tell it, which lets the server see
     * how wrong it was. A clock known to be right sends none, so a slow request cannot shift it.
     */
    async sendingTime(era: number): Promise<Instant | undefined> {
      now();
      if (era > state.eras.checked) await measuring(api.readTime);
      const error = errorOf(state.eras, era);
      return error !== 0 || era > state.eras.checked ? toInstant(now() - error) : undefined;
    },
  };
}

export type StampClock = ReturnType<typeof createStampClock>;
