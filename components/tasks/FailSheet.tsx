import { useState } from 'react';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

const COMMON_REASONS = Object.fromEntries(
  ['No access', 'Site closed', 'Not put out', 'Overloaded', 'Contaminated'].map((reason) => [
    reason,
    reason,
  ]),
);

export function FailSheet({ taskId, onFailed }: { taskId: string; onFailed(): void }) {
  const { tasks } = useServices();
  const { close } = useOverlay();
  const action = useAction();
  const [common, setCommon] = useState<string | null>(null);
  const [details, setDetails] = useState('');

  async function fail() {
    await tasks.fail(taskId, [common, details.trim()].filter(Boolean).join(': '));
    close();
    onFailed();
  }

  return (
    <Sheet
      title="Why can it not be done?"
      actions={<Button label="Fail task" onPress={() => action.run(fail)} />}
    >
      <Choices
        label="Reason"
        options={COMMON_REASONS}
        value={common}
        onChange={(reason) => {
          setCommon(reason === common ? null : reason);
          action.clear();
        }}
      />
      <Field
        label="Details, or another reason"
        multiline
        value={details}
        onChangeText={setDetails}
        error={action.errorFor('reason')}
      />
    </Sheet>
  );
}
