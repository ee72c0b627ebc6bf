import { isDeepStrictEqual } from 'node:util';

import type { NodePhone } from '../../dev/node/nodePhone';
import type { RecordKind } from '../../domain/records';
import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
} from '../../domain/replay/recordSet';
import { MINUTE, toEpochMs, toInstant } from '../../domain/time';
import type { Firm } from './firm';
import type { FrailPhone } from './frailPhone';
import type { Ledger } from './ledger';

const isOnTime = (recorded: string, actual: number) =>
  Math.abs(toEpochMs(recorded) - actual) < MINUTE;

/** What a new phone would be given, for each driver. */
export async function readCopies({ api, drivers }: Firm) {
  const copies = new Map<string, RecordSet>();
  for (const { id, email, password } of drivers) {
    const { token } = await api.signIn({ email, password });
    copies.set(id, withRecords(NO_RECORDS, [(await api.pull(token, null)).changed]));
  }
  return copies;
}

type Copies = Awaited<ReturnType<typeof readCopies>>;

export async function auditActions({ sql, drivers }: Firm, { accepted }: Ledger, copies: Copies) {
  const applied = await sql.rows<{
    id: string;
    operatorId: string;
    type: string;
    at: string;
    data: Record<string, unknown>;
  }>(
    `select id, operator_id as "operatorId", type, data,
       phone_at + clock_shift_ms * interval '1 millisecond' as at
     from applied_changes where operator_id = any($1)`,
    [drivers.map(({ id }) => id)],
  );
  return accepted.flatMap(({ operatorId, type, data, at, madeBy, record: [kind, test] }) => {
    const changes = applied.filter(
      (row) =>
        madeBy.ids.has(row.id) &&
        row.operatorId === operatorId &&
        row.type === type &&
        isOnTime(row.at, at) &&
        Object.entries(data).every(([field, value]) => row.data[field] === value),
    );
    const records = [...copies.get(operatorId)![kind].values()].filter((it) => test(it as never));
    if (changes.length === 1 && records.length === 1) return [];
    return `${type} at ${toInstant(at)} was applied ${changes.length} times, and is in ${records.length} ${kind}`;
  });
}

export async function auditPhotos({ sql, companyId }: Firm, { photos }: Ledger) {
  const stored = await sql.rows<{ id: string; file: Buffer | null }>(
    'select id, file from photos where company_id = $1',
    [companyId],
  );
  return stored
    .filter(({ id, file }) => !file?.equals(photos.get(id)!))
    .map(({ file }) => (file ? 'A photo’s bytes differ' : 'A photo has no file'));
}

export async function auditFixes({ sql }: Firm, { fixes }: Ledger) {
  const stored = await sql.rows<{ sessionId: string; lat: number; at: string }>(
    'select session_id as "sessionId", lat, at from position_fixes where session_id = any($1)',
    [fixes.map(({ sessionId }) => sessionId)],
  );
  return fixes.flatMap(({ sessionId, lat, at, saved }) => {
    const rows = stored.filter((row) => row.sessionId === sessionId && row.lat === lat);
    if (rows.length === 1 ? isOnTime(rows[0].at, at) : rows.length === 0 && !saved) return [];
    return `The fix of ${toInstant(at)} is stored at [${rows.map((row) => row.at)}]`;
  });
}

/** The phone shows what the server holds, and keeps nothing that it should have let go. */
export function auditPhone({ stores }: NodePhone, { disk }: FrailPhone, copies: Copies) {
  const operatorId = stores.account.getState().operator?.id;
  const copy = operatorId ? copies.get(operatorId)! : NO_RECORDS;
  const { unsynced, telemetryWaiting, trouble } = stores.sync.getState();
  const leftOver = [...disk.stored.keys(), ...disk.secrets.keys()].filter(
    (key) =>
      /\/(changes|telemetry)\//.test(key) ||
      [...copies.keys()].some((id) => id !== operatorId && key.includes(id)),
  );
  return [
    ...RECORD_KINDS.flatMap((kind) => disagreements(kind, stores.records.getState(), copy)),
    ...unsynced.map(({ change, refusal }) => `${change.type} is unsent (${refusal})`),
    ...(telemetryWaiting || trouble ? [`${telemetryWaiting} fixes wait (${trouble})`] : []),
    ...leftOver.map((key) => `${key} is left on a phone`),
  ];
}

/** These follow the server's clock. */
const NOT_KEPT_IN_STEP = ['shifts.workedMinutes', 'weighs.status'];

function disagreements(kind: RecordKind, phone: RecordSet, server: RecordSet) {
  return [...new Set([...phone[kind].keys(), ...server[kind].keys()])].flatMap((id) => {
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
