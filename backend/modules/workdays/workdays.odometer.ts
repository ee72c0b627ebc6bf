import {
  doubtfulReadings,
  ODOMETER_DOUBTS,
  type ReadSession,
} from '../../../domain/hours/odometer';
import { isRevised } from '../../../domain/hours/revisions';
import type { Vehicle } from '../../../domain/records';
import type { Write } from '../../core/companyWrite';
import type { Period } from '../../core/period';
import { flagsOn } from '../flags/flags.model';
import { changeFlags } from './workdays.store';

const WITH_READINGS = `select * from vehicle_sessions
  where vehicle_id = $1 and not void and coalesce(end_odometer, start_odometer) is not null`;

/**
 * A reading is judged by the two before it, so those are read too, and the two after are judged
 * again. Resolves to the sessions whose flags changed.
 */
export async function flagOdometers(write: Write, vehicleId: string, { from, to }: Period) {
  const read = await write.sql.rows<
    ReadSession & { flags: string[]; unit: Vehicle['odometerUnit'] }
  >(
    `select id, void, start_at as "startAt", end_at as "endAt", start_odometer as "startOdometer",
       end_odometer as "endOdometer", ${flagsOn('sessions')} as flags,
       (select odometer_unit from vehicles where id = $1) as unit
     from (
       (${WITH_READINGS} and start_at < $2 order by start_at desc, id desc limit 2)
       union all select * from vehicle_sessions where vehicle_id = $1 and start_at between $2 and $3
       union all (${WITH_READINGS} and start_at > $3 order by start_at, id limit 2)
     ) r order by start_at, id`,
    [vehicleId, from, to],
  );
  const doubts = read[0] ? doubtfulReadings(read, read[0].unit, write.now) : [];
  const changed = read
    .filter(({ startAt }) => startAt >= from)
    .map(({ id, flags }) => ({
      id,
      before: ODOMETER_DOUBTS.filter((name) => flags.includes(name)),
      after: ODOMETER_DOUBTS.filter((name) =>
        doubts.some(({ sessionId, doubt }) => sessionId === id && doubt === name),
      ),
    }))
    .filter(isRevised);
  for (const flags of changed) await changeFlags(write, 'sessions', flags.id, flags);
  return changed.map(({ id }) => id);
}
