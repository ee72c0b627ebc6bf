import { recentShifts } from '../../domain/shifts';
import { toEpochMs } from '../../domain/time';
import { ago } from '../../utils/format';
import type { NewsCheck } from '../sync/newsCheck';

/** Any other end to a driver's day leaves a record, which has its own strip and chime. */
export const workdayNews: NewsCheck = (before, after) => {
  const now = after.holdings.vehiclesAt;
  const moved = now && recentShifts(before.shifts, now).find(({ id }) => !after.shifts.has(id));
  if (moved) {
    const text = moved.clockOut
      ? `The office moved your shift of ${ago(moved.clockIn, toEpochMs(now))} to another driver.`
      : 'The office moved your shift to another driver. Hours and tracking have stopped.';
    return { tone: 'warning', text };
  }
  const wasCorrected = [...before.shifts.values()].some(
    ({ id, corrections = [] }) =>
      (after.shifts.get(id)?.corrections?.length ?? 0) > corrections.length,
  );
  // Ending a shift is stored as a correction too.
  const hasJustEnded = before.workday.session && !after.workday.session;
  return wasCorrected && !hasJustEnded
    ? { tone: 'success', text: 'The office has corrected your hours.' }
    : null;
};
