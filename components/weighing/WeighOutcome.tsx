import type { WeighRequest } from '../../domain/records';
import { SECOND } from '../../domain/time';
import { weighDeadline } from '../../domain/weighing';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/format';
import { WEIGH_KIND_LABELS } from '../../utils/labels';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function WeighOutcome({ weigh, now }: { weigh: WeighRequest; now: number }) {
  const format = useFormat();
  const offline = useAppStore('sync', ({ trouble }) => trouble === 'offline');

  if (weigh.weightKg !== null) {
    const source = weigh.status === 'manual' ? 'Entered by hand' : 'From the weighbridge';
    return (
      <Notice
        tone="success"
        title={`${WEIGH_KIND_LABELS[weigh.kind]} ${format.kilograms(weigh.weightKg)}`}
        detail={dotted(weigh.ticketNo && `Ticket ${weigh.ticketNo}`, source)}
      />
    );
  }
  if (weigh.status === 'timed_out') {
    return (
      <Notice
        tone="warning"
        icon="timer"
        title="Timed out"
        detail="The weighbridge did not answer. Enter the weight from the printed ticket, or ask again."
      />
    );
  }
  const secondsLeft = Math.ceil((weighDeadline(weigh) - now) / SECOND);
  const advice = offline ? 'You are offline, so it may be quicker by hand.' : 'Stay on the plate.';
  return (
    <Notice
      tone="info"
      icon="hourglass"
      title="Waiting for the weighbridge"
      detail={advice}
      action={
        <Text variant="strong" aria-live="off">
          {secondsLeft} s{' '}
        </Text>
      }
    />
  );
}
