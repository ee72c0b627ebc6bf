import type { TicketChanges } from '../changes';
import { where } from '../collections';
import { messageEffect, newReply, newTicket, readEffect } from '../tickets';
import type { Replays } from './replays';

export const TICKET_REPLAYS: Replays<keyof TicketChanges> = {
  'ticket.create': (draft, change, by) => draft.add('tickets', newTicket(change, by.id)),
  'ticket.reply': (draft, change) =>
    draft.edit('tickets', change.data.ticketId, (ticket) => {
      const thread = where(draft.records.messages, ({ ticketId }) => ticketId === ticket.id);
      const reply = newReply(change, ticket, thread);
      return draft.add('messages', reply) ? messageEffect(ticket, reply) : {};
    }),
  'ticket.read': (draft, change) =>
    draft.edit('tickets', change.data.ticketId, (ticket) => readEffect(ticket, change)),
};
