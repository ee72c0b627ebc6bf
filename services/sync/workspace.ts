import { z } from 'zod';

import type { Action, RecordChangeType, TelemetryType } from '../../domain/changes';
import type { Operator } from '../../domain/records';
import { replayChanges } from '../../domain/replay/replayChanges';
import { shiftedChange } from '../../domain/replay/shiftedChange';
import { toInstant } from '../../domain/time';
import type { RecordLists } from '../../domain/wire';
import { workdayOf } from '../../domain/workday';
import type { Core } from '../core';
import { createReceiver } from '../pull/receiver';
import { openSnapshot } from '../pull/snapshot';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';
import type { Outbox } from './outbox';
import type { QueuedChange } from './queuedChange';
import { worstTrouble } from './trouble';

const SCANS_REMEMBERED = 20;

/** The signed-in operator's records: pulled, overlaid with their queue, and shown in the stores. */
export async function openWorkspace(
  core: Core,
  operator: Operator,
  outbox: Outbox,
  onOperator: (operator: Operator) => void,
) {
  const { device, stores, time } = core;
  const keys = KEYS.of(operator.id);
  const snapshot = await openSnapshot(core, keys.snapshot);
  let scannedHere =
    (await readStored(device.storage, keys.scannedHere, z.array(z.string()))) ??
    (await outbox.scannedSessionIds());
  if (snapshot.wasDamaged) {
    const text = 'Some saved lists were damaged. They will load again with signal.';
    stores.toast.setState({ toast: { tone: 'warning', text } });
  }
  let { records } = snapshot.read();
  let networkIsUp = true;
  let closed = false;

  function showRecords(base: typeof records, items: QueuedChange[]) {
    const changes = items.map(({ change, era }) => shiftedChange(change, time.errorOf(era)));
    records = replayChanges(base, changes, operator);
    const { lastPull, holdings } = snapshot.read();
    const workday = workdayOf(records, scannedHere);
    if (!closed)
      stores.records.setState({ ...records, day: lastPull?.day ?? null, holdings, workday });
  }

  function showStatus() {
    const trouble = worstTrouble(loops, networkIsUp);
    const lastPullAt = snapshot.read().lastPull?.serverTime ?? null;
    if (!closed) stores.sync.setState({ ...outbox.status(), trouble, lastPullAt });
  }

  const receiver = createReceiver(core, outbox, snapshot, {
    onPage(queued) {
      networkIsUp = true;
      showRecords(snapshot.read().records, queued);
    },
    onOperator: (latest) => onOperator((operator = latest)),
    onPullEnded: showStatus,
  });
  const { pullLoop } = receiver;
  const loops = [...outbox.loops, pullLoop];

  function show() {
    showRecords(snapshot.read().records, outbox.queued());
    showStatus();
  }

  outbox.listen({ onChange: showStatus, onRecordsAnswered: () => void pullLoop.runNow() });
  const stopWatchingNetwork = device.network.watch((connected) => {
    networkIsUp = connected;
    showStatus();
  });

  return {
    get operator() {
      return operator;
    },
    outbox,
    pullLoop,
    show,

    /** Shows records that the server gave outside a pull, until a pull replaces them. */
    async keep(lists: RecordLists) {
      if (closed) return;
      const stored = snapshot.add(lists);
      show();
      // If this fails, the next pull stores them or reports the phone as full.
      await stored.catch(core.errors.noting('pull.keep'));
    },

    /** Resolves once the actions are stored, all or none, by one key write. */
    async commit(...actions: Action<RecordChangeType>[]) {
      const items = actions.map((action) => ({
        change: { id: device.newId(), at: time.stamp(), ...action },
        era: time.era(),
      }));
      await outbox.addChanges(items);
      showRecords(records, items);
    },

    report(action: Action<TelemetryType>) {
      const change = { id: device.newId(), at: toInstant(time.now()), ...action };
      return outbox.addTelemetry([{ sessionId: action.data.sessionId, era: time.era(), change }]);
    },

    /** Called before the scan is committed; an id that never becomes a session does no harm. */
    async noteScannedHere(sessionId: string) {
      const ids = [...scannedHere, sessionId].slice(-SCANS_REMEMBERED);
      await writeJson(device.storage, keys.scannedHere, ids);
      scannedHere = ids;
    },

    /** Resolves once nothing more will be written. */
    async close() {
      closed = true;
      receiver.close();
      stopWatchingNetwork();
      await snapshot.written();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
