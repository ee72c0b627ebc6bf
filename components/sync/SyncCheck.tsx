import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { counted } from '../../utils/format';
import { CHANGE_LABELS } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says, before a driver leaves, that everything is either with the office or safely queued. */
export function SyncCheck() {
  const { sync } = useServices();
  const unsynced = useAppStore('sync', (state) => state.unsynced);
  const positionsWait = useAppStore(
    'sync',
    (state) => state.telemetryWaiting > 0 && state.trouble !== null,
  );
  const failed = unsynced.filter(({ refusal }) => refusal);

  if (failed[0]) {
    return (
      <Notice
        tone="danger"
        title={`${counted(failed.length, 'item')} failed, and stay${failed.length === 1 ? 's' : ''} on this phone`}
        detail={`${CHANGE_LABELS[failed[0].change.type]}: ${failed[0].refusal}`}
        action={<Button kind="link" label="Retry" onPress={sync.retryAll} />}
      />
    );
  }
  if (unsynced.length === 0 && !positionsWait)
    return <Notice tone="success" title="Everything is synced" />;
  return (
    <Notice
      tone="info"
      icon="cloud-upload"
      title={`${unsynced.length > 0 ? counted(unsynced.length, 'item') : 'Positions'} queued`}
      detail="Saved on this phone, and sent when it can be, even after you sign out."
    />
  );
}
