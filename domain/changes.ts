import type {
  Photo,
  Place,
  ProximityBand,
  Task,
  Ticket,
  VehicleSession,
  WeighKind,
} from './records';
import type { Instant } from './time';

export const TRACKING_PROBLEMS = [
  'permission_refused',
  'approximate_only',
  'location_off',
  'no_play_services',
  'no_readings',
] as const;

/** What the phone tells the office about its own tracking. */
export interface TrackingReport {
  problem: (typeof TRACKING_PROBLEMS)[number] | null;
  batteryPercent: number | null;
  batteryRestricted: boolean;
}

export type DriverTaskFields = Pick<
  Task,
  | 'type'
  | 'customerName'
  | 'address'
  | 'lat'
  | 'lng'
  | 'containerSize'
  | 'instructions'
  | 'orderRef'
>;

interface WeighTarget {
  weighId: string;
  taskId: string;
  vehicleId: string;
  kind: WeighKind;
}

/** Everything a driver can do, by change type. Changes are actions, not rows. */
export interface ChangeData {
  'session.start': {
    sessionId: string;
    shiftId: string;
    vehicleId: string;
    method: VehicleSession['method'];
    startOdometer?: number | null;
  };
  'session.odometer': { sessionId: string; startOdometer: number };
  'session.end': { sessionId: string; endOdometer?: number | null };
  'break.start': { shiftId: string; breakId: string };
  'break.end': { shiftId: string; breakId: string };
  'shift.confirm': { shiftId: string };
  /** `trueEnd` corrects a shift left running; the odometer belongs to the shift's last session. */
  'shift.end': { shiftId: string; endOdometer?: number | null; trueEnd?: Instant };
  'task.create': DriverTaskFields & { taskId: string; vehicleId: string };
  'task.start': { taskId: string };
  'task.arrive': { taskId: string };
  'task.noOneOnSite': { taskId: string; noOneOnSite: boolean };
  'task.complete': { taskId: string };
  'task.fail': { taskId: string; reason: string };
  'bin.scan': Place & { scanId: string; taskId: string; chipCode: string };
  'photo.add': Place & { photoId: string; parentType: Photo['parentType']; parentId: string };
  'signature.add': { signatureId: string; taskId: string; signerName: string; svgPath: string };
  'weigh.request': WeighTarget & { weighbridgeId: string };
  /** Answers the request with this `weighId`, or stands alone if there was none. */
  'weigh.manual': WeighTarget & {
    weighbridgeId: string | null;
    weightKg: number;
    ticketNo: string | null;
  };
  'ticket.create': Pick<Ticket, 'taskId' | 'category' | 'notes' | 'lat' | 'lng' | 'accuracyM'> & {
    ticketId: string;
  };
  'ticket.reply': { messageId: string; ticketId: string; body: string };
  'proximity.record': { sessionId: string; tagId: string; rssi: number; band: ProximityBand };
  'tracking.report': TrackingReport & { sessionId: string };
}

export type ChangeType = keyof ChangeData;

export type Action<T extends ChangeType = ChangeType> = {
  [K in T]: { type: K; data: ChangeData[K] };
}[T];

/** An action with the stable id that makes its retries idempotent, and the time it was done. */
export type Change<T extends ChangeType = ChangeType> = {
  [K in T]: { id: string; at: Instant; type: K; data: ChangeData[K] };
}[T];

/** These travel in the telemetry lane, beside position fixes. */
export type TelemetryType = 'proximity.record' | 'tracking.report';
export type RecordChangeType = Exclude<ChangeType, TelemetryType>;
