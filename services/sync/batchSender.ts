import { SIGN_IN_AGAIN, type WireError } from '../../domain/wire';
import { ApiFailure } from '../api/api';

/** After a failure the link is tried with a small batch, which a weak signal can still carry. */
const PROBE_SIZE = 16;
const GROWTH = 8;

interface Batches<T> {
  largest: number;
  /** The next items that can go in one request. */
  next(limit: number): T[];
  /** The server's refusal of each item, if any, in order. */
  send(batch: T[]): Promise<(WireError | undefined)[]>;
  delivered(items: T[]): Promise<void>;
}

/** Sends a lane's items in batches until none is left. Rejects when it should be tried again. */
export function createBatchSender<T>({ largest, next, send, delivered }: Batches<T>) {
  /** Refused items stay stored, and go again at Retry or when the app next starts. */
  const refusals = new Map<T, string>();
  let size = largest;
  /** Comes down at a 413, so that the rest of a backlog is not sent too large as well. */
  let ceiling = largest;

  async function refusalsFor(batch: T[]) {
    try {
      const errors = await send(batch);
      size = Math.min(ceiling, size * GROWTH);
      return errors;
    } catch (error) {
      const failure = error instanceof ApiFailure ? error : undefined;
      if (failure?.kind === 'too_large' && batch.length > 1) {
        size = ceiling = Math.ceil(batch.length / 2);
        return null;
      }
      if (failure?.kind === 'too_large' || failure?.kind === 'refused')
        return batch.map(() => failure);
      size = Math.min(size, PROBE_SIZE);
      throw error;
    }
  }

  async function sendAll() {
    ceiling = largest;
    for (let batch = next(size); batch.length > 0; batch = next(size)) {
      const errors = await refusalsFor(batch);
      if (!errors) continue;
      batch.forEach((item, index) => {
        const error = errors[index];
        if (error && error.code !== SIGN_IN_AGAIN) refusals.set(item, error.message);
      });
      await delivered(batch.filter((_, index) => !errors[index]));
      // Batches start at the oldest item, so by now all that this token may send has gone.
      if (errors[0]?.code === SIGN_IN_AGAIN) throw new ApiFailure('unauthorised');
    }
  }

  return { refusals, sendAll };
}
