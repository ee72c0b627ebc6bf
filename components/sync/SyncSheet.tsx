import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { labelOf } from '../../domain/changes';
import { SECOND } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { resultWithin } from '../../services/time/timers';
import type { SyncTrouble, UnsyncedRecord } from '../../stores/syncStore';
import { counted, dotted } from '../../utils/format';
import { PasswordSheet } from '../account/PasswordSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { OthersWork } from './OthersWork';
import { countsOf, subjectOf, TROUBLE_WORDS } from './syncWords';

const MOST_LISTED = 30;
/** After this, Sync now can be tapped again to drop a request that hangs. */
const LONGEST_BUSY = 10 * SECOND;

function RetryButton() {
  return <Button kind="link" label="Retry" onPress={useServices().sync.retryAll} />;
}

function TroubleNotice({ trouble }: { trouble: SyncTrouble }) {
  const overlay = useOverlay();
  const { title, detail } = TROUBLE_WORDS[trouble];
  const signIn = trouble === 'needs_password' && (
    <Button kind="link" label="Sign in" onPress={() => overlay.open(<PasswordSheet />)} />
  );
  return (
    <Notice tone="warning" icon="cloud-offline" title={title} detail={detail} action={signIn} />
  );
}

function FailedItems({ count }: { count: number }) {
  const { sync } = useServices();
  const action = useAction({ showsOwnErrors: true });
  const advice = `If Retry does not help, leave ${count === 1 ? 'it' : 'them'} with the office to sort out. Photos and signatures go too.`;
  return (
    <>
      <Notice
        tone="danger"
        title={`${counted(count, 'item')} failed`}
        detail={action.errorFor()?.message ?? advice}
      />
      <Button
        kind="plain"
        label="Leave with the office"
        busy={action.busy}
        onPress={() => action.run(sync.leaveFailed)}
      />
    </>
  );
}

function UnsyncedRow({ change, refusal, when }: UnsyncedRecord & { when: string }) {
  const subject = useAppStore('records', (records) => subjectOf(change, records));
  return (
    <Row
      icon={refusal ? 'alert-circle' : 'time-outline'}
      tone={refusal ? 'danger' : 'neutral'}
      title={dotted(labelOf(change.type), subject)}
      detail={refusal ?? `Saved ${when}`}
      trailing={refusal ? <RetryButton /> : null}
    />
  );
}

export function SyncSheet() {
  const { device, sync } = useServices();
  const state = useAppStore('sync', (all) => all);
  const { unsynced, telemetryWaiting, telemetryRefusal, lastPullAt, trouble } = state;
  const { pending, failed } = countsOf(state);
  const [format, now, action] = [useFormat(), useNow(), useAction()];
  const refused = unsynced.filter(({ refusal }) => refusal);
  const failedFirst = [...refused, ...unsynced.filter(({ refusal }) => !refusal)];
  const records = dotted(
    pending > 0 ? `${format.number(pending)} waiting` : null,
    refused.length > 0 ? `${format.number(refused.length)} failed` : null,
  );

  return (
    <Sheet
      title="Sync"
      actions={
        <Button
          icon="sync"
          label="Sync now"
          busy={action.busy}
          onPress={() =>
            action.run(() => resultWithin(device.clock, LONGEST_BUSY, sync.retryAll()))
          }
        />
      }
    >
      {trouble && <TroubleNotice trouble={trouble} />}
      {failed > 0 && <FailedItems count={failed} />}
      <OthersWork />
      <Card>
        <Row
          icon="cloud-done"
          title="Last synced"
          detail={lastPullAt ? format.when(lastPullAt, now) : 'Not yet'}
        />
        <Row
          icon="navigate"
          tone={telemetryRefusal ? 'danger' : 'accent'}
          title="Positions and alerts"
          detail={dotted(
            telemetryWaiting > 0 ? `${format.number(telemetryWaiting)} waiting` : 'All sent',
            telemetryRefusal,
          )}
          trailing={telemetryRefusal ? <RetryButton /> : null}
        />
        <Row icon="document-text" title="Work records" detail={records || 'All sent'} />
      </Card>
      {unsynced.length > 0 && (
        <Card>
          {failedFirst.slice(0, MOST_LISTED).map((record) => (
            <UnsyncedRow key={record.id} {...record} when={format.when(record.change.at, now)} />
          ))}
          {unsynced.length > MOST_LISTED && (
            <Text variant="small" muted centre>
              and {unsynced.length - MOST_LISTED} more
            </Text>
          )}
        </Card>
      )}
    </Sheet>
  );
}
