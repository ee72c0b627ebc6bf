import { useCallback, useEffect, useRef, useState, type ComponentProps } from 'react';
import type { TextInput } from 'react-native';

import { Screen } from '../../components/shell/Screen';
import { BinList } from '../../components/tasks/BinList';
import { ReaderPanel } from '../../components/tasks/ReaderPanel';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useTask } from '../../hooks/useAppStore';
import { messageOf } from '../../utils/errors';
import type { ScreenProps } from '../routes';

type Verdict = ComponentProps<typeof Notice>;

function verdictOn({
  chipCode,
  matched,
  isRepeat,
}: {
  chipCode: string;
  matched: boolean;
  isRepeat: boolean;
}): Verdict {
  if (matched)
    return {
      tone: 'success',
      title: isRepeat ? 'Already scanned' : 'Bin scanned',
      detail: chipCode,
    };
  return {
    tone: 'warning',
    title: 'This bin is not expected here',
    detail: `${chipCode} is recorded for the office. You can still complete the task.`,
  };
}

export function ScanBinScreen({ route, navigation }: ScreenProps<'ScanBin'>) {
  const { taskId } = route.params;
  const { proof, chipReader, device } = useServices();
  const task = useTask(taskId);
  const action = useAction();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [verdict, setVerdict] = useState<Verdict>();

  /** Resolves to whether the code was taken. */
  const scan = useCallback(
    async (code: string) => {
      try {
        const result = await proof.scanBin(taskId, code);
        if (!result.isRepeat) device.alerts.haptic(result.matched ? 'success' : 'error');
        // A reader held to one chip repeats it, which is no news.
        setVerdict((shown) =>
          result.isRepeat && shown?.detail === result.chipCode ? shown : verdictOn(result),
        );
        return true;
      } catch (error) {
        setVerdict({ tone: 'danger', title: messageOf(error) });
        return false;
      }
    },
    [proof, device, taskId],
  );
  useEffect(() => chipReader.open(scan), [chipReader, scan]);

  // The field is emptied first, since a keyboard-mode reader may already be typing the next code.
  async function add(code: string) {
    input.current?.clear();
    setTyped('');
    const taken = await scan(code);
    if (!taken) setTyped((current) => current || code);
    return taken;
  }

  const finish = () =>
    action.run(async () => {
      if (typed.trim() === '' || (await add(typed))) navigation.goBack();
    });

  return (
    <Screen
      back
      title="Scan bin"
      subtitle={task?.customerName}
      footer={<Button label="Done" onPress={finish} />}
    >
      {verdict && <Notice {...verdict} />}
      <ReaderPanel />
      <Field
        ref={input}
        label="Or type the chip code"
        icon="barcode-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="enter"
        submitBehavior="submit"
        // The web build knows only the older name of the same setting.
        blurOnSubmit={false}
        value={typed}
        onChangeText={setTyped}
        // A keyboard-mode reader types faster than state updates, so the event's own text is used.
        onSubmitEditing={({ nativeEvent }) => add(nativeEvent.text)}
        trailing={<Button kind="link" label="Add" onPress={() => add(typed)} />}
      />
      {task && <BinList task={task} />}
    </Screen>
  );
}
