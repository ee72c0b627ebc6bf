import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { LIMITS } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { PasswordField } from './PasswordField';

export function ChangePasswordSheet() {
  const { changePassword, stores } = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const newInput = useRef<TextInput>(null);
  const [current, setCurrent] = useState('');
  const [next, setNext] = useState('');
  const submit = () =>
    action.run(async () => {
      await changePassword(current, next);
      overlay.close();
      stores.toast.setState({ toast: { tone: 'success', text: 'Your password is changed.' } });
    });

  return (
    <Sheet
      title="Change password"
      actions={<Button label="Save password" busy={action.busy} onPress={submit} />}
    >
      <PasswordField
        label="Current password"
        value={current}
        onChangeText={setCurrent}
        error={action.errorFor('currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newInput.current?.focus()}
      />
      <PasswordField
        ref={newInput}
        label="New password"
        hint={`At least ${LIMITS.shortestPassword} characters. Any other phone of yours will ask for it.`}
        value={next}
        onChangeText={setNext}
        error={action.errorFor('newPassword')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
