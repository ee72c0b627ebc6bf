import type { Instant } from '../../../domain/time';
import type { Office } from '../../core/context';
import type { Sql } from '../../core/database';
import { defineTable } from '../../core/table';
import { newToken } from '../../core/tokens';

export interface OfficeKey {
  id: string;
  name: string;
  role: Office['role'];
  createdAt: Instant;
  revokedAt: Instant | null;
}

export type KeyFields = Pick<OfficeKey, 'name' | 'role'>;

export const officeKeys = defineTable<OfficeKey>({
  name: 'office_keys',
  noun: 'key',
  columns: ['id', 'name', 'role', 'createdAt', 'revokedAt'],
  orderBy: 'created_at',
});

export async function issueKey(sql: Sql, companyId: string, { name, role }: KeyFields) {
  const { token: key, tokenHash } = newToken('office');
  const [issued] = await sql.rows<{ id: string }>(
    'insert into office_keys (company_id, name, role, key_hash) values ($1, $2, $3, $4) returning id',
    [companyId, name, role, tokenHash],
  );
  return { id: issued!.id, key };
}

export async function findOffice(sql: Sql, keyHash: Buffer) {
  const [office] = await sql.rows<Office>(
    `select company_id as "companyId", id as "keyId", name as "keyName", role
     from office_keys where key_hash = $1 and revoked_at is null`,
    [keyHash],
  );
  return office;
}
