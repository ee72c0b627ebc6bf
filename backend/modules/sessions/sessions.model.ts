import type { VehicleSession } from '../../../domain/records';
import type { Sql } from '../../core/database';
import { defineTable } from '../../core/table';
import { flagsOn } from '../flags/flags.model';

type PhoneSession = Omit<VehicleSession, 'previousHolder'> & {
  operatorName: string;
  registration: string;
};

export type SessionRecord = Omit<PhoneSession, 'facts'>;

const sessionTable = <T extends SessionRecord>(...moreColumns: (keyof T & string)[]) =>
  defineTable<T, never>({
    name: 'vehicle_sessions',
    noun: 'session',
    columns: [
      'id',
      'operatorId',
      'vehicleId',
      'shiftId',
      'method',
      'startAt',
      'endAt',
      'endedBy',
      'startOdometer',
      'endOdometer',
      'void',
      ...moreColumns,
    ],
    computed: {
      manualReason: `r.facts ->> 'manualReason'`,
      operatorName: 'select name from operators where id = r.operator_id',
      registration: 'select registration from vehicles where id = r.vehicle_id',
      takenOverBy: `select o.name from vehicle_sessions s join operators o on o.id = s.operator_id
        where s.id = r.taken_over_by`,
      flags: flagsOn('sessions'),
    },
    orderBy: 'start_at',
  });

export const sessions = sessionTable<SessionRecord>();
/** With the facts from which a phone derives them again as its driver works. */
export const phoneSessions = sessionTable<PhoneSession>('facts');

/** A phone goes on uploading for a session that the office has given to another driver. */
export const drivenOrScannedBy = (operatorId: string) => ({
  '? in (r.operator_id, r.scanned_by)': operatorId,
});

export async function vehicleHeldBy(sql: Sql, operatorId: string) {
  const [session] = await sql.rows<{ vehicleId: string }>(
    'select vehicle_id as "vehicleId" from vehicle_sessions where operator_id = $1 and end_at is null',
    [operatorId],
  );
  return session?.vehicleId;
}
