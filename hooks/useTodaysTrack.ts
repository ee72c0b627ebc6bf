import { useMemo } from 'react';

import { trackLines } from '../domain/position/track';
import { tracksOf } from '../domain/trail';
import { useAppStore, useWorkday } from './useAppStore';
import { useCompanyDay } from './useTodaysTasks';
import { useTrackingOnShow } from './useTrackingOnShow';

/** What this phone recorded today or in this shift, measured as the office measures it. */
export function useTodaysTrack() {
  const trail = useTrackingOnShow('trail');
  const sessions = useAppStore('records', (records) => records.sessions);
  const dayStart = useCompanyDay()?.start ?? '';
  const clockIn = useWorkday().shift?.clockIn ?? dayStart;

  return useMemo(() => {
    const today = trail.filter(({ fix }) => fix.at >= dayStart || fix.at >= clockIn);
    const tracks = tracksOf(today, sessions);
    return {
      lines: tracks.flatMap(trackLines),
      distanceM: tracks.reduce((sum, { distanceM }) => sum + distanceM, 0),
    };
  }, [trail, sessions, dayStart, clockIn]);
}
