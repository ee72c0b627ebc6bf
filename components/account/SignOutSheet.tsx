import { useOverlay } from '../../contexts/OverlayContext';
import { useOperator, useWorkday } from '../../hooks/useAppStore';
import { EndShiftSheet } from '../shift/EndShiftSheet';
import { SyncCheck } from '../sync/SyncCheck';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { OfflineWarning, useSignOut } from './signingOut';

export function SignOutSheet() {
  const overlay = useOverlay();
  const signOut = useSignOut();
  const operator = useOperator();
  const { shift } = useWorkday();

  return (
    <Sheet
      title="Sign out?"
      actions={
        <>
          {shift && (
            <Button
              label="End shift first"
              onPress={() => overlay.open(<EndShiftSheet shiftId={shift.id} signsOut />)}
            />
          )}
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
      <OfflineWarning />
      <SyncCheck />
    </Sheet>
  );
}
