import type { Clock } from '../device/clock/clock';
import type { Unsubscribe } from '../device/unsubscribe';

/** Absolute, so that a clock which is set back cannot put anything off. */
export const timeSince = (clock: Clock, time: number) => Math.abs(clock.now() - time);

/** The work's result, or null if it fails or is late. Late work carries on unheard. */
export function resultWithin<T>(
  clock: Clock,
  limitMs: number,
  work: Promise<T>,
): Promise<T | null> {
  return new Promise((resolve) => {
    const cancel = clock.after(limitMs, () => resolve(null));
    void work.then(resolve, () => resolve(null)).finally(cancel);
  });
}

export function every(clock: Clock, intervalMs: number, run: () => void): Unsubscribe {
  let cancel: Unsubscribe;
  const schedule = () => {
    cancel = clock.after(intervalMs, () => {
      schedule();
      run();
    });
  };
  schedule();
  return () => cancel();
}
