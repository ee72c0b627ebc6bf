import { createStore } from 'zustand/vanilla';

import type { Ticket } from '../domain/records';

export interface TicketDraft extends Pick<Ticket, 'id' | 'category' | 'notes' | 'taskId'> {
  photoIds: string[];
}

/** The ticket that the signed-in driver has begun and not sent. */
export const createTicketDraftStore = () =>
  createStore<{ draft: TicketDraft | null }>(() => ({ draft: null }));
