import type { NewsCheck } from '../sync/newsCheck';

/** Any other end to a driver's day leaves a record, which has its own strip and chime. */
export const workdayNews: NewsCheck = (before, after) => {
  if (before.workday.shift && !after.workday.shift && !after.shifts.has(before.workday.shift.id)) {
    const text = 'The office moved your shift to another driver. Hours and tracking have stopped.';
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
