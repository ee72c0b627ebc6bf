import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { Ticket } from '../../domain/records';
import { attachPhotos } from './photos';
import type { WorkContext } from './workContext';

export type TicketForm = Pick<Ticket, 'category' | 'notes' | 'taskId'> & { photoIds: string[] };

export function createTicketActions(context: WorkContext) {
  const { commit, device, whereabouts } = context;

  return {
    /** A form passes the search for a position that it began on opening. */
    async raise({ category, taskId, photoIds, ...form }: TicketForm, position = whereabouts.now()) {
      const notes = typedText(form.notes, {
        field: 'notes',
        name: 'what happened',
        max: LIMITS.notes,
      });
      const ticketId = device.newId();
      await commit(
        { type: 'ticket.create', data: { ticketId, taskId, category, notes, ...(await position) } },
        ...attachPhotos(context, { parentType: 'ticket', parentId: ticketId }, photoIds),
      );
      return ticketId;
    },

    async reply(ticketId: string, typed: string) {
      const body = typedText(typed, { field: 'body', name: 'a message', max: LIMITS.notes });
      await commit({ type: 'ticket.reply', data: { messageId: device.newId(), ticketId, body } });
    },
  };
}
