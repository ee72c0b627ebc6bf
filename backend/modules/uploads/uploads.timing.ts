import { linksOf, WORKDAY_CHANGES, type Change } from '../../../domain/changes';
import type { FlagName } from '../../../domain/flags';
import { shiftedChange } from '../../../domain/replay/shiftedChange';
import { CLOCK_TOLERANCE, DAY, toEpochMs, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import { raiseFlag } from '../flags/flags.model';
import { refuseIfAfterCutOff } from './uploads.cutOff';

/** What is known of the clock that stamped an upload. */
export interface UploadClock {
  shiftMs: number;
  unchecked?: boolean;
}

export const isLongAgo = (at: Instant, now: Instant) => toEpochMs(now) - toEpochMs(at) > 7 * DAY;

/**
 * The change at the time that it counts for. Doubts about that time are flagged here, before the
 * change is applied, so that the events which it sends carry them.
 */
export async function timedChange(
  write: Write,
  driver: Driver,
  asSent: Change,
  { shiftMs, unchecked }: UploadClock,
): Promise<Change> {
  const shifted = shiftedChange(asSent, shiftMs);
  const inFuture = toEpochMs(shifted.at) - toEpochMs(write.now) > CLOCK_TOLERANCE;
  const change = inFuture ? { ...shifted, at: write.now } : shifted;
  refuseIfAfterCutOff(driver, shifted.at);

  const doubts: [FlagName, unknown][] = [
    ['clock', shiftMs],
    // Only hours, or a day with no signal would flag each of its tasks and photos.
    ['clock_unchecked', unchecked && !shiftMs && change.type in WORKDAY_CHANGES],
    ['future', inFuture],
    ['late', isLongAgo(change.at, write.now)],
    ['after_cut_off', driver.cutOffAt],
  ];
  const { kind, id } = linksOf(change);
  for (const [name] of doubts.filter(([, applies]) => applies)) {
    if (kind) await raiseFlag(write, kind, id, name);
    // A scan is also a clock-in.
    if (change.type === 'session.start')
      await raiseFlag(write, 'shifts', change.data.shiftId, name);
  }
  return change;
}
