import { useOverlay } from '../../contexts/OverlayContext';
import { useOperator } from '../../hooks/useAppStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountCard() {
  const overlay = useOverlay();
  const operator = useOperator();
  if (!operator) return null;
  return (
    <Card>
      <Row strong icon="person-circle" title={operator.name} detail={operator.email} />
      <Button
        kind="plain"
        icon="key-outline"
        label="Change password"
        onPress={() => overlay.open(<ChangePasswordSheet />)}
      />
      <Button
        kind="plain"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => overlay.open(<SignOutSheet />)}
      />
    </Card>
  );
}
