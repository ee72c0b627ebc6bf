import { Mutex } from 'async-mutex';

import type { Operator } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { ApiFailure } from '../api/api';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readJson, removeKeys, writeJson } from '../store/json';
import { openOutbox, type Outbox } from '../sync/outbox';
import { RetryLoop } from '../sync/retryLoop';
import { openWorkspace, type Workspace } from '../sync/workspace';
import { requestSignIn } from './requestSignIn';

interface StoredAccounts {
  signedIn: Operator | null;
  /** Everyone with a token or unsent work on this phone. */
  operatorIds: string[];
}

/** Who is signed in, and the queues of those who signed out with work still to send. */
export function createAccounts(core: Core) {
  const { api, device, stores } = core;
  const outboxes = new Map<string, Outbox>();
  const windDowns = new Map<string, RetryLoop>();
  const switching = new Mutex();
  let workspace: Workspace | null = null;

  const store = (signedIn: Operator | null) =>
    writeJson(device.storage, KEYS.accounts, {
      signedIn,
      operatorIds: [...outboxes.keys()],
    } satisfies StoredAccounts);

  const loops = () => [
    ...[...outboxes.values()].flatMap((outbox) => outbox.loops),
    ...windDowns.values(),
    ...(workspace ? [workspace.pullLoop] : []),
  ];

  /** Nothing holds this token any more, so if the request fails it merely expires. */
  const discard = (token: string) => void api.signOut(token).catch(() => {});

  async function outboxOf(operatorId: string) {
    if (!outboxes.has(operatorId)) outboxes.set(operatorId, await openOutbox(core, operatorId));
    return outboxes.get(operatorId)!;
  }

  async function enter(operator: Operator) {
    workspace = await openWorkspace(core, operator, await outboxOf(operator.id));
    workspace.show();
    stores.account.setState({ operator });
  }

  async function leave() {
    const closing = workspace?.close();
    workspace = null;
    stores.account.setState({ operator: null });
    stores.records.setState(stores.records.getInitialState());
    stores.sync.setState(stores.sync.getInitialState());
    stores.toast.setState({ toast: null });
    await closing;
  }

  function cancelWindDown(operatorId: string) {
    windDowns.get(operatorId)?.stop();
    windDowns.delete(operatorId);
  }

  /** Once the queue is empty, revokes its token and clears its owner off the phone. */
  function windDown(operatorId: string, outbox: Outbox) {
    const loop = new RetryLoop(device.clock, finishIfEmpty, () => {});
    const isSignedOut = () => windDowns.get(operatorId) === loop;
    const isStillLeaving = () => isSignedOut() && outbox.isEmpty();

    /** Nothing pulls now, so the copy goes first: it would show a returning driver an old day. */
    const retireDelivered = () =>
      switching.runExclusive(async () => {
        const delivered = outbox.delivered();
        if (!isSignedOut() || delivered.length === 0) return;
        await device.storage.remove(KEYS.of(operatorId).snapshot);
        await outbox.retire(delivered);
      });

    async function revoke() {
      // Read between sign-ins, so that this can never be the token of a new one.
      const token = await switching.runExclusive(
        async () => isStillLeaving() && outbox.credential.token(),
      );
      if (token) await api.signOut(token);
    }

    async function finishIfEmpty() {
      await retireDelivered();
      if (!isStillLeaving()) return;
      await revoke().catch((error: unknown) => {
        if (!(error instanceof ApiFailure && error.kind === 'unauthorised')) throw error;
      });
      await switching.runExclusive(async () => {
        if (!isStillLeaving()) return;
        await outbox.credential.forget();
        await removeKeys(device.storage, (key) => key.startsWith(KEYS.of(operatorId).all));
        outbox.loops.forEach((each) => each.stop());
        outboxes.delete(operatorId);
        cancelWindDown(operatorId);
        await store(workspace?.operator ?? null);
      });
    }

    windDowns.set(operatorId, loop);
    outbox.listen({ onChange: () => void loop.nudge(), onRecordsAnswered() {} });
    void loop.nudge();
  }

  async function admit(operator: Operator, { credential }: Outbox, token: string) {
    const replaced = await credential.token().catch(() => null);
    // Listed first: if the app dies part-way, the next start finds the token and revokes it.
    if (!workspace) await store(null);
    await credential.replace(token);
    if (replaced) discard(replaced);
    if (workspace) return;
    await store(operator);
    cancelWindDown(operator.id);
    await enter(operator);
  }

  return {
    loops,
    workspace: () => workspace,
    queuedPhotoIds: () => [...outboxes.values()].flatMap((outbox) => outbox.photoIds()),

    signedIn(): Workspace {
      if (!workspace) throw new Refusal('signed_out', 'Sign in first.');
      return workspace;
    },

    open: () =>
      switching.runExclusive(async () => {
        const stored = await readJson<StoredAccounts>(device.storage, KEYS.accounts);
        for (const operatorId of stored?.operatorIds ?? []) await outboxOf(operatorId);
        if (stored?.signedIn) await enter(stored.signedIn);
        for (const [id, outbox] of outboxes) if (id !== stored?.signedIn?.id) windDown(id, outbox);
      }),

    /** Also renews the token of the operator who is already signed in. */
    async signIn(email: string, password: string) {
      const { token, operator } = await requestSignIn(core, email, password);
      await switching.runExclusive(async () => {
        if (workspace && workspace.operator.id !== operator.id) {
          discard(token);
          throw new Refusal(
            'other_operator',
            'That is another driver’s e-mail. Sign out first.',
            'email',
          );
        }
        const outbox = await outboxOf(operator.id);
        try {
          await admit(operator, outbox, token);
        } finally {
          if (!workspace && !windDowns.has(operator.id)) windDown(operator.id, outbox);
          for (const loop of loops()) void loop.restart();
        }
      });
    },

    signOut: () =>
      switching.runExclusive(async () => {
        if (!workspace) return;
        const { operator, outbox } = workspace;
        await store(null);
        await leave();
        windDown(operator.id, outbox);
      }),

    async close() {
      loops().forEach((loop) => loop.stop());
      await workspace?.close();
    },
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
