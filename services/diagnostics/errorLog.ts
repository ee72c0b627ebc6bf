import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { ERRORS_KEPT, type PhoneError } from '../../domain/records/diagnostics';
import { Refusal } from '../../domain/refusal';
import { toInstant } from '../../domain/time';
import { ApiFailure } from '../api/api';
import type { Storage } from '../device/storage/storage';
import { KEYS } from '../store/format';
import { NOT_SAVED, readStored } from '../store/json';
import { describeError } from './describeError';

const storedLog = z.object({
  errors: z.array(
    z.object({
      where: z.string(),
      name: z.string(),
      code: z.string().nullable(),
      stack: z.array(z.string()),
      count: z.number(),
      lastAt: z.string(),
    }),
  ),
  sent: z.boolean(),
});

type Log = z.infer<typeof storedLog>;

const EMPTY: Log = { errors: [], sent: true };

/** A rule's "no" and a request's failure are a normal part of the day. A failed write is not. */
const isExpected = (error: unknown) =>
  error instanceof ApiFailure || (error instanceof Refusal && error.code !== NOT_SAVED);

const kindOf = ({ where, name, code, stack }: Omit<PhoneError, 'count' | 'lastAt'>) =>
  [where, name, code, stack[0]].join();

/** The one place that every caught error and crash passes through. None of its calls can fail. */
export function createErrorLog(storage: Storage, now: () => number) {
  const turn = new Mutex();
  let log = EMPTY;

  // Its own failures have nowhere to go, and on a full phone the copy in memory is still sent.
  const inTurn = (step: () => Promise<unknown>) =>
    turn.runExclusive(step).then(
      () => null,
      () => null,
    );
  const save = (next: Log) => storage.set(KEYS.errors, JSON.stringify((log = next)));

  void inTurn(async () => (log = (await readStored(storage, KEYS.errors, storedLog)) ?? EMPTY));

  /** `where` is a fixed name such as `yardMode.save`. Resolves to null once the error is stored. */
  async function note(where: string, error: unknown) {
    if (isExpected(error)) return null;
    return inTurn(() => {
      const described = { where, ...describeError(error) };
      const earlier = log.errors.find((each) => kindOf(each) === kindOf(described));
      const entry = { ...described, count: (earlier?.count ?? 0) + 1, lastAt: toInstant(now()) };
      const others = log.errors.filter((each) => each !== earlier);
      return save({ errors: [entry, ...others].slice(0, ERRORS_KEPT), sent: false });
    });
  }

  return {
    note,
    /** For `.catch`. */
    noting: (where: string) => (error: unknown) => {
      void note(where, error);
      return null;
    },
    unsent: () => (log.sent ? null : log.errors),
    markSent: (errors: PhoneError[]) =>
      inTurn(async () => log.errors === errors && save({ errors, sent: true })),
    clear: () => inTurn(() => save(EMPTY)),
  };
}

export type ErrorLog = ReturnType<typeof createErrorLog>;
