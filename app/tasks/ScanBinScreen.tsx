import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { Screen } from '../../components/shell/Screen';
import { BinList, useBinScans } from '../../components/tasks/BinList';
import { ReaderPanel } from '../../components/tasks/ReaderPanel';
import {
  useChipReads,
  useScanFeedback,
  type ScanOutcome,
} from '../../components/tasks/useChipReads';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../contexts/ServicesContext';
import type { Task } from '../../domain/records';
import { isMatched } from '../../domain/tasks';
import { useAction } from '../../hooks/useAction';
import { useTaskInHand } from '../../hooks/useTodaysTasks';
import type { ScreenProps } from '../routes';

/** Judged afresh, since the office may change the chips, or the driver remove the scan. */
function Verdict({ task, read, problem }: ScanOutcome & { task?: Task }) {
  const scan = useBinScans(task).find(({ chipCode }) => chipCode === read?.chipCode);
  if (problem) return <Notice tone="danger" title={problem} />;
  if (!task || !scan) return null;
  if (isMatched(task, scan)) {
    const title = read?.isRepeat ? 'Already scanned' : 'Bin scanned';
    return <Notice tone="success" title={title} detail={scan.chipCode} />;
  }
  return (
    <Notice
      tone="warning"
      title="This bin is not expected here"
      detail={`${scan.chipCode} is recorded for the office. You can still complete the task.`}
    />
  );
}

export function ScanBinScreen({ route, navigation }: ScreenProps<'ScanBin'>) {
  const { taskId } = route.params;
  const { proof } = useServices();
  const task = useTaskInHand(taskId);
  const action = useAction();
  const withFeedback = useScanFeedback();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [last, setLast] = useState<ScanOutcome>({});

  async function scan(code: string) {
    const { read, problem } = await withFeedback(proof.scanBin(taskId, code));
    // A reader held to one chip repeats it, which is no news.
    setLast((shown) =>
      read?.isRepeat && shown.read?.chipCode === read.chipCode ? shown : { read, problem },
    );
    return read;
  }
  useChipReads(true, scan);

  // The field is emptied first, since a keyboard-mode reader may already be typing the next code.
  async function add(code: string) {
    input.current?.clear();
    setTyped('');
    const read = await scan(code);
    if (!read) setTyped((current) => current || code);
    return read;
  }

  /** A code still in the field is taken too, and the screen stays if there is a warning about it. */
  const finish = () =>
    action.run(async () => {
      Keyboard.dismiss();
      if (typed.trim() === '' || (await add(typed))?.matched) navigation.goBack();
    });

  return (
    <Screen
      back
      title="Scan bin"
      subtitle={task?.customerName}
      footer={<Button label="Done" onPress={finish} />}
    >
      <Verdict task={task} {...last} />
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
