import { systemClock } from './clock/systemClock';

/** Stops waiting for a native call that may never answer. The call itself carries on. */
export function waitAtMost(limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelLimit = systemClock.after(limitMs, resolve);
    void work.then(() => resolve(), reject).finally(cancelLimit);
  });
}
