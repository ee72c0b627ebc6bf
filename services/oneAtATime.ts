import { Mutex } from 'async-mutex';

type Actions = Record<string, (...args: never[]) => Promise<unknown>>;

/** Each action sees what the one before it stored, so a double tap counts once. */
export function oneAtATime<T extends Actions>(actions: T): T {
  const turn = new Mutex();
  const inTurn = Object.entries(actions).map(([name, action]) => [
    name,
    (...args: never[]) => turn.runExclusive(() => action(...args)),
  ]);
  return Object.fromEntries(inTurn);
}
