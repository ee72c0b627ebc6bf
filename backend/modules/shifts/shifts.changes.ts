import { confirmShift, endShift, noteBreak } from './shifts.service';
import { breakNoted, shiftConfirmed, shiftEnded } from './shifts.validation';

export const shiftChanges = {
  'break.start': { data: breakNoted, apply: noteBreak },
  'break.end': { data: breakNoted, apply: noteBreak },
  'shift.confirm': { data: shiftConfirmed, apply: confirmShift },
  'shift.end': { data: shiftEnded, apply: endShift },
};
