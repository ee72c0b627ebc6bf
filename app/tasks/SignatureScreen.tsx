import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentStyle, Screen } from '../../components/shell/Screen';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Text } from '../../components/ui/Text';
import { colours, corners, space, tones } from '../../components/ui/theme/tokens';
import { useServices } from '../../contexts/ServicesContext';
import type { Stroke } from '../../domain/signature';
import { useAction } from '../../hooks/useAction';
import { useTask } from '../../hooks/useAppStore';
import type { ScreenProps } from '../routes';

/** It does not scroll, so that a stroke is never taken for a swipe. */
export function SignatureScreen({
  route: {
    params: { taskId },
  },
}: ScreenProps<'Signature'>) {
  const { proof, views } = useServices();
  const action = useAction();
  const [name, setName] = useState('');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [clearings, setClearings] = useState(0);
  const leave = useDiscardGuard(name !== '' || strokes.length > 0);
  const blank = action.errorFor('signature');

  function draw(next: Stroke[]) {
    setStrokes(next);
    action.clear();
  }

  function clear() {
    draw([]);
    setClearings(clearings + 1);
  }

  return (
    <Screen
      back
      bare
      forCustomer
      title="Signature"
      subtitle={useTask(taskId)?.customerName}
      footer={
        <View style={styles.buttons}>
          <Button kind="plain" label="Clear" onPress={clear} />
          <Button
            label="Save signature"
            onPress={() => action.run(() => proof.addSignature(taskId, name, strokes).then(leave))}
            style={styles.fill}
          />
        </View>
      }
    >
      <View style={[contentStyle, styles.form]}>
        <Field
          label="Signer’s name"
          icon="person-outline"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          value={name}
          onChangeText={setName}
          error={action.errorFor('signerName')}
        />
        <Text variant="label" role={blank && 'alert'} colour={blank && tones.danger.ink}>
          {blank?.message ?? 'Sign in the box'}
        </Text>
        <View style={styles.pad}>
          <views.SignaturePad key={clearings} onChange={draw} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { flex: 1, gap: space.sm, overflow: 'hidden' },
  pad: {
    flex: 1,
    maxHeight: 340,
    overflow: 'hidden',
    borderRadius: corners.button,
    backgroundColor: colours.paper,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
});
