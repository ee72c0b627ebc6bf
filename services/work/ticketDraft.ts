import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { TICKET_CATEGORIES } from '../../domain/records';
import type { TicketDraft } from '../../stores/ticketDraftStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';

const storedDraft = z.object({
  id: z.string(),
  category: z.enum(TICKET_CATEGORIES),
  notes: z.string(),
  taskId: z.string().nullable(),
  photoIds: z.array(z.string()),
}) satisfies z.ZodType<TicketDraft>;

export const hasInput = ({ notes, photoIds }: TicketDraft) => notes !== '' || photoIds.length > 0;

/** Keeps the ticket that is being written, since the system may end the app behind the camera. */
export function createDraftKeeper({ device: { storage }, errors, stores }: Core) {
  const turn = new Mutex();
  const signedInId = () => stores.account.getState().operator?.id;

  stores.account.subscribe(async ({ operator }, before) => {
    if (operator?.id === before.operator?.id) return;
    stores.ticketDraft.setState({ draft: null });
    if (!operator) return;
    const draft = await turn
      .runExclusive(() => readStored(storage, KEYS.of(operator.id).ticketDraft, storedDraft))
      .catch(errors.noting('ticketDraft.read'));
    if (draft && signedInId() === operator.id) stores.ticketDraft.setState({ draft });
  });

  /** Null, or a form with nothing in it, removes the draft. */
  return async function keepDraft(form: TicketDraft | null) {
    const operatorId = signedInId();
    if (!operatorId) return;
    const key = KEYS.of(operatorId).ticketDraft;
    const draft = form && hasInput(form) ? form : null;
    stores.ticketDraft.setState({ draft });
    // The form still holds it, and Send will say that the phone is full.
    await turn
      .runExclusive(() => (draft ? writeJson(storage, key, draft) : storage.remove(key)))
      .catch(errors.noting('ticketDraft.save'));
  };
}
