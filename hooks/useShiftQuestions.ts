import { droveOffAt } from '../domain/forgottenBreak';
import { unansweredDoubt } from '../domain/forgottenShift';
import { useAppStore, useWorkday } from './useAppStore';
import { useFromTime } from './useNow';

/** Why the driver must say whether they are still working, if they must. */
export function useShiftDoubt() {
  const workday = useWorkday();
  const activity = useAppStore('activity', (state) => state);
  return useFromTime((now) => unansweredDoubt(workday, activity, now));
}

/** When the driver moved off, if they have driven away with a break running. */
export function useDroveOffAt() {
  const { shift } = useWorkday();
  return useAppStore('activity', (activity) => droveOffAt(activity, shift));
}
