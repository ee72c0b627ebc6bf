import type { TicketChanges } from '../changes';
import { newReply, newTicket, ticketStatusAfter } from '../tickets';
import type { Replays } from './replays';

export const TICKET_REPLAYS: Replays<keyof TicketChanges> = {
  'ticket.create': (draft, change, by) => draft.add('tickets', newTicket(change, by.id)),
  'ticket.reply'(draft, change) {
    const reply = newReply(change);
    if (!draft.add('messages', reply)) return;
    draft.edit('tickets', reply.ticketId, () => ({ status: ticketStatusAfter(reply) }));
  },
};
