import { sortedBy } from '../collections';
import { flagsWhere } from '../flags/workday';
import type { Break } from '../records';
import { earlierOf, laterOf, type Instant } from '../time';
import type { BreakFacts, ShiftCorrections } from './facts';

export type StartedBreak = BreakFacts & { start: Instant };

export const isStarted = (each: BreakFacts): each is StartedBreak => each.start !== undefined;

/** The office's list replaces the breaks begun by then. The driver may end one that it left open. */
export function correctedBreaks(
  breaks: StartedBreak[],
  correction: ShiftCorrections['breaks'],
  given: BreakFacts[],
): StartedBreak[] {
  if (!correction) return breaks;
  const listed = correction.value.map(({ id, start, end }) =>
    end ? { id, start, end } : { ...given.find((each) => each.id === id), id, start },
  );
  return [...listed, ...breaks.filter(({ start }) => start > correction.upTo)];
}

function endOf({ start, end, trueEnd }: StartedBreak) {
  const given = trueEnd ? earlierOf(trueEnd.value, trueEnd.at) : end;
  return given ? laterOf(start, given) : null;
}

/** A shift's breaks, in order and cut to its times, with the flags that they earn it. */
export function breaksWithin(started: StartedBreak[], clockIn: Instant, clockOut: Instant | null) {
  const taken = sortedBy(started, ({ start, id }) => start + id).filter(
    (each) => each.start <= (clockOut ?? each.start) && (endOf(each) ?? clockIn) >= clockIn,
  );
  const breaks = taken.map((each): Break => {
    const end = endOf(each) ?? clockOut;
    return {
      id: each.id,
      start: laterOf(each.start, clockIn),
      end: end && earlierOf(end, clockOut ?? end),
    };
  });
  const flags = flagsWhere({
    break_changed: taken.some(({ trueEnd }) => trueEnd),
    break_left_open: clockOut && taken.some(({ end }) => !end),
  });
  return { breaks, flags };
}
