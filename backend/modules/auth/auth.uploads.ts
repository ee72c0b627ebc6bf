import { Refusal } from '../../../domain/refusal';
import { CLOCK_TOLERANCE, MINUTE, toEpochMs, type Instant } from '../../../domain/time';
import { SIGN_IN_AGAIN } from '../../../domain/wire';
import type { Context, Driver } from '../../core/context';
import { noteClockShift } from './auth.model';

/** Two measurements this close are one error, seen through different delays. */
const SAME_ERROR = MINUTE;

/** What to add to an upload's times: 0 for a sound clock, and one steady amount for a wrong one. */
export async function clockShiftFor({ sql, now }: Context, driver: Driver, sentAt?: Instant) {
  const error = sentAt === undefined ? 0 : Math.round(now() - toEpochMs(sentAt));
  if (driver.clockShiftMs !== 0 && Math.abs(error - driver.clockShiftMs) <= SAME_ERROR) {
    return driver.clockShiftMs;
  }
  if (Math.abs(error) <= CLOCK_TOLERANCE) return 0;
  await noteClockShift(sql, driver.signInId, error);
  return error;
}

/** A token that was cut off may hand in only the work done before. */
export function refuseIfAfterCutOff({ cutOffAt }: Driver, at: Instant) {
  if (cutOffAt !== null && at > cutOffAt) {
    throw new Refusal(
      SIGN_IN_AGAIN,
      'The office has changed this account. Sign in again to send this.',
    );
  }
}
