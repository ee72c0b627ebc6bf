import type { NewsCheck } from '../sync/newsCheck';

/** What stops a driver's day is no toast: it has a strip that stays, and a chime of its own. */
export const workdayNews: NewsCheck = (before, after) => {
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
