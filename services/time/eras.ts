import { z } from 'zod';

import { sortedBy } from '../../domain/collections';
import { CLOCK_TOLERANCE } from '../../domain/time';

const KEPT = 200;

/**
 * An era is a stretch in which the app saw the phone's clock run without a break, so all of its
 * stamps are wrong by the same amount. Each queued item keeps the number of its era.
 */
export const storedEras = z.object({
  current: z.number(),
  /** The latest era in which the server's time was seen. */
  checked: z.number(),
  /** What began each era since then: the clock's step across the time that nobody watched it. */
  breaks: z.array(z.object({ era: z.number(), stepMs: z.number() })),
  corrections: z.array(z.object({ from: z.number(), to: z.number(), byMs: z.number() })),
  /** Eras that never saw the server's time. A clock that was set and put right looks no different. */
  unchecked: z.array(z.number()).default([]),
});
type Eras = z.infer<typeof storedEras>;

export const FIRST_ERA = storedEras.parse({ current: 0, checked: 0, breaks: [], corrections: [] });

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
