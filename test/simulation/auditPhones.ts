import { isDeepStrictEqual } from 'node:util';

import type { NodePhone } from '../../dev/node/nodePhone';
import type { RecordKind } from '../../domain/records';
import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
} from '../../domain/replay/recordSet';
import { parseJson } from '../../services/store/json';
import type { RecordState } from '../../stores/recordStore';
import { QUEUE } from './badDisk';
import type { Firm } from './firm';
import type { FrailPhone } from './frailPhone';
import type { Ledger } from './ledger';

/** These follow the server's clock. */
const NOT_KEPT_IN_STEP = ['shifts.workedMinutes', 'shifts.breakMinutes', 'weighs.status'];
/** A phone that watched the day go by holds more of these than a new one is given. */
const PROOF: RecordKind[] = ['binScans', 'photos', 'signatures', 'weighs'];

/** What a new phone would be given, for each driver. */
export async function readCopies({ api, drivers }: Firm) {
  const copies = new Map<string, RecordSet>();
  for (const { id, email, password } of drivers) {
    const { token } = await api.signIn({ email, password });
    const pages = [await api.pull(token, null)];
    while (pages.at(-1)!.more) pages.push(await api.pull(token, pages.at(-1)!.cursor));
    copies.set(
      id,
      withRecords(
        NO_RECORDS,
        pages.map(({ changed }) => changed),
      ),
    );
  }
  return copies;
}

export type Copies = Awaited<ReturnType<typeof readCopies>>;

function idsKeptInStep(kind: RecordKind, phone: RecordState, server: RecordSet) {
  const sides = PROOF.includes(kind) ? [server] : [phone, server];
  const records = sides.flatMap((side) => [...side[kind].values()]);
  const isHeld = ({ assignedVehicleId }) =>
    phone.holdings.heldVehicleIds.includes(assignedVehicleId);
  return [...new Set((kind === 'tasks' ? records.filter(isHeld) : records).map(({ id }) => id))];
}

function disagreements(kind: RecordKind, phone: RecordState, server: RecordSet) {
  return idsKeptInStep(kind, phone, server).flatMap((id) => {
    const [shown, held] = [phone, server].map((side): Record<string, unknown> => ({
      ...side[kind].get(id),
    }));
    const fields = Object.keys({ ...shown, ...held }).filter(
      (field) =>
        !NOT_KEPT_IN_STEP.includes(`${kind}.${field}`) &&
        !isDeepStrictEqual(shown[field], held[field]),
    );
    if (fields.length === 0) return [];
    return `${kind}: a phone shows ${JSON.stringify(shown, fields)}, the server ${JSON.stringify(held, fields)}`;
  });
}

/** The phone shows what the server holds, and has nothing left to send. */
export function auditPhone({ stores }: NodePhone, { disk }: FrailPhone, copies: Copies) {
  const operatorId = stores.account.getState().operator?.id;
  const copy = operatorId ? copies.get(operatorId)! : NO_RECORDS;
  const { unsynced, telemetryWaiting, telemetryRefusal, trouble } = stores.sync.getState();
  // A chunk that was damaged on a full phone is mended only at the next start.
  const queued = [...disk.stored]
    .filter(
      ([key, text]) => key.startsWith('damaged:') || (QUEUE.test(key) && parseJson(text)?.length),
    )
    .map(([key]) => key);
  const tokens = [...disk.secrets.keys()].filter((key) => !operatorId || !key.includes(operatorId));
  return [
    ...RECORD_KINDS.flatMap((kind) => disagreements(kind, stores.records.getState(), copy)),
    ...unsynced.map(({ change, refusal }) => `${change.type} is unsent (${refusal})`),
    ...(telemetryWaiting || trouble
      ? [`${telemetryWaiting} fixes wait (${trouble ?? telemetryRefusal})`]
      : []),
    ...[...queued, ...tokens].map((key) => `${key} is left on a phone`),
  ];
}

/** Two days on, the phone has let go of its photos, and of everyone who has signed out. */
export function leftOvers({ stores }: NodePhone, { disk }: FrailPhone, firm: Firm, ledger: Ledger) {
  const signedOut = firm.drivers.filter(({ id }) => id !== stores.account.getState().operator?.id);
  const keys = [...disk.stored.keys()].filter((key) =>
    signedOut.some(({ id }) => key.includes(id)),
  );
  const photos = ledger.accepted.filter(({ data }) => disk.photos.has(data.photoId));
  return [...keys, ...photos.map(() => 'A photo')].map(
    (what) => `${what} outlasts 48 h on a phone`,
  );
}
