import { createStore } from 'zustand/vanilla';

import type { Clock } from '../services/device/clock/clock';
import type { LocalNotification } from '../services/device/notifications/notifications';
import type { Unsubscribe } from '../services/device/unsubscribe';

/** The system's side of local notifications, for the stand-in phones. It outlives the app. */
export function createNotificationCentre(clock: Clock, isAppInFront: () => boolean) {
  const tray = createStore(() => ({
    shown: [] as LocalNotification[],
    /** Every one that has come, in order. */
    history: [] as LocalNotification[],
  }));
  const waiting = new Map<string, Unsubscribe>();
  const without = (id: string) => tray.getState().shown.filter((each) => each.id !== id);

  function unschedule(id: string) {
    waiting.get(id)?.();
    waiting.delete(id);
  }

  function show(notification: LocalNotification) {
    if (isAppInFront()) return;
    tray.setState(({ history }) => ({
      shown: [...without(notification.id), notification],
      history: [...history, notification],
    }));
  }

  async function schedule(notification: LocalNotification, delayMs = 0) {
    unschedule(notification.id);
    if (delayMs <= 0) return show(notification);
    const cancelTimer = clock.after(delayMs, () => {
      waiting.delete(notification.id);
      show(notification);
      if (notification.repeats) void schedule(notification, delayMs);
    });
    waiting.set(notification.id, cancelTimer);
  }

  async function cancel(id: string) {
    unschedule(id);
    tray.setState({ shown: without(id) });
  }

  return {
    tray,
    schedule,
    cancel,
    shown: () => tray.getState().shown,
    history: () => tray.getState().history,
    waiting: () => [...waiting.keys()],
  };
}
