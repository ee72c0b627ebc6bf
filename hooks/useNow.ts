import { useCallback, useEffect, useReducer, useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { SECOND } from '../domain/time';
import { every } from '../services/time/timers';

const USUAL_TICK = 10 * SECOND;

function useTicks(intervalMs: number) {
  const { clock, lifecycle } = useServices().device;
  return useCallback(
    (tick: () => void) => {
      const subscriptions = [every(clock, intervalMs, tick), lifecycle.onForeground(tick)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [clock, lifecycle, intervalMs],
  );
}

/** The app's corrected time. The component redraws at least this often. */
export function useNow(intervalMs = USUAL_TICK): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const onTick = useTicks(intervalMs);
  useEffect(() => onTick(redraw), [onTick]);
  return useServices().now();
}

/** Something that follows from the time. The component redraws only when it changes. */
export function useFromTime<T extends boolean | number | string | null>(
  derive: (now: number) => T,
): T {
  const { now } = useServices();
  return useSyncExternalStore(useTicks(USUAL_TICK), () => derive(now()));
}
