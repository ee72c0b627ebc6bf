import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useOdometerForm } from './useOdometerForm';

export function StartOdometerSheet() {
  const { shift } = useServices();
  const { close } = useOverlay();
  const form = useOdometerForm({
    action: useAction(),
    submitLabel: 'Save',
    onSubmit: (entry) => shift.noteStartOdometer(entry).then(close),
  });
  return (
    <Sheet title="Start reading" actions={form.button}>
      {form.field}
    </Sheet>
  );
}

export function LeaveVehicleSheet() {
  const { shift } = useServices();
  const { close } = useOverlay();
  const form = useOdometerForm({
    action: useAction(),
    optional: true,
    submitLabel: 'Leave vehicle',
    onSubmit: (entry) => shift.leaveVehicle(entry).then(close),
  });
  return (
    <Sheet title="Leave this vehicle?" actions={form.button}>
      <Text variant="small" muted>
        Tracking stops, and your hours keep running. Scan the next vehicle when you are in it.
      </Text>
      {form.field}
    </Sheet>
  );
}
