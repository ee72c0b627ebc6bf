import type { Change } from './changes';
import type { Ticket, TicketMessage } from './records';

export function newTicket({ at, data }: Change<'ticket.create'>, operatorId: string): Ticket {
  const { ticketId, ...fields } = data;
  return { ...fields, id: ticketId, operatorId, status: 'open', createdAt: at };
}

export function newReply({ at, data }: Change<'ticket.reply'>): TicketMessage {
  const { messageId, ...fields } = data;
  return { ...fields, id: messageId, author: 'operator', sentAt: at };
}

export const ticketStatusAfter = ({ author }: TicketMessage): Ticket['status'] =>
  author === 'office' ? 'answered' : 'open';
