import { useServices } from '../../contexts/ServicesContext';
import { isPlaced } from '../../domain/nearest';
import type { Ticket } from '../../domain/records';
import { SECOND, toEpochMs, toInstant } from '../../domain/time';
import { useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useLoaded } from '../../hooks/useLoaded';
import { useNow } from '../../hooks/useNow';
import { POSITION_HOLDS_FOR } from '../../services/work/whereabouts';
import { degrees, dotted } from '../../utils/format';
import { Row } from '../ui/Row';

const NO_POSITION = (
  <Row
    icon="location-outline"
    tone="warning"
    title="No GPS position"
    detail="Tell the office where it happened."
  />
);

type Props = Pick<Ticket, 'lat' | 'lng' | 'accuracyM' | 'positionAt' | 'createdAt'>;

export function PositionRow({ accuracyM, positionAt, createdAt, ...place }: Props) {
  const format = useFormat();
  const { now } = useServices();
  if (!isPlaced(place)) return NO_POSITION;
  if (positionAt && toEpochMs(createdAt) - toEpochMs(positionAt) > POSITION_HOLDS_FOR) {
    return (
      <Row
        icon="time-outline"
        tone="warning"
        title={`Last known position, from ${format.when(positionAt, now())}`}
        detail={`${degrees(place)}. Tell the office where it happened.`}
      />
    );
  }
  const accuracy = accuracyM !== null && `±${format.number(accuracyM)} m`;
  return (
    <Row
      icon="location"
      tone="success"
      title="GPS position attached"
      detail={dotted(degrees(place), accuracy)}
    />
  );
}

/** The position that a ticket would carry if it were sent now. */
export function LivePositionRow() {
  const { freshPosition, tickets } = useServices();
  const { session } = useWorkday();
  const isSearching = useLoaded(freshPosition) === undefined;
  const now = toInstant(useNow(SECOND));
  const position = tickets.position();
  if (position) return <PositionRow {...position} positionAt={position.at} createdAt={now} />;
  if (session && isSearching)
    return <Row icon="locate" tone="neutral" title="Finding your position…" />;
  return NO_POSITION;
}
