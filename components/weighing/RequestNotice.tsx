import type { WeighRequest } from '../../domain/records';
import { SECOND } from '../../domain/time';
import { weighDeadline } from '../../domain/weighing';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnsent } from '../../hooks/useUnsent';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const BY_HAND = 'Enter the weight from the printed ticket';

/** What has become of a request that has no weight yet. */
export function RequestNotice({ weigh, now }: { weigh: WeighRequest; now: number }) {
  const unsent = useUnsent(weigh.id);
  const hasTrouble = useAppStore('sync', ({ trouble }) => trouble !== null);

  if (unsent?.refusal)
    return (
      <Notice tone="danger" title="Request refused" detail={`${unsent.refusal} ${BY_HAND}.`} />
    );
  if (weigh.status === 'timed_out') {
    const cause = unsent
      ? 'The request never reached the weighbridge'
      : 'The weighbridge did not answer';
    return (
      <Notice
        tone="warning"
        icon="timer"
        title="Timed out"
        detail={`${cause}. ${BY_HAND}, or ask again.`}
      />
    );
  }
  if (unsent && hasTrouble)
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title="Request not sent yet"
        detail={`The weighbridge has not been asked. ${BY_HAND}, or wait.`}
      />
    );
  if (unsent)
    return (
      <Notice
        tone="info"
        icon="cloud-upload"
        title="Sending the request…"
        detail="The weighbridge has not been asked yet."
      />
    );
  return (
    <Notice
      tone="info"
      icon="hourglass"
      title="Waiting for the weighbridge"
      detail="Stay on the plate."
      action={
        <Text variant="strong" aria-live="off">
          {Math.ceil((weighDeadline(weigh) - now) / SECOND)} s{' '}
        </Text>
      }
    />
  );
}
