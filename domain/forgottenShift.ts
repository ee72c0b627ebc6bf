import type { Activity } from './activity';
import { sortedBy } from './collections';
import { LONG_SHIFT } from './shifts';
import { HOUR, laterOf, MINUTE, toEpochMs } from './time';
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
