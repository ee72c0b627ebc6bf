import { useOverlay } from '../../contexts/OverlayContext';
import { Button } from '../ui/Button';
import { SignOutSheet } from './SignOutSheet';

export function SwitchDriverButton() {
  const overlay = useOverlay();
  return (
    <Button
      kind="glass"
      icon="swap-horizontal"
      label="Switch"
      aria-label="Switch driver"
      onPress={() => overlay.open(<SignOutSheet />)}
    />
  );
}
