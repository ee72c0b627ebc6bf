import { normaliseEmail } from '../../../domain/input/text';
import type { Operator } from '../../../domain/records';
import type { Sql } from '../../core/database';
import { notFound } from '../../core/errors';

export async function findDriver(sql: Sql, idOrEmail: string) {
  const [driver] = await sql.rows<Operator>(
    `select id, company_id as "companyId", name, email, active from operators
     where email = $1 or id::text = $1`,
    [normaliseEmail(idOrEmail)],
  );
  if (!driver) throw notFound('driver');
  return driver;
}

/** SQL for the ids of the sessions that the driver `$1` drove or scanned, */
export const SESSIONS = 'select id from vehicle_sessions where $1 in (operator_id, scanned_by)';
/** and for those of their shifts as well. */
export const SESSIONS_AND_SHIFTS = `${SESSIONS} union all select id from shifts where operator_id = $1`;

export const CORRECTIONS_ON_DRIVER = `record_id in (${SESSIONS_AND_SHIFTS})
  or $1::text in (before ->> 'operatorId', after ->> 'operatorId')`;
