import type { Sql } from '../../core/database';
import { invalid } from '../../core/errors';
import { liftLockOuts } from '../auth/auth.throttle';
import { REFUSED_WORK_AUTHOR } from '../refusedWork/refusedWork.model';
import { PLACED_RECORDS } from '../retention/retention.places';
import { forgetPositionsOf } from '../tracks/tracks.retention';
import { CORRECTIONS_ON_DRIVER, findDriver } from './driverData.model';

const ERASURES = [
  `update operators set name = 'Erased driver', email = id || '@erased.invalid', password_hash = '',
     planned_vehicle_id = null
   where id = $1`,
  // Revoked and not deleted, so that a phone still in use learns to drop what it holds.
  `update sign_ins set revoked_at = coalesce(revoked_at, now()), device = null, device_hash = null,
     app_version = null, recent_errors = default
   where operator_id = $1`,
  'update applied_changes set data = null where operator_id = $1',
  `delete from refused_work r where ${REFUSED_WORK_AUTHOR} = $1`,
  'delete from unknown_tags where operator_id = $1',
  // The office's reasons are about the person, and often name them.
  `update corrections set reason = 'Erased' where ${CORRECTIONS_ON_DRIVER}`,
  ...PLACED_RECORDS.map(
    ({ table, placed, forget }) =>
      `update ${table} set ${forget} where operator_id = $1 and ${placed}`,
  ),
];

/** Removes who a driver was and where they went. What they did stays, under no name. */
export async function eraseDriver(sql: Sql, idOrEmail: string) {
  const { id, name, email, active } = await findDriver(sql, idOrEmail);
  if (active) throw invalid(`${name} is still active. Have the office deactivate them first.`);
  await forgetPositionsOf(sql, id);
  await liftLockOuts(sql, email);
  for (const statement of ERASURES) await sql.rows(statement, [id]);
  return { operatorId: id, erased: true };
}
