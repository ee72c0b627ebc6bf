import type { Accounts } from '../account/accounts';

/** Drives every queue on the phone at once. Each call resolves when all have done what they can. */
export function createSyncControl(accounts: Accounts) {
  async function settled() {
    const runs = () => accounts.loops().map((loop) => loop.idle);
    let awaited: Promise<void>[] = [];
    // One loop's success starts another, so wait until a pass finds no new run.
    while (runs().some((run) => !awaited.includes(run))) await Promise.all((awaited = runs()));
  }

  return {
    settled,

    /** For when timers cannot be trusted: does whatever has fallen due. */
    catchUp() {
      accounts.workspace()?.pullIfDue();
      for (const loop of accounts.loops()) if (loop.trouble) void loop.nudge();
      return settled();
    },

    hurry() {
      for (const loop of accounts.loops()) void loop.hurry();
      return settled();
    },

    /** Tries everything now, refused items included. */
    retryAll() {
      accounts.workspace()?.outbox.forgetRefusals();
      for (const loop of accounts.loops()) void loop.restart();
      return settled();
    },
  };
}
