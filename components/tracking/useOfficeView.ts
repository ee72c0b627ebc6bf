import { useMemo } from 'react';

import { LIVE_WINDOW, liveTrail } from '../../domain/position/livePosition';
import { SILENCE } from '../../domain/position/reach';
import { SECOND, toEpochMs } from '../../domain/time';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { ago } from '../../utils/format';
import type { ChipProps } from '../ui/Chip';

/** The time of the newest sent fix that the office believes, by the server's own rule. */
function useLastSeenAt() {
  const trail = useAppStore('tracking', (tracking) => tracking.trail);
  const sentUpTo = useAppStore('tracking', (tracking) => tracking.sentUpTo);
  const sessionId = useWorkday().session?.id;
  return useMemo(() => {
    if (sentUpTo === null) return null;
    // A full phone still sends fixes, though it cannot add them to its trail.
    if (sentUpTo > (trail.at(-1)?.fix.at ?? '')) return sentUpTo;
    const sent = trail.filter((each) => each.sessionId === sessionId && each.fix.at <= sentUpTo);
    return liveTrail(sent.slice(-LIVE_WINDOW).map(({ fix }) => fix)).trail.at(-1)?.at ?? null;
  }, [trail, sentUpTo, sessionId]);
}

/** Whether the office can see the vehicle, and when it last did. */
export function useOfficeView(): { chip: ChipProps; lastSeen: string } {
  const now = useNow(SECOND);
  const problem = useAppStore('tracking', (tracking) => tracking.problem);
  const trouble = useAppStore('sync', (sync) => sync.trouble);
  const seenAt = useLastSeenAt();
  const lastSeen = seenAt ? `Office saw you ${ago(seenAt, now)}` : 'Waiting to send a position';

  if (problem) {
    const label = problem === 'approximate_only' ? 'Imprecise' : 'No position';
    return { lastSeen, chip: { label, tone: 'danger' } };
  }
  if (trouble)
    return {
      lastSeen,
      chip: { label: trouble === 'offline' ? 'Offline' : 'Paused', tone: 'warning' },
    };
  const isLive = seenAt !== null && now - toEpochMs(seenAt) <= SILENCE;
  return {
    lastSeen,
    chip: isLive ? { label: 'Live', tone: 'success' } : { label: 'Locating', tone: 'neutral' },
  };
}
