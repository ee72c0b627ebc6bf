import { View } from 'react-native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Task } from '../../domain/records';
import { missingProof, proofHeld } from '../../domain/tasks';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { space } from '../ui/theme/tokens';
import { FailSheet } from './FailSheet';

const NEXT_STEP = {
  assigned: { label: 'Start', icon: 'play', step: 'start' },
  en_route: { label: 'Arrive', icon: 'location', step: 'arrive' },
  on_site: { label: 'Complete', icon: 'checkmark', step: 'complete' },
} as const;

export function TaskSteps({ task, onFinished }: { task: Task; onFinished(): void }) {
  const { tasks, device, stores } = useServices();
  const overlay = useOverlay();
  const action = useAction({ showsOwnErrors: true });
  const has = useAppStore('records', (records) => proofHeld(records, task));
  const next = NEXT_STEP[task.status as keyof typeof NEXT_STEP];
  if (!next) return <Notice tone="warning" title="Update the app to work on this task." />;
  const { label, icon, step } = next;
  // What is missing shrinks as the driver adds it.
  const problem =
    action.refusal?.code === 'proof_missing' ? missingProof(task, has) : action.refusal?.message;

  async function takeStep() {
    await tasks[step](task.id);
    device.alerts.haptic('success');
    if (step !== 'complete') return;
    stores.toast.setState({ toast: { tone: 'success', text: `Completed: ${task.customerName}` } });
    onFinished();
  }

  return (
    <>
      {problem ? <Notice tone="danger" title={problem} /> : null}
      <View style={{ flexDirection: 'row', gap: space.sm }}>
        <Button
          kind="danger"
          label="Fail"
          onPress={() => overlay.open(<FailSheet taskId={task.id} onFailed={onFinished} />)}
          style={{ minWidth: 88 }}
        />
        <Button
          icon={icon}
          label={label}
          disabled={action.busy}
          onPress={() => action.run(takeStep)}
          style={{ flex: 1 }}
        />
      </View>
    </>
  );
}
