import { Button } from '../ui/Button';
import { useTicketsWaiting } from './useTickets';

/** The way to Tickets for a driver who holds no vehicle, and so has no tabs. */
export function TicketsLink({ onPress }: { onPress(): void }) {
  const waiting = useTicketsWaiting();
  return (
    <Button
      kind="link"
      icon="chatbubbles-outline"
      label={waiting > 0 ? `Tickets (${waiting} waiting)` : 'Tickets'}
      onPress={onPress}
    />
  );
}
