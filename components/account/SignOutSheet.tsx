import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useOperator, useWorkday } from '../../hooks/useAppStore';
import { EndShiftSheet } from '../shift/EndShiftSheet';
import { SyncCheck } from '../sync/SyncCheck';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

export function SignOutSheet() {
  const services = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const operator = useOperator();
  const { shift } = useWorkday();
  const offline = useAppStore('sync', ({ trouble }) => trouble === 'offline');
  const signOut = () => action.run(() => services.shift.signOut().then(overlay.close));
  const endShift = () =>
    shift &&
    overlay.open(
      <EndShiftSheet shiftId={shift.id} afterSummary={() => overlay.open(<SignOutSheet />)} />,
    );

  return (
    <Sheet
      title="Sign out?"
      actions={
        <>
          {shift && <Button label="End shift first" onPress={endShift} />}
          <Button
            kind={shift ? 'danger' : 'main'}
            label={shift ? 'Sign out anyway' : 'Sign out'}
            onPress={signOut}
          />
        </>
      }
    >
      {operator && <Row icon="person-circle" title={operator.name} detail={operator.email} />}
      {shift && (
        <Notice
          tone="warning"
          title="Your shift is still running"
          detail="Signing out stops tracking, but not your hours."
        />
      )}
      {offline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="You are offline"
          detail="Nobody can sign in on this phone until it has a connection."
        />
      )}
      <SyncCheck />
    </Sheet>
  );
}
