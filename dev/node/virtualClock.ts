import type { Clock } from '../../services/device/clock/clock';

interface Timer {
  dueAt: number;
  run(): void;
}

/** A clock that moves only when told to. */
export function createVirtualClock(startMs: number) {
  const timers = new Set<Timer>();
  let now = startMs;

  function nextDueBy(time: number) {
    let next: Timer | undefined;
    for (const timer of timers)
      if (timer.dueAt <= time && timer.dueAt < (next?.dueAt ?? Infinity)) next = timer;
    return next;
  }

  /** Fires the timers that fall due on the way, each at its own time. It never moves backwards. */
  function advanceTo(time: number) {
    for (let timer = nextDueBy(time); timer; timer = nextDueBy(time)) {
      timers.delete(timer);
      now = Math.max(now, timer.dueAt);
      timer.run();
    }
    now = Math.max(now, time);
  }

  const clock: Clock = {
    now: () => now,
    after(delayMs, run) {
      const timer = { dueAt: now + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };
  return {
    ...clock,
    advanceTo,
    advance: (byMs: number) => advanceTo(now + byMs),
    nextDueAt: () => nextDueBy(Infinity)?.dueAt ?? Infinity,
    sleep: (ms: number) => new Promise<void>((resolve) => clock.after(ms, resolve)),
  };
}

export type VirtualClock = ReturnType<typeof createVirtualClock>;
