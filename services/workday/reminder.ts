import { needsSettling } from '../../domain/workday';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';

/** Chimes once when a shift needs settling. Readings drive it, since they reach a locked phone. */
export function remindOfLongShift({ device, stores, time }: Core): Unsubscribe {
  let wasDue = false;
  return stores.tracking.subscribe(({ started }) => {
    const isDue = started && needsSettling(stores.records.getState().workday, time.now());
    if (isDue && !wasDue) device.alerts.chime();
    wasDue = isDue;
  });
}
