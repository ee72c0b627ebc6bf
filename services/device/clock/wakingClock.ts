import type { Clock } from './clock';

/**
 * Android runs no JavaScript timers in the background, though it still hands over readings and
 * Bluetooth adverts. Each of those calls `runOverdue`.
 */
export function createWakingClock(base: Clock) {
  const timers = new Set<{ setAt: number; delayMs: number; fire(): void }>();

  return {
    now: base.now,

    after(delayMs: number, run: () => void) {
      function cancel() {
        cancelBase();
        timers.delete(timer);
      }
      function fire() {
        cancel();
        run();
      }
      const timer = { setAt: base.now(), delayMs, fire };
      const cancelBase = base.after(delayMs, fire);
      timers.add(timer);
      return cancel;
    },

    runOverdue() {
      // Absolute, since clocks get set back.
      for (const timer of [...timers])
        if (timers.has(timer) && Math.abs(base.now() - timer.setAt) >= timer.delayMs) timer.fire();
    },
  };
}

export type WakingClock = ReturnType<typeof createWakingClock>;
