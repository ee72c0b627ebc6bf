import { MINUTE, toEpochMs, toInstant } from '../../domain/time';
import type { Copies } from './auditPhones';
import type { Firm } from './firm';
import type { FrailPhone } from './frailPhone';
import type { Ledger } from './ledger';
import type { World } from './world';

/** A phone holds only some of these, so they are read as the office reads them. */
const OFFICE_LISTS = {
  tasks: '/tasks',
  binScans: '/bin-scans',
  photos: '/photos',
  signatures: '/signatures',
  weighs: '/weigh-requests',
};

const isOnTime = (recorded: string, { at, madeBy }: { at: number; madeBy: FrailPhone }) =>
  madeBy.clockIsLost() || Math.abs(toEpochMs(recorded) - at) < MINUTE;

async function readOffice({ sql, client, companyId, drivers }: Firm, ledger: Ledger) {
  const lists = {};
  for (const [kind, path] of Object.entries(OFFICE_LISTS)) lists[kind] = await client.list(path);
  return {
    lists,
    refused: (await client.list('/refused-work')).map(({ change, error }) => ({
      ...change,
      error,
    })),
    applied: await sql.rows(
      `select id, operator_id as "operatorId", type, data,
         phone_at + clock_shift_ms * interval '1 millisecond' as at
       from applied_changes where operator_id = any($1)`,
      [drivers.map(({ id }) => id)],
    ),
    files: await sql.rows<{ file: Buffer | null }>(
      `select file from photos where company_id = $1
       union all select file from refused_work where company_id = $1`,
      [companyId],
    ),
    fixes: await sql.rows(
      'select session_id as "sessionId", lat, at from position_fixes where session_id = any($1)',
      [ledger.fixes.map(({ sessionId }) => sessionId)],
    ),
  };
}

type Office = Awaited<ReturnType<typeof readOffice>>;

function auditActions({ applied, refused, lists }: Office, ledger: Ledger, copies: Copies) {
  const unapplied = [...refused, ...ledger.destroyed.flatMap(({ change }) => change ?? [])];
  return ledger.accepted.flatMap((action) => {
    const { operatorId, type, data, at, madeBy, record } = action;
    const isIt = (change) =>
      madeBy.ids.has(change.id) &&
      change.type === type &&
      Object.entries(data).every(([field, value]) => change.data[field] === value);
    const times = applied.filter(
      (row) => isIt(row) && row.operatorId === operatorId && isOnTime(row.at, action),
    ).length;
    const records = lists[record[0]] ?? [...copies.get(operatorId)![record[0]].values()];
    const found = records.filter((it) => record[1](it, records)).length;
    // Only its time tells a step from the same step on a later attempt.
    const isOnce = times === 1 || (times > 1 && madeBy.clockIsLost());
    // Once one change is missing, others may rightly have no effect, or be done over again.
    const isSound =
      unapplied.length > 0 ? times > 0 || unapplied.some(isIt) : isOnce && found === 1;
    if (isSound) return [];
    return `${type} at ${toInstant(at)} was applied ${times} times, and is in ${found} ${record[0]}`;
  });
}

const auditPhotos = ({ files }: Office, { accepted, photos, photosGivenUp }: Ledger) =>
  accepted
    .filter(({ type, data }) => type === 'photo.add' && !photosGivenUp.has(data.photoId))
    .filter(({ data }) => !files.some(({ file }) => file?.equals(photos.get(data.photoId)!)))
    .map(({ at }) => `The office lacks the bytes of the photo of ${toInstant(at)}`);

function auditFixes({ fixes, refused }: Office, ledger: Ledger) {
  const unstored = [
    ...[...refused, ...ledger.destroyed.flatMap(({ change }) => change ?? [])].flatMap(({ data }) =>
      (data.fixes ?? []).map((fix) => ({ sessionId: data.vehicleSessionId, fix })),
    ),
    ...ledger.destroyed,
  ];
  return ledger.fixes.flatMap((taken) => {
    const { sessionId, lat, at, saved } = taken;
    const rows = fixes.filter((row) => row.sessionId === sessionId && row.lat === lat);
    const mayLack =
      !saved || unstored.some((it) => it.sessionId === sessionId && it.fix?.lat === lat);
    if (rows.length === 1 ? isOnTime(rows[0].at, taken) : rows.length === 0 && mayLack) return [];
    return `The fix of ${toInstant(at)} is stored at [${rows.map((row) => row.at)}]`;
  });
}

/** All that a driver was told is saved has been applied once, or else is in the refused work. */
export async function auditOffice(world: World, firm: Firm, ledger: Ledger, copies: Copies) {
  const office = await readOffice(firm, ledger);
  const refusedForNothing = world.hazards.length > 0 ? [] : office.refused;
  world.count('refused work', office.refused.length);
  return [
    ...refusedForNothing.map(({ type, error }) => `${type} was refused: ${error.message}`),
    ...auditActions(office, ledger, copies),
    ...auditPhotos(office, ledger),
    ...auditFixes(office, ledger),
  ];
}
