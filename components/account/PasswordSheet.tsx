import { useOverlay } from '../../contexts/OverlayContext';
import { useOperator } from '../../hooks/useAppStore';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SignInForm } from './SignInForm';

export function PasswordSheet() {
  return (
    <Sheet title="Sign in again">
      <Text variant="small" muted>
        Your sign-in has ended. You can keep working: everything is saved on this phone, and is sent
        once you sign in.
      </Text>
      <SignInForm knownEmail={useOperator()?.email} onSignedIn={useOverlay().close} />
    </Sheet>
  );
}
