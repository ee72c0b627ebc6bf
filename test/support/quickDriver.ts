import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';

import type { Sql } from '../../backend/core/database';
import type { TestDriver } from './company';

/** The backend checks a hash at the cost it was made with, and tests need hundreds of sign-ins. */
export async function addQuickDriver(
  sql: Sql,
  companyId: string,
  name: string,
): Promise<TestDriver> {
  const [id, password] = [randomUUID(), randomUUID()];
  const email = `${randomUUID()}@example.test`;
  await sql.rows(
    'insert into operators (id, company_id, name, email, password_hash) values ($1, $2, $3, $4, $5)',
    [id, companyId, name, email, bcrypt.hashSync(password, 4)],
  );
  return { id, companyId, name, email, active: true, password };
}
