import { isPlaced } from '../../domain/nearest';
import { useFormat } from '../../hooks/useFormat';
import type { Position } from '../../services/work/whereabouts';
import { degrees, dotted } from '../../utils/format';
import { Row } from '../ui/Row';

/** `position` is undefined while it is being looked for. */
export function PositionRow({ position }: { position: Position | undefined }) {
  const format = useFormat();
  if (!position) return <Row icon="locate" tone="neutral" title="Finding your position…" />;
  if (!isPlaced(position))
    return (
      <Row
        icon="location-outline"
        tone="warning"
        title="No GPS position"
        detail="Tell the office where it happened."
      />
    );
  const accuracy = position.accuracyM !== null && `±${format.number(position.accuracyM)} m`;
  return (
    <Row
      icon="location"
      tone="success"
      title="GPS position attached"
      detail={dotted(degrees(position), accuracy)}
    />
  );
}
