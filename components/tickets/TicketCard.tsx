import { useServices } from '../../contexts/ServicesContext';
import type { Ticket } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { ListCard } from '../ui/ListCard';
import { categoryLook } from './ticketLook';
import { useTicketChip, useUnreadReplies } from './useTickets';

export function TicketCard({ ticket, onPress }: { ticket: Ticket; onPress(): void }) {
  const { now } = useServices();
  const hasNews = useUnreadReplies().some(({ ticketId }) => ticketId === ticket.id);
  return (
    <ListCard
      {...categoryLook(ticket.category)}
      text={ticket.notes}
      note={useFormat().when(ticket.createdAt, now())}
      marks={hasNews ? [{ label: 'New reply', tone: 'accent' }] : []}
      chip={useTicketChip(ticket)}
      onPress={onPress}
    />
  );
}
