import { SILENCE } from '../../domain/position/reach';
import { SECOND, toEpochMs } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { ago } from '../../utils/format';
import type { ChipProps } from '../ui/Chip';

/** Whether the office can see the vehicle, and when it last did. */
export function useOfficeView(): { chip: ChipProps; lastSeen: string } {
  const now = useNow(SECOND);
  const problem = useAppStore('tracking', (tracking) => tracking.problem);
  const { lastFixSentAt, trouble } = useAppStore('sync', (sync) => ({
    lastFixSentAt: sync.lastFixSentAt,
    trouble: sync.trouble,
  }));
  const lastSeen = lastFixSentAt
    ? `Office saw you ${ago(lastFixSentAt, now)}`
    : 'Waiting to send a position';

  if (problem) return { lastSeen, chip: { label: 'No position', tone: 'danger' } };
  if (trouble)
    return {
      lastSeen,
      chip: { label: trouble === 'offline' ? 'Offline' : 'Paused', tone: 'warning' },
    };
  const isLive = lastFixSentAt !== null && now - toEpochMs(lastFixSentAt) <= SILENCE;
  return {
    lastSeen,
    chip: isLive ? { label: 'Live', tone: 'success' } : { label: 'Locating', tone: 'neutral' },
  };
}
