import type { RecordState } from '../../stores/recordStore';
import { interruptionOf } from '../../utils/sessionWords';
import type { NewsCheck } from '../sync/newsCheck';

const holdsOffRoad = ({ workday }: RecordState) =>
  workday.session !== null && workday.vehicle?.status === 'off_road';

const wasCorrected = (before: RecordState, after: RecordState) =>
  [...before.shifts.values()].some(
    ({ id, corrections = [] }) =>
      (after.shifts.get(id)?.corrections?.length ?? 0) > corrections.length,
  );

/** The sound and the first word. Each of these also stays on the screen, in a strip or a list. */
export const workdayNews: NewsCheck = (before, after) => {
  const lost = before.workday.shift && interruptionOf(after);
  if (lost && lost.cause !== interruptionOf(before)?.cause)
    return { tone: 'warning', text: `${lost.cause}.` };
  if (holdsOffRoad(after) && !holdsOffRoad(before))
    return { tone: 'warning', text: 'The office has taken this vehicle off the road.' };
  return wasCorrected(before, after)
    ? { tone: 'success', text: 'The office has corrected your hours.' }
    : null;
};
