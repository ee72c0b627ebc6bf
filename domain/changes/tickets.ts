import type { Ticket } from '../records';
import { adds, type ChangeTable } from './links';

export interface TicketChanges {
  'ticket.create': Pick<Ticket, 'taskId' | 'category' | 'notes' | 'lat' | 'lng' | 'accuracyM'> & {
    ticketId: string;
  };
  'ticket.reply': { messageId: string; ticketId: string; body: string };
}

export const TICKET_CHANGES: ChangeTable<TicketChanges> = {
  'ticket.create': {
    label: 'New ticket',
    links: ({ ticketId, taskId }) => adds('tickets', ticketId, taskId),
  },
  'ticket.reply': {
    label: 'Ticket reply',
    links: ({ messageId, ticketId }) => adds('messages', messageId, ticketId),
  },
};
