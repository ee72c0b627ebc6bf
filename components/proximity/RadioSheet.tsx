import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { RadioProblem } from '../../stores/proximityStore';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export const RADIO_PROBLEM_WORDS: Record<RadioProblem, { title: string; advice: string }> = {
  off: { title: 'Bluetooth is off', advice: 'Switch Bluetooth on in Settings.' },
  permission_refused: {
    title: 'Bluetooth is not allowed',
    advice: 'Allow Bluetooth or “Nearby devices” for Binnacle in Settings.',
  },
  unsupported: {
    title: 'This phone has no Bluetooth',
    advice: 'Ask the office for another phone.',
  },
  scan_failed: {
    title: 'Bluetooth is not scanning',
    advice: 'Binnacle keeps trying. Check that location is on, and switch Bluetooth off and on.',
  },
};

export function RadioSheet({ problem }: { problem: RadioProblem }) {
  const { bluetooth } = useServices().device;
  const { close } = useOverlay();
  const action = useAction();
  const { title, advice } = RADIO_PROBLEM_WORDS[problem];
  const openSettings = () =>
    action.run(() =>
      bluetooth.openSettings(problem === 'scan_failed' ? 'off' : problem).then(close),
    );

  return (
    <Sheet
      title={title}
      actions={problem !== 'unsupported' && <Button label="Open settings" onPress={openSettings} />}
    >
      <Text>{advice}</Text>
      <Text variant="small" muted>
        Until then the app cannot warn you of yard staff near the vehicle, or use the bin reader.
      </Text>
    </Sheet>
  );
}
