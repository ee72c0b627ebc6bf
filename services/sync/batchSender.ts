import { DAY, HOUR, MINUTE } from '../../domain/time';
import { SIGN_IN_AGAIN, type WireError } from '../../domain/wire';
import { ApiFailure } from '../api/api';
import type { Clock } from '../device/clock/clock';

/** After a failure the link is tried with a small batch, which a weak signal can still carry. */
const PROBE_SIZE = 16;
const GROWTH = 8;
const ERRORS_BEFORE_SET_APART = 3;
const LONGEST_SET_APART = HOUR;

const KEEPS_FAILING: WireError = {
  code: 'keeps_failing',
  message: 'Sending this ends in an error. It is tried again now and then.',
};

interface Batches<T> {
  largest: number;
  /** The next items that can go in one request. */
  next(limit: number): T[];
  /** The server's refusal of each item, if any, in order. */
  send(batch: T[]): Promise<(WireError | undefined)[]>;
  delivered(items: T[]): Promise<void>;
}

export interface Link {
  clock: Clock;
  /** Whether an upload that holds nothing gets through. */
  isWorking(): Promise<boolean>;
}

/** A record that is missing may yet come from another phone, as it does after a restore. */
const NOT_FOUND = 'not_found';

const PATIENCE = new Map([
  [KEEPS_FAILING.code, 7 * DAY],
  [SIGN_IN_AGAIN, 7 * DAY],
  [NOT_FOUND, 3 * DAY],
]);

/** Whether a failed item of this age may yet go, with nobody there to press Retry. */
export const isWorthWaitingFor = ({ code }: WireError, ageMs: number) =>
  ageMs < (PATIENCE.get(code) ?? -Infinity);

/** What the driver is shown as the reason that an item failed. Wanting a password is no failure. */
export const refusalOf = (error: WireError | undefined) =>
  error && error.code !== SIGN_IN_AGAIN ? error.message : null;

/** Sends a lane's items in batches until none is left. Rejects when it should be tried again. */
export function createBatchSender<T extends object>(link: Link, batches: Batches<T>) {
  const { largest, next, send, delivered } = batches;
  /** Failed items stay stored, and go again when due, at Retry, or when the app next starts. */
  const failures = new Map<T, WireError & { since: number; waitMs: number }>();
  const errorCounts = new WeakMap<T, number>();
  let size = largest;
  /** Comes down with each split, so that the rest of a backlog does not start large again. */
  let ceiling = largest;
  let resets = 0;

  function waitLeft(item: T) {
    const failure = failures.get(item);
    return failure ? Math.max(0, failure.waitMs - Math.abs(link.clock.now() - failure.since)) : 0;
  }

  function noteFailure(item: T, { code, message }: WireError) {
    const doubled = 2 * (failures.get(item)?.waitMs ?? MINUTE / 2);
    const mayMend = code === KEEPS_FAILING.code || code === NOT_FOUND;
    const waitMs = mayMend ? Math.min(LONGEST_SET_APART, doubled) : Infinity;
    failures.set(item, { code, message, since: link.clock.now(), waitMs });
  }

  /** Narrows a failed request down to the item at fault, if one is. Null asks for a smaller batch. */
  async function blame(batch: T[], error: unknown): Promise<WireError[] | null> {
    const failure = error instanceof ApiFailure ? error : null;
    if (failure?.kind === 'refused') return batch.map(() => failure);
    const tooLarge = failure?.kind === 'too_large' ? failure : null;
    const mayBeAnItem = !failure || failure.kind === 'server_trouble';
    if (!tooLarge && !(mayBeAnItem && (await link.isWorking()))) {
      size = Math.min(size, PROBE_SIZE);
      throw error;
    }
    if (batch.length > 1) {
      size = ceiling = Math.ceil(batch.length / 2);
      return null;
    }
    if (tooLarge) return [tooLarge];
    const count = (errorCounts.get(batch[0]!) ?? 0) + 1;
    errorCounts.set(batch[0]!, count);
    if (count < ERRORS_BEFORE_SET_APART) throw error;
    ceiling = largest;
    return [KEEPS_FAILING];
  }

  async function sendBatch(batch: T[]) {
    const resetsBefore = resets;
    const errors = await send(batch).catch((error: unknown) => blame(batch, error));
    if (!errors || resets !== resetsBefore) return;
    size = Math.min(ceiling, size * GROWTH);
    const taken = batch.filter((_, index) => !errors[index]);
    // Others may have been refused only for want of the one that has now gone.
    if (taken.some((item) => failures.has(item))) failures.clear();
    errors.forEach((error, index) => error && noteFailure(batch[index]!, error));
    await delivered(taken);
  }

  return {
    failures,
    isSetApart: (item: T) => waitLeft(item) > 0,

    /** Forgets every failure, and the answer to any request that is under way. */
    reset() {
      resets += 1;
      failures.clear();
    },

    /** Resolves to the time until an item that was set apart is due again, if one will be. */
    async sendAll() {
      ceiling = largest;
      for (let batch = next(size); batch.length > 0; batch = next(size)) await sendBatch(batch);
      const cutOff = [...failures.values()].find(({ code }) => code === SIGN_IN_AGAIN);
      if (cutOff) throw new ApiFailure('unauthorised', cutOff);
      const waits = [...failures.keys()].map(waitLeft).filter((ms) => ms > 0 && ms < Infinity);
      return waits.length > 0 ? Math.min(...waits) : undefined;
    },
  };
}
