import type { Mutex } from 'async-mutex';

import { Refusal } from '../../domain/refusal';
import { MINUTE } from '../../domain/time';
import type { WaitingWork } from '../../stores/accountStore';
import { ApiFailure } from '../api/api';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { removeKeys } from '../store/json';
import type { Outbox } from '../sync/outbox';
import { RetryLoop } from '../sync/retryLoop';
import type { Workspace } from '../sync/workspace';
import type { PhoneQueues } from './phoneQueues';

const RESTORE_CHECKED_EVERY = 30 * MINUTE;
const ORPHANED = { code: 'orphaned', message: 'Its driver could not sign in to send this.' };

const needsSignIn = ({ loops }: Outbox) =>
  loops.some(({ trouble }) => trouble === 'needs_password');

/**
 * Looks after the queues of drivers who have signed out. Each is sent, then its token is revoked,
 * and once its copy of sent work has expired its owner is cleared off the phone.
 */
export function createSignedOut(core: Core, queues: PhoneQueues, switching: Mutex) {
  const { api, device, errors, stores, time } = core;
  const loops = new Map<Outbox, RetryLoop>();

  const driverOf = (operatorId: string) =>
    queues.stored().drivers.find(({ id }) => id === operatorId) ?? null;

  function waitingIn(outbox: Outbox): WaitingWork | [] {
    const { operatorId } = outbox.credential;
    const { unsynced, telemetryWaiting } = outbox.status();
    const records = unsynced.length + outbox.countToLeave();
    if (records + telemetryWaiting === 0) return [];
    return {
      operatorId,
      driver: driverOf(operatorId),
      records,
      positions: telemetryWaiting,
      needsSignIn: needsSignIn(outbox),
    };
  }
  const show = () => stores.account.setState({ waitingWork: [...loops.keys()].flatMap(waitingIn) });

  function remove(outbox: Outbox) {
    loops.get(outbox)?.stop();
    loops.delete(outbox);
    show();
  }

  function add(outbox: Outbox) {
    if (loops.has(outbox)) return;
    const { credential } = outbox;
    const { snapshot } = KEYS.of(credential.operatorId);
    const job = () => finish().then(() => RESTORE_CHECKED_EVERY);
    const loop = new RetryLoop(device.clock, job, () => {}, errors.noting('signedOut.finish'));
    let holdsRecords = true;

    /** Runs between sign-ins, so that it can never touch the token or the records of a new one. */
    const unlessReturned = <T>(step: () => Promise<T>) =>
      switching.runExclusive(async () => (loops.get(outbox) === loop ? step() : null));

    /** The pulled records go first: without the queue, they would show a returning driver an old day. */
    const retireDelivered = () =>
      unlessReturned(async () => {
        if (holdsRecords) {
          await device.storage.remove(snapshot);
          await removeKeys(device.storage, (key) => key.startsWith(snapshot));
          holdsRecords = false;
        }
        await outbox.retire(outbox.delivered());
      });

    async function revokeToken() {
      const token = await unlessReturned(credential.find);
      if (!token) return;
      await api.signOut(token).catch((error: unknown) => {
        if (!(error instanceof ApiFailure && error.kind === 'unauthorised')) throw error;
      });
      await unlessReturned(credential.forget);
    }

    async function finish(): Promise<void> {
      await retireDelivered();
      // With no token, a restore could only be shown, and there is no screen.
      if (device.lifecycle.isHeadless() && !(await credential.find())) return;
      await outbox.checkDatabase(await time.measuring(api.readTime));
      if (loops.get(outbox) === loop && outbox.isAtDeadEnd()) await outbox.leaveFailed();
      if (!outbox.isEmpty()) return;
      await revokeToken();
      if (outbox.keepsSentWork() || !outbox.isEmpty()) return;
      await unlessReturned(() => queues.remove(credential.operatorId).then(() => remove(outbox)));
    }

    function onChange() {
      show();
      void loop.schedule();
    }
    loops.set(outbox, loop);
    outbox.listen({ onChange, onRecordsAnswered() {} });
    onChange();
  }

  /** The way out for a queue whose driver can never sign in again. */
  async function leaveWorkOf(operatorId: string, { operator, outbox: own }: Workspace) {
    const orphan = [...loops.keys()].find(({ credential }) => credential.operatorId === operatorId);
    const driver = driverOf(operatorId);
    if (driver && driver.companyId !== operator.companyId)
      throw new Refusal('other_company', 'That work belongs to another company.');
    const madeBy = { id: operatorId, name: driver?.name ?? null };
    await orphan?.leaveAll((work) => own.leave({ madeBy, ...work, error: ORPHANED }));
  }

  return { add, remove, leaveWorkOf, loops: () => [...loops.values()] };
}

export type SignedOut = ReturnType<typeof createSignedOut>;
