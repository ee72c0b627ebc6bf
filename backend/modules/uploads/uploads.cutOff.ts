import { WORK_AFTER_CUT_OFF } from '../../../domain/access';
import { Refusal } from '../../../domain/refusal';
import { toEpochMs, type Instant } from '../../../domain/time';
import { SIGN_IN_AGAIN } from '../../../domain/wire';
import type { Driver } from '../../core/context';

export function refuseIfAfterCutOff({ cutOffAt }: Driver, at: Instant) {
  if (cutOffAt !== null && toEpochMs(at) - toEpochMs(cutOffAt) > WORK_AFTER_CUT_OFF) {
    throw new Refusal(
      SIGN_IN_AGAIN,
      'The office has changed this account. Sign in again to send this.',
    );
  }
}
