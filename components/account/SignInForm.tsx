import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { PasswordField } from './PasswordField';

export function SignInForm({
  knownEmail = '',
  onSignedIn,
}: {
  knownEmail?: string;
  onSignedIn?(): void;
}) {
  const { signIn } = useServices();
  const action = useAction({ showsOwnErrors: true });
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState(knownEmail);
  const [password, setPassword] = useState('');
  const submit = () => action.run(() => signIn(email, password).then(onSignedIn));
  const failure = action.errorFor();

  return (
    <>
      <Field
        label="Company e-mail"
        icon="mail-outline"
        placeholder="name@company.com"
        value={email}
        onChangeText={setEmail}
        error={action.errorFor('email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={action.errorFor('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" title={failure.message} />}
      <Button label="Sign in" busy={action.busy} onPress={submit} />
    </>
  );
}
