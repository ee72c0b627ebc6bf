import { Mutex } from 'async-mutex';

import { locksOut } from '../../domain/access';
import type { Operator } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { Core } from '../core';
import type { Outbox } from '../sync/outbox';
import { openWorkspace, type Workspace } from '../sync/workspace';
import { openPhoneQueues, type PhoneQueues } from './phoneQueues';
import { requestPasswordChange, requestSignIn } from './requests';
import { createSignedOut, type SignedOut } from './signedOut';

const DAMAGE_FOUND = 'Some unsent work on this phone was damaged. What is left goes to the office.';

/** Who is signed in, and the queues of those who signed out with work still to send. */
export function createAccounts(core: Core) {
  const { api, errors, stores } = core;
  const switching = new Mutex();
  let phone: { queues: PhoneQueues; signedOut: SignedOut } | null = null;
  /** The signed-in operator's. In a start with no screen it is opened without their workspace. */
  let outbox: Outbox | null = null;
  let workspace: Workspace | null = null;
  let isOpen = false;

  const outboxes = () => phone?.queues.outboxes() ?? [];
  const loops = () => [
    ...outboxes().flatMap((each) => each.loops),
    ...(phone?.signedOut.loops() ?? []),
    ...(workspace ? [workspace.pullLoop] : []),
  ];

  /** One change of driver at a time, and none before the queues have been read. */
  const inTurn = <T>(step: (opened: NonNullable<typeof phone>) => Promise<T>) =>
    switching.runExclusive(async () => {
      if (!phone) {
        const queues = await openPhoneQueues(core, () => void lockOut());
        const { signedIn } = queues.stored();
        outbox = signedIn && (await queues.outboxOf(signedIn.id));
        phone = { queues, signedOut: createSignedOut(core, queues, switching) };
      }
      return step(phone);
    });

  /** Nothing holds this token any more, so if the request fails it merely expires. */
  const discard = (token: string) => void api.signOut(token).catch(() => {});

  /** The office may change a driver's name or e-mail. The next pull makes up for a failed write. */
  const followOperator = (operator: Operator) =>
    void inTurn(async ({ queues }) => {
      const { id, name, email } = queues.stored().signedIn ?? {};
      if (!workspace || id !== operator.id) return;
      if (name === operator.name && email === operator.email) return;
      stores.account.setState({ operator });
      await queues.save({ signedIn: operator }).catch(errors.noting('accounts.rename'));
    });

  async function enter(operator: Operator, own: Outbox) {
    workspace = await openWorkspace(core, operator, own, followOperator);
    outbox = own;
    workspace.show();
    stores.account.setState({ operator, lockOut: null });
  }

  async function leave(signedOut: SignedOut, leaving: Workspace) {
    const closing = leaving.close();
    workspace = outbox = null;
    stores.account.setState({ operator: null });
    stores.records.setState(stores.records.getInitialState());
    stores.sync.setState(stores.sync.getInitialState());
    stores.toast.setState({ toast: null });
    await closing;
    signedOut.add(leaving.outbox);
    for (const loop of leaving.outbox.loops) void loop.schedule();
  }

  const lockOut = (): Promise<void> =>
    inTurn(async ({ queues, signedOut }) => {
      const reason = outbox?.credential.problem();
      const { signedIn } = queues.stored();
      if (!signedIn || !reason || !locksOut(reason)) return;
      const notice = { name: signedIn.name, reason };
      // A full phone is locked out too, and learns it again at its next start.
      await queues
        .save({ signedIn: null, lockOut: notice })
        .catch(errors.noting('accounts.lockOut'));
      stores.account.setState({ lockOut: notice });
      if (workspace) await leave(signedOut, workspace);
      outbox = null;
    });

  function signedIn(): Workspace {
    if (!workspace) throw new Refusal('signed_out', 'Sign in first.');
    return workspace;
  }

  return {
    loops,
    outboxes,
    signedIn,
    outbox: () => outbox,
    workspace: () => workspace,
    listSpare: async () => phone?.queues.listSpare() ?? [],

    /** Enough to record and send. It opens no pulled records, and makes no request. */
    openQueues: () => inTurn(async () => {}),

    open: () =>
      inTurn(async ({ queues, signedOut }) => {
        if (isOpen) return;
        const { signedIn: operator, lockOut: notice } = queues.stored();
        // Stray files only take up room, and the next start sweeps again.
        await queues.sweepPhotos().catch(errors.noting('photos.sweep'));
        if (operator && outbox) await enter(operator, outbox);
        else if (notice) stores.account.setState({ lockOut: notice });
        for (const each of outboxes()) if (each !== outbox) signedOut.add(each);
        if (queues.foundDamage)
          stores.toast.setState({ toast: { tone: 'danger', text: DAMAGE_FOUND } });
        isOpen = true;
      }),

    /** Also renews the token of the operator who is already signed in. */
    async signIn(email: string, password: string) {
      const { token, operator } = await requestSignIn(core, email, password);
      await inTurn(async ({ queues, signedOut }) => {
        if (workspace && workspace.operator.id !== operator.id) {
          if (workspace.operator.email !== operator.email) {
            discard(token);
            const message = 'That is another driver’s e-mail. Sign out first.';
            throw new Refusal('other_operator', message, 'email');
          }
          // The office has added this driver anew, after a restore lost their account.
          await leave(signedOut, workspace);
        }
        const own = await queues.outboxOf(operator.id);
        try {
          const replaced = await own.credential.find().catch(errors.noting('token.read'));
          // Listed first: if the app dies part-way, the next start finds the token and revokes it.
          if (!workspace) await queues.save({ signedIn: null });
          await own.credential.replace(token);
          if (replaced) discard(replaced);
          if (workspace) return;
          await queues.save({ signedIn: operator, lockOut: null });
          signedOut.remove(own);
          await enter(operator, own);
        } finally {
          if (!workspace) signedOut.add(own);
          own.forgetFailures();
          for (const loop of loops()) void loop.restart();
        }
      });
    },

    signOut: () =>
      inTurn(async ({ queues, signedOut }) => {
        if (!workspace) return;
        await queues.save({ signedIn: null });
        await leave(signedOut, workspace);
      }),

    leaveWorkOf: async (operatorId: string) => phone?.signedOut.leaveWorkOf(operatorId, signedIn()),

    changePassword: async (current: string, next: string) =>
      requestPasswordChange(core, signedIn().outbox.credential, current, next),

    async close() {
      loops().forEach((loop) => loop.stop());
      await workspace?.close();
    },
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
