import type { Instant } from '../time';
import type { ChangeTable } from './links';
import { TASK_CHANGES, type TaskChanges } from './tasks';
import { TELEMETRY_CHANGES, type TelemetryChanges } from './telemetry';
import { TICKET_CHANGES, type TicketChanges } from './tickets';
import { VEHICLE_CHANGES, type VehicleChanges } from './vehicles';
import { WEIGHING_CHANGES, type WeighingChanges } from './weighing';
import { WORKDAY_CHANGES, type WorkdayChanges } from './workday';

export * from './tasks';
export * from './telemetry';
export * from './tickets';
export * from './vehicles';
export * from './weighing';
export * from './workday';

/** Everything a driver can do, by change type. Changes are actions, not rows. */
export interface ChangeData
  extends
    VehicleChanges,
    WorkdayChanges,
    TaskChanges,
    WeighingChanges,
    TicketChanges,
    TelemetryChanges {}

export type ChangeType = keyof ChangeData;

export type Action<T extends ChangeType = ChangeType> = {
  [K in T]: { type: K; data: ChangeData[K] };
}[T];

/** An action with the stable id that makes its retries idempotent, and the time it was done. */
export type Change<T extends ChangeType = ChangeType> = {
  [K in T]: { id: string; at: Instant; type: K; data: ChangeData[K] };
}[T];

export type TelemetryType = keyof TelemetryChanges;
export type RecordChangeType = Exclude<ChangeType, TelemetryType>;

const CHANGES: ChangeTable<ChangeData> = {
  ...VEHICLE_CHANGES,
  ...WORKDAY_CHANGES,
  ...TASK_CHANGES,
  ...WEIGHING_CHANGES,
  ...TICKET_CHANGES,
  ...TELEMETRY_CHANGES,
};

export const isChangeType = (type: string) => Object.hasOwn(CHANGES, type);

export const labelOf = (type: ChangeType) => CHANGES[type].label;

export const linksOf = <T extends ChangeType>({ type, data }: Action<T>) =>
  CHANGES[type].links(data);
