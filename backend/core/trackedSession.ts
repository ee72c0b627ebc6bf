import type { LiveTrail } from '../../domain/position/livePosition';
import type { VehicleSession } from '../../domain/records';
import type { Instant } from '../../domain/time';

export interface LiveState extends LiveTrail {
  /** The time of the newest fix that has been judged, plausible or not. */
  newestAt: Instant | null;
}

export type TrackedSession = Pick<
  VehicleSession,
  'id' | 'vehicleId' | 'operatorId' | 'startAt' | 'endAt'
> &
  LiveState;

/** SQL for the `TrackedSession` whose row `s` meets a condition, or null. */
export const trackedSession = (condition: string) => `(
  select to_json(tracked) from (
    select s.id, vehicle_id as "vehicleId", s.operator_id as "operatorId",
      iso(start_at) as "startAt", iso(end_at) as "endAt", iso(newest_at) as "newestAt",
      coalesce(trail, '[]') as trail, doubted is true as doubted
    from vehicle_sessions s
    left join lateral (select * from session_positions where session_id = s.id limit 1) p on true
    where ${condition} limit 1) tracked)`;
