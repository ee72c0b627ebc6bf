import { useState } from 'react';

import { previousOdometer } from '../../domain/workday';
import type { useAction } from '../../hooks/useAction';
import { useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import type { OdometerEntry } from '../../services/workday/shiftActions';
import { ODOMETER_UNIT_LABELS } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';

const CONFIRM_LABELS: Record<string, string> = {
  odometer_lower: 'Confirm lower reading',
  odometer_high: 'Confirm high reading',
};

interface Options {
  action: ReturnType<typeof useAction>;
  optional?: boolean;
  submitLabel: string;
  onSubmit(entry: OdometerEntry): Promise<unknown>;
}

/** An odometer field and its button, which asks a second time for a doubtful reading. */
export function useOdometerForm({ action, optional, submitLabel, onSubmit }: Options) {
  // The form stays about the vehicle it was opened for, whatever a pull brings meanwhile.
  const [workday] = useState(useWorkday());
  const format = useFormat();
  // A driver who gave the reading on leaving the vehicle is no longer beside it.
  const [typed, setTyped] = useState(String(workday.lastSession?.endOdometer ?? ''));
  const confirmLabel = action.refusal ? CONFIRM_LABELS[action.refusal.code] : undefined;
  const unit = ODOMETER_UNIT_LABELS[workday.vehicle?.odometerUnit ?? 'km'];
  const previous = previousOdometer(workday);

  return {
    field: (
      <Field
        label={`Odometer in ${unit}${optional ? ' (optional)' : ''}`}
        icon="speedometer-outline"
        inputMode="numeric"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          action.clear();
        }}
        error={action.errorFor('odometer')}
        hint={previous === null ? undefined : `Last reading: ${format.number(previous)} ${unit}`}
      />
    ),
    button: (
      <Button
        label={confirmLabel ?? submitLabel}
        onPress={() => action.run(() => onSubmit({ typed, confirmed: confirmLabel !== undefined }))}
      />
    ),
  };
}
