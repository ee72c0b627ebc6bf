import {
  CLOCK_TOLERANCE,
  MINUTE,
  SECOND,
  toEpochMs,
  toInstant,
  type Instant,
} from '../../domain/time';
import type { Device } from '../device/device';
import { KEYS } from '../store/format';
import { readJson, writeJson } from '../store/json';

/** After a small correction backwards, time runs at this rate until it is right. */
const CATCH_UP_RATE = 0.9;

/**
 * The time that the app stamps things with: the phone's clock plus its measured offset from the
 * server's. It goes back only when the server shows it to be so far out that the server will also
 * shift what it stamped.
 */
export function createStampClock({ clock, storage }: Device) {
  let state = { offsetMs: 0, era: 0, phoneTime: 0, time: 0 };
  let savedAt = Infinity;

  function save() {
    savedAt = state.time;
    // Work does not depend on this write: the next pull measures the offset again.
    writeJson(storage, KEYS.clock, state).catch(() => {});
  }

  function now(): number {
    const phoneTime = clock.now();
    const elapsed = phoneTime - state.phoneTime;
    // Time does not run backwards, so the phone's clock has been set back.
    if (elapsed < 0) state.offsetMs -= elapsed;
    const atLeast = state.time + Math.max(0, elapsed) * CATCH_UP_RATE;
    state.time = Math.floor(Math.max(phoneTime + state.offsetMs, atLeast));
    state.phoneTime = phoneTime;
    if (state.time - savedAt > MINUTE) save();
    return state.time;
  }

  return {
    now,

    async open() {
      state = (await readJson<typeof state>(storage, KEYS.clock)) ?? state;
      savedAt = state.time;
    },

    /** Later than every stamp before it, so that a driver's actions keep their order. */
    stamp(): Instant {
      const previous = state.time;
      state.time = Math.max(now(), previous + 1);
      save();
      return toInstant(state.time);
    },

    /** Runs a request, and takes the server's time from its answer. */
    async measuring<T extends { serverTime: Instant }>(request: () => Promise<T>): Promise<T> {
      const askedAt = clock.now();
      const answer = await request();
      now();
      const uncertainty = Math.abs(state.phoneTime - askedAt) / 2;
      const error = Math.round(
        toEpochMs(answer.serverTime) - (state.phoneTime - uncertainty + state.offsetMs),
      );
      if (uncertainty > MINUTE || Math.abs(error) <= uncertainty + SECOND) return answer;
      state.offsetMs += error;
      if (Math.abs(error) > CLOCK_TOLERANCE) {
        state.era += error;
        state.time += error;
      }
      save();
      return answer;
    },

    /** The sum of the large corrections so far. Each queued item keeps the one it was stamped in. */
    era: () => state.era,

    /** Now, as the clock of that era would tell it, which lets the server see how wrong it was. */
    nowInEra: (era: number): Instant => toInstant(now() - state.era + era),
  };
}

export type StampClock = ReturnType<typeof createStampClock>;
