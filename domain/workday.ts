import { sortedBy, where } from './collections';
import { odometerDoubt } from './hours/odometer';
import type { Shift, Vehicle, VehicleSession } from './records';
import type { RecordSet } from './replay/recordSet';
import { toInstant } from './time';

/** Where a driver's day stands, as one phone sees it. */
export interface Workday {
  shift: Shift | null;
  /** The open session, if it was scanned on this phone. Only that phone is in the cab. */
  session: VehicleSession | null;
  /** The open shift's latest session, open or not, and its vehicle. */
  lastSession: VehicleSession | null;
  vehicle: Vehicle | null;
}

export function workdayOf(
  { shifts, sessions, vehicles }: RecordSet,
  scannedHere: string[],
): Workday {
  const lastScanAt = (shift: Shift) =>
    sessions.get(shift.vehicleSessionId)?.startAt ?? shift.clockIn;
  const shift =
    sortedBy(
      where(shifts, ({ clockOut }) => clockOut === null),
      lastScanAt,
    ).at(-1) ?? null;
  const lastSession = (shift && sessions.get(shift.vehicleSessionId)) ?? null;
  const inCab = lastSession?.endAt === null && scannedHere.includes(lastSession.id);
  return {
    shift,
    session: inCab ? lastSession : null,
    lastSession,
    vehicle: (lastSession && vehicles.get(lastSession.vehicleId)) ?? null,
  };
}

/** The reading that a new one should not be below. */
export const previousOdometer = ({ lastSession, vehicle }: Workday) =>
  lastSession?.startOdometer ?? vehicle?.lastOdometer ?? null;

/** Why the driver should confirm a reading that they have just typed, if they should. */
export function doubtAboutOdometer(workday: Workday, value: number, now: number) {
  const { lastSession, vehicle } = workday;
  const previous = previousOdometer(workday);
  if (previous === null || !vehicle) return null;
  const readAt = lastSession?.startOdometer == null ? vehicle.lastOdometerAt : lastSession.startAt;
  return odometerDoubt(
    { value: previous, at: readAt ?? toInstant(0) },
    { value, at: toInstant(now) },
    vehicle.odometerUnit,
  );
}
