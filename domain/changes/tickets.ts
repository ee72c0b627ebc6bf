import type { Ticket } from '../records';
import type { Instant } from '../time';
import { adds, edits, type ChangeTable } from './links';

export interface TicketChanges {
  'ticket.create': Pick<Ticket, 'taskId' | 'category' | 'notes' | 'lat' | 'lng' | 'accuracyM'> & {
    ticketId: string;
    /** An age and not a time, so that it holds when a wrong clock is corrected. */
    positionAgeMs?: number;
  };
  'ticket.reply': {
    messageId: string;
    ticketId: string;
    body: string;
    /** The ticket's `handledAt` as the driver saw it. */
    after?: Instant;
  };
  'ticket.read': { ticketId: string; upTo: Instant };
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
  'ticket.read': { label: 'Reply read', links: ({ ticketId }) => edits('tickets', ticketId) },
};
