import { CLOCK_TOLERANCE, MINUTE, toEpochMs, type Instant } from '../../../domain/time';
import type { Context, Driver } from '../../core/context';

/** Two measurements this close are one error, seen through different delays. */
const SAME_ERROR = MINUTE;

/** What to add to an upload's times: 0 for a sound clock, and one steady amount for a wrong one. */
export async function clockShiftFor({ sql, now }: Context, driver: Driver, sentAt?: Instant) {
  const error = sentAt === undefined ? 0 : Math.round(now() - toEpochMs(sentAt));
  if (driver.clockShiftMs !== 0 && Math.abs(error - driver.clockShiftMs) <= SAME_ERROR) {
    return driver.clockShiftMs;
  }
  if (Math.abs(error) <= CLOCK_TOLERANCE) return 0;
  await sql.rows('update sign_ins set clock_shift_ms = $2 where id = $1', [driver.signInId, error]);
  return error;
}
