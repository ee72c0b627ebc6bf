import { useOverlay } from '../../contexts/OverlayContext';
import type { WeighRequest } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ReplaceWeightSheet({
  weigh,
  onReplace,
}: {
  weigh: WeighRequest;
  onReplace(): void;
}) {
  const { close } = useOverlay();
  const weight = useFormat().kilograms(weigh.weightKg!);
  const replace = () => {
    close();
    onReplace();
  };
  return (
    <Sheet
      title={`Replace the ${weigh.kind}?`}
      actions={
        <>
          <Button label={`Keep ${weight}`} onPress={close} />
          <Button kind="danger" label="Replace it" onPress={replace} />
        </>
      }
    >
      <Text muted>The new weight will count instead.</Text>
    </Sheet>
  );
}
