import { MINUTE, SECOND, toEpochMs, toInstant, type Instant } from '../../../domain/time';
import type { Context } from '../../core/context';
import type { Sql } from '../../core/database';
import { HttpRefusal } from '../../core/errors';
import { sha256 } from '../../core/tokens';

const TRIES = 10;
const WINDOW = 15 * MINUTE;

/** A phone that the driver has used before has tries of its own. All others share the e-mail's. */
export interface Guesser {
  email: string;
  knownDevice?: Buffer;
}

const keyOf = ({ email, knownDevice }: Guesser) => [sha256(email), knownDevice ?? ''];

/** SQL for when the e-mail of the operator `r` may be tried again, if its tries are used up. */
export const LOCKED_OUT_UNTIL = `select window_ends_at from sign_in_attempts
  where email_hash = sha256(convert_to(r.email, 'UTF8')) and device_hash = '' and attempts >= ${TRIES}`;

/** Counts a try before it is checked, in PostgreSQL, so that neither haste nor more servers help. */
export async function countAttempt({ sql, now }: Context, guesser: Guesser) {
  const [count] = await sql.rows<{ attempts: number; endsAt: Instant }>(
    `insert into sign_in_attempts as a (email_hash, device_hash, attempts, window_ends_at)
     values ($1, $2, 1, $4)
     on conflict (email_hash, device_hash) do update set
       attempts = case when a.window_ends_at > $3 then a.attempts + 1 else 1 end,
       window_ends_at = case when a.window_ends_at > $3 then a.window_ends_at else $4 end
     returning attempts, window_ends_at as "endsAt"`,
    [...keyOf(guesser), toInstant(now()), toInstant(now() + WINDOW)],
  );
  if (count!.attempts <= TRIES) return;
  const wait = toEpochMs(count!.endsAt) - now();
  throw new HttpRefusal(
    429,
    'too_many_tries',
    `Too many tries. Wait ${Math.ceil(wait / MINUTE)} min, or ask the office to reset your password.`,
    Math.ceil(wait / SECOND),
  );
}

export const clearAttempts = (sql: Sql, guesser: Guesser) =>
  sql.rows(
    'delete from sign_in_attempts where email_hash = $1 and device_hash = $2',
    keyOf(guesser),
  );

export const liftLockOuts = (sql: Sql, email: string) =>
  sql.rows('delete from sign_in_attempts where email_hash = $1', [sha256(email)]);

export const forgetOldAttempts = ({ sql, now }: Context) =>
  sql.rows('delete from sign_in_attempts where window_ends_at < $1', [toInstant(now())]);
