import type { Vehicle } from '../../../domain/records';
import { defineTable } from '../../core/table';

const READING = 'coalesce(end_odometer, start_odometer)';
const LAST_SESSION_WITH_READING = `from vehicle_sessions
  where vehicle_id = r.id and not void and ${READING} is not null
  order by start_at desc, id desc limit 1`;

type VehicleRow = Omit<Vehicle, 'status' | 'lastOdometer' | 'lastOdometerAt' | 'holder'> & {
  offRoad: boolean;
  registrationKey: string | null;
};

export const vehicles = defineTable<Vehicle, VehicleRow>({
  name: 'vehicles',
  noun: 'vehicle',
  columns: ['id', 'companyId', 'registration', 'nfcTagUid', 'type', 'odometerUnit', 'retiredAt'],
  computed: {
    status: `case when r.off_road or r.retired_at is not null then 'off_road'
      when (select true from vehicle_sessions where vehicle_id = r.id and end_at is null limit 1) then 'in_use'
      else 'available' end`,
    lastOdometer: `select ${READING} ${LAST_SESSION_WITH_READING}`,
    lastOdometerAt: `select start_at ${LAST_SESSION_WITH_READING}`,
    holder: `select json_build_object(
        'sessionId', s.id, 'operatorId', o.id, 'operatorName', o.name, 'since', iso(s.start_at))
      from vehicle_sessions s join operators o on o.id = s.operator_id
      where s.vehicle_id = r.id and s.end_at is null limit 1`,
  },
  orderBy: 'created_at',
  clash: 'Another vehicle already has this tag.',
});
