import { useState } from 'react';

import { Button } from '../ui/Button';
import { Field, type FieldProps } from '../ui/Field';

export function PasswordField({ label, ...props }: FieldProps & { label: string }) {
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...props}
      label={label}
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Button
          kind="link"
          round
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={`${shown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
