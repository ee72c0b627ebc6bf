import type { Operator } from '../../../domain/records';
import type { PhoneError } from '../../../domain/records/diagnostics';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import type { Sql } from '../../core/database';
import { rooms } from '../../core/live';
import { defineTable } from '../../core/table';
import { trackedSession } from '../../core/trackedSession';

export interface SignIn {
  id: string;
  operatorId: string;
  device: string | null;
  appVersion: string | null;
  createdAt: Instant;
  lastUsedAt: Instant;
  revokedAt: Instant | null;
  cutOffAt: Instant | null;
  recentErrors: PhoneError[];
}

export const signIns = defineTable<SignIn, SignIn & { tokenHash: Buffer; deviceHash: Buffer }>({
  name: 'sign_ins',
  noun: 'sign-in',
  columns: [
    'id',
    'operatorId',
    'device',
    'appVersion',
    'createdAt',
    'lastUsedAt',
    'revokedAt',
    'cutOffAt',
    'recentErrors',
  ],
  orderBy: 'created_at',
});

export async function findAccount(sql: Sql, email: string, deviceHash?: Buffer) {
  const [account] = await sql.rows<Operator & { passwordHash: string; knowsDevice: boolean }>(
    `select id, company_id as "companyId", name, email, active, password_hash as "passwordHash",
       exists(select from sign_ins where operator_id = o.id and device_hash = $2) as "knowsDevice"
     from operators o where email = $1`,
    [email, deviceHash],
  );
  return account;
}

export interface TokenHolder
  extends Driver, Pick<SignIn, 'appVersion' | 'lastUsedAt' | 'revokedAt'> {
  active: boolean;
}

const TOKEN_HOLDERS = `
  select asked.place, sign_in.id as "signInId", sign_in.company_id as "companyId",
    operator_id as "operatorId", (select active from operators where id = operator_id),
    app_version as "appVersion", revoked_at as "revokedAt",
    cut_off_at as "cutOffAt", clock_shift_ms as "clockShiftMs", last_used_at as "lastUsedAt",
    ${trackedSession('s.operator_id = sign_in.operator_id and s.end_at is null')} as "openSession"
  from unnest($1::bytea[]) with ordinality asked (hash, place),
    lateral (select * from sign_ins where token_hash = hash limit 1) sign_in`;

/** In the order asked, with undefined for a token that is unknown. */
export async function findTokenHolders(sql: Sql, tokenHashes: readonly Buffer[]) {
  const rows = await sql.rows<TokenHolder & { place: number }>(TOKEN_HOLDERS, [tokenHashes]);
  const byPlace = new Map(rows.map((row) => [row.place, row]));
  return tokenHashes.map((_, index) => byPlace.get(index + 1));
}

export const noteUse = (sql: Sql, signInId: string, at: Instant, appVersion: string | null) =>
  sql.rows('update sign_ins set last_used_at = $2, app_version = $3 where id = $1', [
    signInId,
    at,
    appVersion,
  ]);

/** Leaves the operator's tokens, but for the one spared, able only to hand in their work. */
export async function cutOffSignIns(write: Write, operatorId: string, sparedId?: string) {
  const cutOff = await write.sql.rows<{ id: string }>(
    `update sign_ins set cut_off_at = $2
     where operator_id = $1 and cut_off_at is null and revoked_at is null and id is distinct from $3
     returning id`,
    [operatorId, write.now, sparedId],
  );
  write.announce((live) => cutOff.forEach(({ id }) => live.disconnect(rooms.signIn(id))));
}

/** Whoever has found a lost phone must not get its share of password tries. */
export const forgetDeviceOf = ({ sql }: Write, signInId: string) =>
  sql.rows(
    `update sign_ins set device_hash = null
     where (operator_id, device_hash) = (select operator_id, device_hash from sign_ins where id = $1)`,
    [signInId],
  );
