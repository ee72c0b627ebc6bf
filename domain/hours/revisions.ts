import { voidShift } from './deriveShifts';
import { deriveWorkdays } from './deriveWorkdays';
import type { Facts } from './facts';

export interface Revision<T> {
  before: T | undefined;
  after: T;
}

export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export function paired<T extends { id: string }>(before: T[], after: T[]): Revision<T>[] {
  const known = new Map(before.map((each) => [each.id, each]));
  return after.map((each) => ({ before: known.get(each.id), after: each }));
}

export const isRevised = <T>({ before, after }: Revision<T>) => !isSame(before, after);

export const bothStates = <T>({ before, after }: Revision<T>) =>
  before ? [before, after] : [after];

/**
 * The shifts and sessions that new facts change. Phone and server each derive from only a stretch
 * of history, and leaving the rest alone is what makes the edges of that stretch harmless.
 */
export function revisionsBetween(oldFacts: Facts, newFacts: Facts) {
  const [before, after] = [deriveWorkdays(oldFacts), deriveWorkdays(newFacts)];
  const remaining = new Set(after.shifts.map(({ id }) => id));
  const mergedAway = before.shifts.filter(({ id }) => !remaining.has(id)).map(voidShift);
  return {
    before,
    after,
    shifts: paired(before.shifts, [...after.shifts, ...mergedAway]).filter(isRevised),
    sessions: paired(before.sessions, after.sessions).filter(isRevised),
  };
}

export type Revisions = ReturnType<typeof revisionsBetween>;
