import type { WorkdayChanges } from '../changes';
import { sortedBy } from '../collections';
import { Refusal } from '../refusal';
import type { RecordSet } from '../replay/recordSet';
import { clockInOrder, hoursOf, type ShiftHours, type ShiftTimes } from '../shifts';
import type { Instant } from '../time';
import { deriveWorkdays } from './deriveWorkdays';
import { withChange } from './driverFacts';
import { factsOf } from './facts';

type Ending = WorkdayChanges['shift.end'];

/** What End Shift would leave, oldest first: the shift, and any that its finish splits off. */
export function previewEndShift(
  { sessions, shifts }: Pick<RecordSet, 'sessions' | 'shifts'>,
  data: Ending,
  now: Instant,
): ShiftHours[] {
  const shift = shifts.get(data.shiftId);
  if (!shift) return [];
  const change = { id: shift.id, type: 'shift.end', at: now, data } as const;
  const facts = factsOf(sessions.values(), shifts.values());
  const after = deriveWorkdays(withChange(facts, change, { operatorId: shift.operatorId }));
  const partIds = after.sessions
    .filter(({ id }) => sessions.get(id)?.shiftId === shift.id)
    .map(({ shiftId }) => shiftId);
  const real = after.shifts.filter((each) => !each.void);
  return sortedBy(real, clockInOrder)
    .filter(({ id }) => partIds.includes(id))
    .map((part) => ({ ...part, ...hoursOf(part, real, now) }));
}

/** The refusal's field is `time` for the finish, and a break's id for its end. */
export function refuseImpossibleTimes(
  shift: ShiftTimes,
  { trueEnd, breakEnds = [] }: Pick<Ending, 'trueEnd' | 'breakEnds'>,
  now: Instant,
) {
  if (trueEnd && (trueEnd < shift.clockIn || trueEnd > now))
    throw new Refusal('invalid_input', 'Enter a finish between your clock-in and now.', 'time');
  for (const { breakId, end } of breakEnds) {
    const start = shift.breaks.find(({ id }) => id === breakId)?.start;
    if (start && (end < start || end > now))
      throw new Refusal(
        'invalid_input',
        'Enter a time between the break’s start and now.',
        breakId,
      );
  }
}
