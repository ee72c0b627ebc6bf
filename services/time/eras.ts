import { sortedBy } from '../../domain/collections';
import { CLOCK_TOLERANCE } from '../../domain/time';

const BREAKS_KEPT = 200;
const CORRECTIONS_KEPT = 20;

/**
 * An era is a stretch in which the app saw the phone's clock run without a break, so all of its
 * stamps are wrong by the same amount. Each queued item keeps the number of its era.
 */
export interface Eras {
  current: number;
  /** The server's time has been seen in this era or since, so the errors up to it are known. */
  checked: number;
  /** What began each era since then: the clock's step across the time that nobody watched it. */
  breaks: { era: number; stepMs: number }[];
  corrections: { from: number; to: number; byMs: number }[];
}

export const FIRST_ERA: Eras = { current: 0, checked: 0, breaks: [], corrections: [] };

export function afterBreak(eras: Eras, stepMs: number): Eras {
  const era = eras.current + 1;
  return { ...eras, current: era, breaks: [...eras.breaks, { era, stepMs }].slice(-BREAKS_KEPT) };
}

export const afterCheck = (eras: Eras): Eras => ({ ...eras, checked: eras.current, breaks: [] });

/** With no break to blame more than another, all take the same correction, so durations hold. */
function firstWrongEra({ breaks, checked, current }: Eras, byMs: number) {
  const couldHideIt = breaks.filter(({ stepMs }) =>
    byMs < 0 ? stepMs >= -byMs - CLOCK_TOLERANCE : stepMs < 0,
  );
  const [likeliest] = sortedBy(couldHideIt, ({ stepMs }) => stepMs);
  return likeliest?.era ?? Math.min(checked + 1, current);
}

export function afterCorrection(eras: Eras, byMs: number): Eras {
  const correction = { from: firstWrongEra(eras, byMs), to: eras.current, byMs };
  const corrections = [...eras.corrections, correction].slice(-CORRECTIONS_KEPT);
  return { ...eras, current: eras.current + 1, corrections };
}

/** What must be added to an era's stamps, as far as is known. */
export const errorOf = ({ corrections }: Eras, era: number) =>
  corrections.reduce((sum, { from, to, byMs }) => (from <= era && era <= to ? sum + byMs : sum), 0);
