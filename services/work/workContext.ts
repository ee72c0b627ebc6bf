import { Refusal } from '../../domain/refusal';
import { asSeenOn, daysLater, daysSince, workingDayOf } from '../../domain/tasks';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import type { Workspace } from '../sync/workspace';
import { createWhereabouts } from './whereabouts';

/** What the actions on tasks, proof, weighs and tickets all need. */
export function createWorkContext(core: Core, accounts: Accounts) {
  const records = core.stores.records.getState;
  const commit: Workspace['commit'] = (...actions) => accounts.signedIn().commit(...actions);

  function workingDay() {
    const { workday, day } = records();
    return workingDayOf(workday, day && daysLater(day, daysSince(day, core.time.now())));
  }

  return {
    ...core,
    workingDay,
    records,
    commit,
    whereabouts: createWhereabouts(core),
    operatorId: () => accounts.signedIn().operator.id,
    token: () => accounts.signedIn().outbox.credential.token(),

    task(taskId: string) {
      const task = records().tasks.get(taskId);
      if (!task) throw new Refusal('no_task', 'This task is no longer on your list.');
      return asSeenOn(task, workingDay());
    },

    /** A driver who has just lost the vehicle can still finish the form they were filling in. */
    vehicleId() {
      const { lastSession } = records().workday;
      if (!lastSession) throw new Refusal('no_vehicle', 'Scan a vehicle first.');
      return lastSession.vehicleId;
    },
  };
}

export type WorkContext = ReturnType<typeof createWorkContext>;
