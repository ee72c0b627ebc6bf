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

function whySessionEnded({ endedBy, takenOverBy }: VehicleSession, vehicle: string) {
  if (endedBy === 'takeover') return `${takenOverBy ?? 'Another driver'} took over ${vehicle}`;
  return endedBy === 'office'
    ? `The office ended your session in ${vehicle}`
    : `You scanned ${vehicle} on another phone`;
}

function endOfLastShift({ shifts, sessions }: RecordSet): Interruption | null {
  const wasCancelled = ({ vehicleSessionId }: Shift) => {
    const scan = sessions.get(vehicleSessionId);
    return scan?.void === true && scan.endedBy === 'office';
  };
  const begun = where(shifts, (each) => !each.void || wasCancelled(each));
  const last = sortedBy(begun, ({ clockIn }) => clockIn).at(-1);
  if (last?.void)
    return { cause: 'The office cancelled your clock-in', at: last.clockIn, effect: ALL_STOPPED };
  const firstNewEnd = last?.corrections?.find(({ after }) => after.clockOut);
  const wasRunning = !firstNewEnd?.before.clockOut;
  return last?.clockOut && last.endedBy === 'office' && wasRunning
    ? { cause: 'The office ended your shift', at: last.clockOut, effect: ALL_STOPPED }
    : null;
}

/** Why this phone is not in a cab, if that was not the driver's doing here. True until they scan. */
export function interruptionOf(records: RecordSet & { workday: Workday }): Interruption | null {
  const { shift, session, lastSession, vehicle } = records.workday;
  if (session) return null;
  if (shift) {
    if (!lastSession || lastSession.endedBy === 'driver') return null;
    const cause = whySessionEnded(lastSession, vehicle?.registration ?? 'the vehicle');
    return { cause, at: lastSession.endAt ?? lastSession.startAt, effect: TRACKING_STOPPED };
  }
  return endOfLastShift(records);
}

export function offRoadWarning({ workday: { session, vehicle } }: { workday: Workday }) {
  if (!session || vehicle?.status !== 'off_road') return null;
  return {
    cause: `${vehicle.registration} is off the road`,
    effect: 'Ask the office before you drive on.',
  };
}
