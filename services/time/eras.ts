import { sortedBy } from '../../domain/collections';
import { CLOCK_TOLERANCE } from '../../domain/time';

const KEPT = 200;

/**
 * An era is a stretch in which the app saw the phone's clock run without a break, so all of its
 * stamps are wrong by the same amount. Each queued item keeps the number of its era.
 */
export const FIRST_ERA = {
  current: 0,
  /** The latest era in which the server's time was seen. */
  checked: 0,
  /** What began each era since then: the clock's step across the time that nobody watched it. */
  breaks: [] as { era: number; stepMs: number }[],
  corrections: [] as { from: number; to: number; byMs: number }[],
  /** Eras that never saw the server's time. A clock that was set and put right looks no different. */
  unchecked: [] as number[],
};

type Eras = typeof FIRST_ERA;

export function afterBreak(eras: Eras, stepMs: number): Eras {
  const era = eras.current + 1;
  return { ...eras, current: era, breaks: [...eras.breaks, { era, stepMs }].slice(-KEPT) };
}

/** An error goes back to the shortest break that could hide it, or else to the last check. */
export function afterCheck({ current: to, checked, breaks, ...eras }: Eras, byMs: number): Eras {
  const [cause] = sortedBy(breaks, ({ stepMs }) => stepMs).filter(({ stepMs }) =>
    byMs < 0 ? stepMs >= -byMs - CLOCK_TOLERANCE : stepMs < 0,
  );
  const found = byMs ? [{ from: cause?.era ?? Math.min(checked + 1, to), to, byMs }] : [];
  return {
    current: to + found.length,
    checked: to + found.length,
    breaks: [],
    corrections: [...eras.corrections, ...found].slice(-KEPT),
    unchecked: [...eras.unchecked, ...breaks.slice(0, -1).map(({ era }) => era)].slice(-KEPT),
  };
}

/** What must be added to an era's stamps, as far as is known. */
export const errorOf = ({ corrections }: Eras, era: number) =>
  corrections.reduce((sum, { from, to, byMs }) => (from <= era && era <= to ? sum + byMs : sum), 0);
