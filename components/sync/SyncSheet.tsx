import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { SECOND } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { resultWithin } from '../../services/time/timers';
import type { SyncTrouble } from '../../stores/syncStore';
import { PasswordSheet } from '../account/PasswordSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { LeaveWithOffice } from './LeaveWithOffice';
import { OthersWork } from './OthersWork';
import { TROUBLE_WORDS } from './syncWords';
import { FailedRow, UnsyncedRows } from './UnsyncedRows';

/** After this, Sync now can be tapped again to drop a request that hangs. */
const LONGEST_BUSY = 10 * SECOND;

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

export function SyncSheet() {
  const { device, sync } = useServices();
  const { unsynced, telemetryWaiting, telemetryRefusal, lastPullAt, trouble } = useAppStore(
    'sync',
    (state) => state,
  );
  const [format, now, action] = [useFormat(), useNow(), useAction()];
  const failed = unsynced.filter(({ refusal }) => refusal);
  const pending = unsynced.filter(({ refusal }) => !refusal);
  const waiting = (count: number) => (count > 0 ? `${format.number(count)} waiting` : 'All sent');
  const syncNow = () => resultWithin(device.clock, LONGEST_BUSY, sync.retryAll());

  return (
    <Sheet
      title="Sync"
      actions={
        <Button
          icon="sync"
          label="Sync now"
          busy={action.busy}
          onPress={() => action.run(syncNow)}
        />
      }
    >
      {trouble && <TroubleNotice trouble={trouble} />}
      {(failed.length > 0 || telemetryRefusal) && (
        <Card>
          <UnsyncedRows unsynced={failed} />
          {telemetryRefusal && <FailedRow title="Positions" reason={telemetryRefusal} />}
          <LeaveWithOffice
            advice="If Retry does not help, the office can sort it out. Photos and signatures go too."
            label="Leave with the office"
            leave={sync.leaveFailed}
          />
        </Card>
      )}
      <OthersWork />
      <Card>
        <Row
          icon="cloud-done"
          title="Last synced"
          detail={lastPullAt ? format.when(lastPullAt, now) : 'Not yet'}
        />
        <Row icon="navigate" title="Positions and alerts" detail={waiting(telemetryWaiting)} />
        <Row icon="document-text" title="Work records" detail={waiting(unsynced.length)} />
      </Card>
      {pending.length > 0 && (
        <Card>
          <UnsyncedRows unsynced={pending} />
        </Card>
      )}
    </Sheet>
  );
}
