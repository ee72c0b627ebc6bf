import { setImmediate as nextTurn } from 'node:timers/promises';

import { createVirtualClock } from '../../dev/node/virtualClock';
import { seededChance } from '../../dev/routes/chance';
import { DAY } from '../../domain/time';
import { MONDAY_MORNING } from '../standIn/samples';

const GIVE_UP_AT = MONDAY_MORNING + 7 * DAY;

/** The rarer faults. Seeds take these in turn, so that a few seeds meet them all. */
const HAZARDS = [[], ['restore'], ['damage'], ['refusals'], ['restore', 'damage', 'refusals']];
export const SEEDS_PER_ROUND = HAZARDS.length;

/**
 * Time and chance for one seed. Time stands still while the real backend works, and every answer
 * arrives on a timer, so a seed plays out the same way however busy the machine is.
 */
export function createWorld(seed: number) {
  const clock = createVirtualClock(MONDAY_MORNING);
  const { between, happens } = seededChance(seed);
  const realWork: (() => Promise<void>)[] = [];
  const tally: Record<string, number> = {};

  return {
    clock,
    happens,
    tally,
    hazards: HAZARDS[seed % SEEDS_PER_ROUND],
    violations: [] as string[],
    count: (what: string, by = 1) => void (tally[what] = (tally[what] ?? 0) + by),
    pick: <T>(items: readonly T[]) => items[Math.floor(between(0, items.length))],
    /** Short spans are as likely as long ones, which is what brings out races. */
    span: (least: number, most: number) =>
      Math.round(Math.exp(between(Math.log(least), Math.log(most)))),

    /** Anything that talks to the backend or the database goes through here. */
    really: <T>(work: () => Promise<T>) =>
      new Promise<T>((resolve, reject) => realWork.push(() => work().then(resolve, reject))),

    async run(play: Promise<unknown>) {
      let isOver = false;
      void Promise.allSettled([play]).then(() => (isOver = true));
      for (await nextTurn(); !isOver; await nextTurn()) {
        if (realWork.length > 0) await realWork.shift()!();
        else if (clock.nextDueAt() < GIVE_UP_AT) clock.advanceTo(clock.nextDueAt());
        else throw new Error('A phone has stalled');
      }
      await play;
    },
  };
}

export type World = ReturnType<typeof createWorld>;

export const never = () => new Promise<never>(() => {});
