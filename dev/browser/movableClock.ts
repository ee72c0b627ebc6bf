import type { Clock } from '../../services/device/clock/clock';
import { systemClock } from '../../services/device/clock/systemClock';
import type { Unsubscribe } from '../../services/device/unsubscribe';

export interface MovableClock extends Clock {
  /** Jumps to this far ahead of the real time, and fires the timers that fall due, oldest first. */
  setAhead(aheadMs: number): void;
}

interface Timer {
  dueAt: number;
  run(): void;
  disarm?: Unsubscribe;
}

export function createMovableClock(initialAheadMs: number): MovableClock {
  let aheadMs = initialAheadMs;
  const timers = new Set<Timer>();
  const now = () => systemClock.now() + aheadMs;

  function remove(timer: Timer): boolean {
    timer.disarm?.();
    return timers.delete(timer);
  }

  function fire(timer: Timer) {
    if (remove(timer)) timer.run();
  }

  function arm(timer: Timer) {
    timer.disarm?.();
    timer.disarm = systemClock.after(timer.dueAt - now(), () => fire(timer));
  }

  return {
    now,
    after(delayMs, run) {
      const timer = { dueAt: now() + delayMs, run };
      timers.add(timer);
      arm(timer);
      return () => void remove(timer);
    },
    setAhead(nextAheadMs) {
      aheadMs = nextAheadMs;
      for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) {
        if (timer.dueAt <= now()) fire(timer);
        else arm(timer);
      }
    },
  };
}
