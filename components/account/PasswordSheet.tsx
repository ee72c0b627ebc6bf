import { useOverlay } from '../../contexts/OverlayContext';
import type { TokenProblem } from '../../domain/access';
import { useAppStore, useOperator } from '../../hooks/useAppStore';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SignInForm } from './SignInForm';

const CAUSES: Partial<Record<TokenProblem, string>> = {
  password_changed:
    'Your password has been changed. If you do not have the new one, ask the office.',
  token_expired: 'Your sign-in has expired.',
};

export function PasswordSheet() {
  const cause = useAppStore('sync', ({ tokenProblem }) => tokenProblem && CAUSES[tokenProblem]);
  return (
    <Sheet title="Sign in again">
      <Text variant="small" muted>
        {cause ?? 'Your sign-in has ended.'} Your work is kept meanwhile, but nothing new arrives
        from the office.
      </Text>
      <SignInForm knownEmail={useOperator()?.email} onSignedIn={useOverlay().close} />
    </Sheet>
  );
}
