import { useMemo } from 'react';

import { buildTrack, trackLines } from '../domain/position/track';
import { useAppStore, useWorkday } from './useAppStore';
import { useCompanyDay } from './useTodaysTasks';

/** What this phone recorded today or in this shift, measured as the office measures it. */
export function useTodaysTrack() {
  const trail = useAppStore('tracking', (tracking) => tracking.trail);
  const dayStart = useCompanyDay()?.start ?? '';
  const clockIn = useWorkday().shift?.clockIn ?? dayStart;

  return useMemo(() => {
    const today = trail.filter(({ fix }) => fix.at >= dayStart || fix.at >= clockIn);
    const tracks = [...new Set(today.map(({ sessionId }) => sessionId))].map((id) =>
      buildTrack(today.filter(({ sessionId }) => sessionId === id).map(({ fix }) => fix)),
    );
    return {
      lines: tracks.flatMap(trackLines),
      distanceM: tracks.reduce((sum, { distanceM }) => sum + distanceM, 0),
    };
  }, [trail, dayStart, clockIn]);
}
