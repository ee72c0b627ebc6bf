import type { Reading } from '../domain/position/reading';
import { SECOND } from '../domain/time';
import type { Device } from './device/device';
import type { StartUp } from './startUp';
import type { createSyncControl } from './sync/syncControl';
import { resultWithin } from './time/timers';
import type { Tracker } from './tracking/tracker';

/** Android ends a location task after 15 s. */
const UPLOAD_WINDOW = 10 * SECOND;

interface Parts {
  startUp: StartUp;
  tracker: Tracker;
  sync: ReturnType<typeof createSyncControl>;
}

/** Answers what the system sends the app: readings, a return to the front, a background run, signal. */
export function followSystem(device: Device, { startUp, tracker, sync }: Parts) {
  const { clock, lifecycle, location, network } = device;

  async function syncNow() {
    if (await startUp.open()) await sync.runNow();
  }

  async function refreshAll() {
    if (await startUp.open()) await Promise.all([tracker.refresh(), sync.runNow()]).then(sync.idle);
  }

  /** Resolves to whether the stored data could be read. After a failure, calling it tries again. */
  function open() {
    void refreshAll();
    return startUp.open();
  }

  /** The pulled records are opened only if the tracker cannot tell without them. */
  const findSession = async () =>
    (await startUp.openQueues()) && (tracker.session() !== null || startUp.open());

  async function takeReadings(readings: Reading[]) {
    if (!tracker.session() && !(await findSession())) return;
    // An app that stays alive uploads in its own time: a task kept open uses up Android's quota.
    if (!lifecycle.isHeadless()) return tracker.deliver(readings);

    // With no socket, only a pull shows that another driver has taken the vehicle.
    const pulls = tracker.session()?.takeTurnToPull();
    await tracker.deliver(readings);
    await resultWithin(clock, UPLOAD_WINDOW, pulls ? syncNow() : sync.idle());
  }

  const subscriptions = [
    location.onReadings(takeReadings),
    lifecycle.onForeground(refreshAll),
    lifecycle.onBackgroundRun(refreshAll),
    network.watch((connected) => void (connected && !lifecycle.isHeadless() && syncNow())),
  ];
  if (!lifecycle.isHeadless()) void open();
  return { open, close: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
