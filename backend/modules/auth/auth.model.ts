import type { Operator } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import { arrayOf, type Sql } from '../../core/database';
import { defineTable } from '../../core/table';
import { trackedSession } from '../positions/positions.model';

export interface SignIn {
  id: string;
  operatorId: string;
  device: string | null;
  createdAt: Instant;
  lastUsedAt: Instant;
  revokedAt: Instant | null;
  cutOffAt: Instant | null;
}

export const signIns = defineTable<SignIn>({
  name: 'sign_ins',
  noun: 'sign-in',
  columns: ['id', 'operatorId', 'device', 'createdAt', 'lastUsedAt', 'revokedAt', 'cutOffAt'],
  orderBy: 'created_at',
});

export async function findAccount(sql: Sql, email: string) {
  const [account] = await sql.rows<Operator & { passwordHash: string }>(
    `select id, company_id as "companyId", name, email, active, password_hash as "passwordHash"
     from operators where email = $1 and active`,
    [email],
  );
  return account;
}

const DRIVERS = `
  select asked.place, id as "signInId", company_id as "companyId", operator_id as "operatorId",
    cut_off_at as "cutOffAt", clock_shift_ms as "clockShiftMs", iso(last_used_at) as "lastUsedAt",
    ${trackedSession('s.operator_id = sign_in.operator_id and s.end_at is null')} as "openSession"
  from unnest(${arrayOf('bytea', '$1')}) with ordinality asked (hash, place),
    lateral (select * from sign_ins where token_hash = hash and revoked_at is null limit 1) sign_in`;

/** In the order asked, with undefined for a token that is unknown or revoked. */
export async function findDrivers(sql: Sql, tokenHashes: Buffer[]) {
  type Found = Driver & { lastUsedAt: Instant; place: number };
  const rows = await sql.rows<Found>(DRIVERS, [tokenHashes]);
  const byPlace = new Map(rows.map((row) => [row.place, row]));
  return tokenHashes.map((_, index) => byPlace.get(index + 1));
}

export async function findOffice(sql: Sql, keyHash: Buffer) {
  const [office] = await sql.rows<{ companyId: string }>(
    'select id as "companyId" from companies where office_key_hash = $1',
    [keyHash],
  );
  return office;
}

export const noteUse = (sql: Sql, signInId: string, at: Instant) =>
  sql.rows('update sign_ins set last_used_at = $2 where id = $1', [signInId, at]);

export const noteClockShift = (sql: Sql, signInId: string, shiftMs: number) =>
  sql.rows('update sign_ins set clock_shift_ms = $2 where id = $1', [signInId, shiftMs]);

export const cutOffSignIns = ({ sql, now }: Write, operatorId: string) =>
  sql.rows('update sign_ins set cut_off_at = $2 where operator_id = $1 and cut_off_at is null', [
    operatorId,
    now,
  ]);
