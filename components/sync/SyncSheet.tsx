import { useServices } from '../../contexts/ServicesContext';
import { linksOf } from '../../domain/changes';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useTask } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { SyncTrouble, UnsyncedRecord } from '../../stores/syncStore';
import { dotted } from '../../utils/format';
import { labelOf } from '../../domain/changes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MOST_LISTED = 30;

const TROUBLE_TITLES: Record<SyncTrouble, string> = {
  offline: 'You are offline',
  server: 'The server is having trouble',
  needs_password: 'Syncing needs your password',
  phone_storage: 'The phone’s storage is full or locked',
};

function RetryButton() {
  return <Button kind="link" label="Retry" onPress={useServices().sync.retryAll} />;
}

function UnsyncedRow({
  record: { id, change, refusal },
  when,
}: {
  record: UnsyncedRecord;
  when: string;
}) {
  const task = useTask(linksOf(change).needs[0] ?? id);
  return (
    <Row
      icon={refusal ? 'alert-circle' : 'time-outline'}
      tone={refusal ? 'danger' : 'neutral'}
      title={dotted(labelOf(change.type), task?.customerName)}
      detail={refusal ?? `Saved ${when}`}
      trailing={refusal ? <RetryButton /> : null}
    />
  );
}

export function SyncSheet() {
  const { sync } = useServices();
  const { unsynced, telemetryWaiting, telemetryRefusal, lastPullAt, trouble } = useAppStore(
    'sync',
    (state) => state,
  );
  const [format, now, action] = [useFormat(), useNow(), useAction()];
  const failedFirst = [
    ...unsynced.filter(({ refusal }) => refusal),
    ...unsynced.filter(({ refusal }) => !refusal),
  ];

  return (
    <Sheet
      title="Sync"
      actions={
        <Button
          icon="sync"
          label="Sync now"
          busy={action.busy}
          onPress={() => action.run(sync.retryAll)}
        />
      }
    >
      {trouble && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={TROUBLE_TITLES[trouble]}
          detail="Saved work stays on this phone, and is sent as soon as it can be."
        />
      )}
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
        <Row
          icon="document-text"
          title="Work records"
          detail={unsynced.length > 0 ? `${format.number(unsynced.length)} waiting` : 'All sent'}
        />
      </Card>
      {unsynced.length > 0 && (
        <Card>
          {failedFirst.slice(0, MOST_LISTED).map((record) => (
            <UnsyncedRow
              key={record.id}
              record={record}
              when={format.when(record.change.at, now)}
            />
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
