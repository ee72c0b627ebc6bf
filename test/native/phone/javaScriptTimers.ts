import type { VirtualClock } from '../../../dev/node/virtualClock';

/** Puts `Date.now` and `setTimeout` on a virtual clock. A timer that may not run yet waits. */
export function installTimers(clock: VirtualClock, mayRun: () => boolean) {
  const real = { setTimeout, clearTimeout, now: Date.now };
  const waiting = new Set<() => void>();
  const overdue = new Set<() => void>();

  function set(run: () => void, delayMs = 0) {
    function cancel() {
      cancelTimer();
      waiting.delete(cancel);
      overdue.delete(fire);
    }
    function fire() {
      cancel();
      run();
    }
    const cancelTimer = clock.after(delayMs, () => (mayRun() ? fire() : overdue.add(fire)));
    waiting.add(cancel);
    return cancel;
  }

  Object.assign(globalThis, { setTimeout: set, clearTimeout: (cancel?: () => void) => cancel?.() });
  Date.now = clock.now;

  return {
    runOverdue: () => overdue.forEach((fire) => fire()),
    clear: () => waiting.forEach((cancel) => cancel()),
    uninstall() {
      const { now, ...timers } = real;
      Object.assign(globalThis, timers);
      Date.now = now;
    },
  };
}
