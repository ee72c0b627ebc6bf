import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { toEpochMs, type Instant } from '../../domain/time';
import type { TicketDraft } from '../../stores/ticketDraftStore';
import { attachPhotos } from './photos';
import { createDraftKeeper } from './ticketDraft';
import type { WorkContext } from './workContext';

export function createTicketActions(context: WorkContext) {
  const { commit, device, records, stores, time, whereabouts } = context;
  const keepDraft = createDraftKeeper(context);

  function positionNow() {
    const position = whereabouts.lastKnown();
    if (!position) return { lat: null, lng: null, accuracyM: null };
    const { lat, lng, accuracyM, at } = position;
    return {
      lat,
      lng,
      accuracyM,
      positionAgeMs: Math.max(0, Math.round(time.now() - toEpochMs(at))),
    };
  }

  return {
    keepDraft,
    /** The position that a ticket sent now would carry. */
    position: whereabouts.lastKnown,

    /** Never waits for a position, so that what is sent is what the form shows. */
    async raise(form: Omit<TicketDraft, 'id'> & { id?: string }) {
      const { id: ticketId = device.newId(), category, taskId, photoIds } = form;
      const notes = typedText(form.notes, {
        field: 'notes',
        name: 'what happened',
        max: LIMITS.notes,
      });
      await commit(
        { type: 'ticket.create', data: { ticketId, taskId, category, notes, ...positionNow() } },
        ...attachPhotos(context, { parentType: 'ticket', parentId: ticketId }, photoIds),
      );
      if (stores.ticketDraft.getState().draft?.id === ticketId) await keepDraft(null);
      return ticketId;
    },

    async reply(ticketId: string, typed: string) {
      const body = typedText(typed, { field: 'body', name: 'a message', max: LIMITS.notes });
      const after = records().tickets.get(ticketId)?.handledAt;
      const data = { messageId: device.newId(), ticketId, body, ...(after && { after }) };
      await commit({ type: 'ticket.reply', data });
    },

    markRead: (ticketId: string, upTo: Instant) =>
      commit({ type: 'ticket.read', data: { ticketId, upTo } }),
  };
}
