import { sortedBy, where } from '../domain/collections';
import type { Shift, VehicleSession } from '../domain/records';
import type { RecordSet } from '../domain/replay/recordSet';
import type { Instant } from '../domain/time';
import type { Workday } from '../domain/workday';

export interface Interruption {
  cause: string;
  at: Instant;
  /** What has stopped, and what to do. */
  effect: string;
}

const TRACKING_STOPPED = 'Tracking has stopped, but not your hours. Scan a vehicle to carry on.';
const ALL_STOPPED = 'Your hours and tracking have stopped. Scan a vehicle to clock in.';
const NOT_TRACKING = 'Your hours are running. Scan its tag to start tracking.';

const wasAdded = ({ flags }: VehicleSession) => flags.includes('added_by_office');

function lossOfVehicle(session: VehicleSession, vehicle = 'the vehicle'): Interruption | null {
  const { startAt, endAt, endedBy, takenOverBy, facts } = session;
  const told = (cause: string, effect = TRACKING_STOPPED) => ({
    cause,
    at: endAt ?? startAt,
    effect,
  });
  if (endedBy === 'driver' || facts?.leftAt) return null;
  if (endedBy === 'takeover')
    return told(`${takenOverBy ?? 'Another driver'} took over ${vehicle}`);
  if (wasAdded(session))
    return endAt ? null : told(`The office put you in ${vehicle}`, NOT_TRACKING);
  return endedBy === 'office'
    ? told(`The office ended your session in ${vehicle}`)
    : told(`You scanned ${vehicle} on another phone`);
}

/** What the office does to a shift that its driver has ended is a correction, and stops nothing. */
function lossOfShift({ shifts, sessions }: RecordSet): Interruption | null {
  const lastScanOf = ({ vehicleSessionId }: Shift) => sessions.get(vehicleSessionId);
  const wasCancelled = (scan?: VehicleSession) => scan?.void === true && scan.endedBy === 'office';
  const begun = where(shifts, (each) => !each.void || wasCancelled(lastScanOf(each)));
  const last = sortedBy(begun, ({ clockIn }) => clockIn).at(-1);
  const scan = last && lastScanOf(last);
  if (!last?.clockOut || !scan || wasAdded(scan)) return null;
  if (last.facts?.ends.some(({ by, at }) => by === 'driver' && at >= last.clockIn)) return null;

  if (last.void)
    return { cause: 'The office cancelled your clock-in', at: last.clockIn, effect: ALL_STOPPED };
  return last.endedBy === 'office'
    ? { cause: 'The office ended your shift', at: last.clockOut, effect: ALL_STOPPED }
    : null;
}

/** Why this phone is not in a cab, if that was not the driver's doing here. True until they scan. */
export function interruptionOf(records: RecordSet & { workday: Workday }): Interruption | null {
  const { shift, session, lastSession, vehicle } = records.workday;
  if (session) return null;
  if (!shift) return lossOfShift(records);
  return lastSession && lossOfVehicle(lastSession, vehicle?.registration);
}

export function offRoadWarning({ workday: { session, vehicle } }: { workday: Workday }) {
  if (!session || vehicle?.status !== 'off_road') return null;
  return {
    cause: `${vehicle.registration} is off the road`,
    effect: 'Ask the office before you drive on.',
  };
}
