import type { Activity } from './activity';
import { sortedBy, where } from './collections';
import type { Shift } from './records';
import type { RecordSet } from './replay/recordSet';
import { LONG_SHIFT } from './shifts';
import { HOUR, laterOf, MINUTE, toEpochMs, type Instant } from './time';
import type { Workday } from './workday';

/** This long without a vehicle, the next scan may well be the start of another day. */
const LONG_WITHOUT_VEHICLE = 6 * HOUR;
/** Activity is kept to the minute, so this counts from the end of that minute. */
const LONG_IDLE = 4 * HOUR + MINUTE;
/** "Still working" is asked again after this long, so one answer cannot cover the night too. */
const CONFIRMATION_LASTS = 3 * HOUR;
const STANDING_BEFORE_PAUSE = 15 * MINUTE;

/** A reason to think that the driver forgot to clock out. */
export type Doubt = 'long_shift' | 'no_vehicle' | 'idle';

export const isIdle = ({ activeAt }: Activity, now: number) =>
  activeAt !== null && now - toEpochMs(activeAt) > LONG_IDLE;

/** When each doubt needs an answer, if nothing else happens. The gravest comes first. */
function doubtsDue({ shift, lastSession }: Workday, { activeAt }: Activity) {
  if (!shift) return [];
  const confirmedAt = toEpochMs(shift.confirmedAt ?? shift.clockIn);
  const unlessAnswered = (from: number) =>
    confirmedAt < from ? from : confirmedAt + CONFIRMATION_LASTS;

  const due: { doubt: Doubt; at: number }[] = [
    { doubt: 'long_shift', at: unlessAnswered(toEpochMs(shift.clockIn) + LONG_SHIFT) },
  ];
  if (lastSession?.endAt) {
    const at = unlessAnswered(toEpochMs(lastSession.endAt) + LONG_WITHOUT_VEHICLE);
    due.push({ doubt: 'no_vehicle', at });
  }
  // A phone that has seen nothing of this shift, like a spare, cannot call it idle.
  if (activeAt && toEpochMs(activeAt) + MINUTE > toEpochMs(shift.clockIn))
    due.push({ doubt: 'idle', at: Math.max(toEpochMs(activeAt), confirmedAt) + LONG_IDLE });
  return due;
}

/** When the driver is to be asked whether they are still working. Null with no open shift. */
export const questionDueAt = (workday: Workday, activity: Activity) =>
  sortedBy(doubtsDue(workday, activity), ({ at }) => at)[0]?.at ?? null;

/** Why the driver must now say whether the open shift is really still running, if they must. */
export const unansweredDoubt = (workday: Workday, activity: Activity, now: number) =>
  doubtsDue(workday, activity).find(({ at }) => now > at)?.doubt ?? null;

/** A shift left running must not follow its driver home for ever, nor lose a lorry on the road. */
export function pausesTracking(workday: Workday, activity: Activity, now: number): boolean {
  const { session } = workday;
  if (!session || unansweredDoubt(workday, activity, now) !== 'long_shift') return false;
  const standingSince = laterOf(session.startAt, activity.movedAt ?? session.startAt);
  return now - toEpochMs(standingSince) >= STANDING_BEFORE_PAUSE;
}

function lastRecordedWork({ tasks, weighs, sessions }: RecordSet, { id, operatorId }: Shift) {
  const times = [
    ...where(tasks, (task) => task.finishedBy === operatorId).map((task) => task.finishedAt),
    ...where(weighs, (weigh) => weigh.operatorId === operatorId).map((weigh) => weigh.requestedAt),
    ...where(sessions, (each) => each.shiftId === id && each.endedBy === 'driver').map(
      (session) => session.endAt,
    ),
  ];
  return times
    .filter((at) => at !== null)
    .sort()
    .at(-1);
}

/** The finishes to offer for a shift left running, oldest first. */
export function likelyFinishes(records: RecordSet, shift: Shift, { activeAt }: Activity) {
  const finishes: { source: 'work' | 'activity'; at: Instant }[] = [];
  const workedAt = laterOf(shift.clockIn, lastRecordedWork(records, shift) ?? shift.clockIn);
  if (workedAt > shift.clockIn) finishes.push({ source: 'work', at: workedAt });
  // The drive back to the depot, or else the drive home: only the driver knows which.
  if (activeAt && activeAt > workedAt) finishes.push({ source: 'activity', at: activeAt });
  return finishes;
}
