import { z } from 'zod';

import { CLOCK_TOLERANCE, MINUTE, SECOND, toEpochMs, toInstant } from '../../domain/time';
import type { Instant } from '../../domain/time';
import type { Api } from '../api/api';
import type { Device } from '../device/device';
import type { ErrorLog } from '../diagnostics/errorLog';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';
import { afterBreak, afterCheck, errorOf, FIRST_ERA, storedEras } from './eras';

/** After a small correction backwards, time runs at this rate until it is right. */
const CATCH_UP_RATE = 0.9;
const SAVE_EVERY = MINUTE;

const ms = z.number();
const storedClock = z.object({ offsetMs: ms, phoneTime: ms, time: ms, eras: storedEras });

/**
 * The time that the app stamps things with: the phone's clock plus its measured offset from the
 * server's. It goes back only when it proves so far out that the server will shift what it stamped.
 */
export function createStampClock(
  { clock, lifecycle, storage }: Device,
  api: Api,
  errors: ErrorLog,
) {
  let state = { offsetMs: 0, phoneTime: 0, time: 0, eras: FIRST_ERA };
  /** Null until the stored state has been read, which a save would overwrite. */
  let saved: typeof state | null = null;
  let lastStamp = 0;

  /** `hiddenMs` is taken to have passed if the clock has been set back. */
  function advance(hiddenMs: number, wasClosed = false): number {
    const phoneTime = clock.now();
    const stepMs = phoneTime - state.phoneTime;
    const elapsed = stepMs >= 0 ? stepMs : hiddenMs;
    const offsetMs = state.offsetMs + elapsed - stepMs;
    const time = Math.floor(Math.max(phoneTime + offsetMs, state.time + elapsed * CATCH_UP_RATE));
    const isBreak = wasClosed || Math.abs(stepMs) > CLOCK_TOLERANCE;
    const eras = isBreak ? afterBreak(state.eras, stepMs) : state.eras;
    state = { offsetMs, phoneTime, time, eras };
    if (saved && (eras !== saved.eras || time - saved.time >= SAVE_EVERY)) {
      saved = state;
      // Work does not depend on this write: the next pull measures the offset again.
      writeJson(storage, KEYS.clock, state).catch(errors.noting('clock.save'));
    }
    return time;
  }
  const now = () => advance(0);

  /** Runs a request, and takes the server's time from its answer. */
  async function measuring<T extends { serverTime: Instant }>(request: () => Promise<T>) {
    const askedAt = now();
    const answer = await request();
    const delay = Math.abs(now() - askedAt) / 2;
    const error = Math.round(toEpochMs(answer.serverTime) + delay - state.time);
    const isOut = Math.abs(error) > delay + SECOND;
    if (delay > MINUTE || (!isOut && state.eras.checked === state.eras.current)) return answer;

    const jumpMs = Math.abs(error) > CLOCK_TOLERANCE ? error : 0;
    const offsetMs = isOut ? state.time + error - state.phoneTime : state.offsetMs;
    state = { ...state, offsetMs, time: state.time + jumpMs, eras: afterCheck(state.eras, jumpMs) };
    lastStamp += jumpMs;
    now();
    return answer;
  }

  function moveOnTo(time: number) {
    state = { ...state, time };
    return (lastStamp = time);
  }

  return {
    now,
    measuring,
    era: () => state.eras.current,
    errorOf: (era: number) => errorOf(state.eras, era),
    /** Ask after `sendingTime`, which checks the present era. */
    isUnchecked: (era: number) => state.eras.unchecked.includes(era),

    async open() {
      saved = state = (await readStored(storage, KEYS.clock, storedClock)) ?? state;
      lastStamp = state.time;
      // The latest stamps may not have been saved. Headless runs follow each other within seconds.
      advance(SAVE_EVERY, !lifecycle.isHeadless());
    },

    /** Later than every stamp before it, so that a driver's actions keep their order. */
    stamp: (): Instant => toInstant(moveOnTo(Math.max(now(), lastStamp + 1))),

    /** Something that another phone's clock dated has happened, so later stamps must follow it. */
    keepAfter(instant: Instant) {
      const aheadMs = toEpochMs(instant) - now();
      if (aheadMs >= 0 && aheadMs <= CLOCK_TOLERANCE) moveOnTo(toEpochMs(instant));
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
