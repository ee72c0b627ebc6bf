import { useMemo } from 'react';

import { buildTrack, trackLines } from '../domain/position/track';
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
    const today = trail.filter(
      ({ sessionId, fix: { at } }) =>
        // A phone goes on recording until it hears that its session has been ended.
        (at >= dayStart || at >= clockIn) && at <= (sessions.get(sessionId)?.endAt ?? at),
    );
    const tracks = [...new Set(today.map(({ sessionId }) => sessionId))].map((id) => {
      const own = today.filter(({ sessionId }) => sessionId === id);
      return buildTrack(
        own.map(({ fix }) => fix),
        own.flatMap(({ lostAt }) => lostAt ?? []),
      );
    });
    return {
      lines: tracks.flatMap(trackLines),
      distanceM: tracks.reduce((sum, { distanceM }) => sum + distanceM, 0),
    };
  }, [trail, sessions, dayStart, clockIn]);
}
