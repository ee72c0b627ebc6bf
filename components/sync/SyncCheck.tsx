import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { labelOf } from '../../domain/changes';
import { useAppStore } from '../../hooks/useAppStore';
import { counted } from '../../utils/format';
import { PasswordSheet } from '../account/PasswordSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says, before a driver leaves, that everything is either with the office or safely queued. */
export function SyncCheck() {
  const { sync } = useServices();
  const overlay = useOverlay();
  const { unsynced, telemetryWaiting, telemetryRefusal, trouble } = useAppStore(
    'sync',
    (state) => state,
  );
  const positionsWait = telemetryWaiting > 0 && (trouble ?? telemetryRefusal) !== null;
  const failed = unsynced.filter(({ refusal }) => refusal);

  if (failed[0]) {
    return (
      <Notice
        tone="danger"
        title={`${counted(failed.length, 'item')} failed`}
        detail={`${labelOf(failed[0].change.type)}: ${failed[0].refusal} Nothing is lost: once you sign out, what still fails goes to the office.`}
        action={<Button kind="link" label="Retry" onPress={sync.retryAll} />}
      />
    );
  }
  if (unsynced.length === 0 && !positionsWait)
    return <Notice tone="success" title="Everything is synced" />;
  if (trouble === 'needs_password') {
    return (
      <Notice
        tone="danger"
        title="Your work is waiting for your password"
        detail="It stays on this phone until you sign in here again."
        action={
          <Button kind="link" label="Sign in" onPress={() => overlay.open(<PasswordSheet />)} />
        }
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="cloud-upload"
      title={`${unsynced.length > 0 ? counted(unsynced.length, 'item') : 'Positions'} queued`}
      detail="Saved on this phone, and sent when it can be, even after you sign out."
    />
  );
}
