import { sortedBy, where } from './collections';
import { odometerDoubt } from './hours/odometer';
import type { Shift, Vehicle, VehicleSession } from './records';
import type { RecordSet } from './replay/recordSet';
import { isLongShift } from './shifts';
import { HOUR, toEpochMs, toInstant } from './time';

/** This long without a vehicle, the next scan may well be the start of another day. */
const LONG_ON_FOOT = 6 * HOUR;
/** "Still working" is asked again after this long, so one answer cannot cover the night too. */
const CONFIRMATION_LASTS = 3 * HOUR;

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

export function mayBeForgotten({ shift, lastSession }: Workday, now: number): boolean {
  const onFootFor = lastSession?.endAt ? now - toEpochMs(lastSession.endAt) : 0;
  return shift !== null && (isLongShift(shift, now) || onFootFor > LONG_ON_FOOT);
}

/** The driver must say whether the open shift is really still running. */
export function needsSettling(workday: Workday, now: number): boolean {
  const confirmedAt = workday.shift?.confirmedAt;
  const isConfirmed = confirmedAt && now - toEpochMs(confirmedAt) <= CONFIRMATION_LASTS;
  return mayBeForgotten(workday, now) && !isConfirmed;
}
