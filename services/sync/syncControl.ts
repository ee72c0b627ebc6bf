import type { Accounts } from '../account/accounts';
import { explainFailure } from '../api/explainFailure';
import type { Core } from '../core';

/** Drives every queue on the phone at once. Each call resolves when all have done what they can. */
export function createSyncControl(accounts: Accounts, { api, device }: Core) {
  async function idle() {
    const runs = () => accounts.loops().map((loop) => loop.idle);
    let awaited: Promise<void>[] = [];
    // One loop's success starts another, so wait until a pass finds no new run.
    while (runs().some((run) => !awaited.includes(run))) await Promise.all((awaited = runs()));
  }

  return {
    idle,

    runNow() {
      for (const loop of accounts.loops()) void loop.runNow();
      return idle();
    },

    /** Drops any request that hangs, and tries everything afresh, failed items included. */
    retryAll() {
      api.abortRequests();
      for (const outbox of accounts.outboxes()) outbox.forgetFailures();
      for (const loop of accounts.loops()) void loop.restart();
      return idle();
    },

    leaveWorkOf: (operatorId: string) =>
      accounts.leaveWorkOf(operatorId).catch(explainFailure(device, 'This')),

    async leaveFailed() {
      await accounts.signedIn().outbox.leaveFailed().catch(explainFailure(device, 'This'));
    },
  };
}
