import { useState } from 'react';

import { previousOdometer } from '../../domain/workday';
import { useAction } from '../../hooks/useAction';
import { useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { ODOMETER_LOWER, type OdometerEntry } from '../../services/workday/shiftActions';
import { ODOMETER_UNIT_LABELS } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';

interface Options {
  optional?: boolean;
  submitLabel: string;
  onSubmit(entry: OdometerEntry): Promise<unknown>;
}

/** An odometer field and its button, which asks a second time for a reading below the last. */
export function useOdometerForm({ optional, submitLabel, onSubmit }: Options) {
  // The form stays about the vehicle it was opened for, whatever a pull brings meanwhile.
  const [workday] = useState(useWorkday());
  const format = useFormat();
  const action = useAction();
  // A driver who gave the reading on leaving the vehicle is no longer beside it.
  const [typed, setTyped] = useState(String(workday.lastSession?.endOdometer ?? ''));
  const lowerConfirmed = action.refusal?.code === ODOMETER_LOWER;
  const unit = ODOMETER_UNIT_LABELS[workday.vehicle?.odometerUnit ?? 'km'];
  const previous = previousOdometer(workday);

  return {
    action,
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
        label={lowerConfirmed ? 'Confirm lower reading' : submitLabel}
        onPress={() => action.run(() => onSubmit({ typed, lowerConfirmed }))}
      />
    ),
  };
}
