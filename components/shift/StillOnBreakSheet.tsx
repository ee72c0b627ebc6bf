import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Instant } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function StillOnBreakSheet({ droveOffAt }: { droveOffAt: Instant }) {
  const { shift } = useServices();
  const { close } = useOverlay();
  const action = useAction();
  const time = useFormat().time(droveOffAt);
  const answer = (give: () => Promise<unknown>) => () => action.run(() => give().then(close));

  return (
    <Sheet
      title="Still on break?"
      actions={
        <>
          <Button label={`End it at ${time}`} onPress={answer(() => shift.endBreak(droveOffAt))} />
          <Button kind="plain" label="End it now" onPress={answer(() => shift.endBreak())} />
          <Button kind="plain" label="I am still on break" onPress={answer(shift.stayOnBreak)} />
        </>
      }
    >
      <Text muted>
        You moved off at {time} with your break running. Breaks do not count as work.
      </Text>
    </Sheet>
  );
}
