import { MINUTE, SECOND, toEpochMs, toInstant, type Instant } from '../../../domain/time';
import type { Context } from '../../core/context';
import type { Sql } from '../../core/database';
import { HttpRefusal } from '../../core/errors';
import { sha256 } from './auth.secrets';

const TRIES = 10;
const WINDOW = 15 * MINUTE;

/** Counts a try before it is checked, in PostgreSQL, so that neither haste nor more servers help. */
export async function countAttempt({ sql, now }: Context, email: string) {
  const [count] = await sql.rows<{ attempts: number; endsAt: Instant }>(
    `insert into sign_in_attempts as a values ($1, 1, $3)
     on conflict (email_hash) do update set
       attempts = case when a.window_ends_at > $2 then a.attempts + 1 else 1 end,
       window_ends_at = case when a.window_ends_at > $2 then a.window_ends_at else $3 end
     returning attempts, window_ends_at as "endsAt"`,
    [sha256(email), toInstant(now()), toInstant(now() + WINDOW)],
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

export const clearAttempts = (sql: Sql, email: string) =>
  sql.rows('delete from sign_in_attempts where email_hash = $1', [sha256(email)]);

export const forgetOldAttempts = ({ sql, now }: Context) =>
  sql.rows('delete from sign_in_attempts where window_ends_at < $1', [toInstant(now())]);
