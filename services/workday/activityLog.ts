import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { NO_ACTIVITY, startOfMinute, type Activity } from '../../domain/activity';
import { droveOffAt, findDeparture } from '../../domain/forgottenBreak';
import { isIdle, unansweredDoubt } from '../../domain/forgottenShift';
import { openBreak } from '../../domain/shifts';
import { toEpochMs } from '../../domain/time';
import type { TrackingState } from '../../stores/trackingStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';
import { startReminders } from './reminders';

const instant = z.iso.datetime().nullable();
const storedActivity = z.object({
  activeAt: instant,
  movedAt: instant,
  droveOffAt: instant,
  stayedOnBreakAt: instant,
});

function update({ stores }: Core, changes: Partial<Activity>) {
  const next = { ...stores.activity.getState(), ...changes };
  if (!shallow(next, stores.activity.getState())) stores.activity.setState(next);
}

/** Once a shift is in doubt only the driver's answer counts, or the drive to work would clear it. */
export function noteActivity(core: Core) {
  const { workday } = core.stores.records.getState();
  const [activity, now] = [core.stores.activity.getState(), core.time.now()];
  // A run with no screen tracks without opening the records, so it may not know of the shift.
  const inDoubt = workday.shift ? unansweredDoubt(workday, activity, now) : isIdle(activity, now);
  if (!inDoubt) update(core, { activeAt: startOfMinute(now) });
}

/** Keeps `stores.activity` across restarts, and reminds a driver of what they have left running. */
export function createActivityLog(core: Core) {
  const { device, errors, stores } = core;

  function noteMovement({ moving, latest }: TrackingState, before: TrackingState) {
    if (!moving || !latest || latest === before.latest) return;
    noteActivity(core);
    update(core, { movedAt: startOfMinute(toEpochMs(latest.at)) });
  }

  /** Once found it is kept, since the driver may answer after the trail has gone. */
  function noteDeparture({ trail }: TrackingState, before: TrackingState) {
    const { shift } = stores.records.getState().workday;
    const activity = stores.activity.getState();
    const rest = shift && openBreak(shift);
    if (!rest || trail === before.trail || droveOffAt(activity, shift)) return;
    const fixes = trail.map(({ fix }) => fix);
    update(core, { droveOffAt: findDeparture(fixes, rest.start, activity) });
  }

  const save = (activity: Activity) =>
    writeJson(device.storage, KEYS.activity, activity).catch(errors.noting('activity.save'));

  let subscriptions: (() => void)[] = [];
  const close = () => subscriptions.forEach((unsubscribe) => unsubscribe());

  return {
    close,
    noteTap: () => noteActivity(core),

    async load() {
      close();
      const stored = await readStored(device.storage, KEYS.activity, storedActivity);
      stores.activity.setState(stored ?? NO_ACTIVITY);
      subscriptions = [
        stores.tracking.subscribe(noteMovement),
        stores.tracking.subscribe(noteDeparture),
        stores.activity.subscribe(save),
        ...startReminders(core),
      ];
    },
  };
}
