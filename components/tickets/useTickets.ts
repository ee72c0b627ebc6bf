import { sortedBy, where } from '../../domain/collections';
import type { Ticket } from '../../domain/records';
import { isUnread } from '../../domain/tickets';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnsent } from '../../hooks/useUnsent';
import type { ChipProps } from '../ui/Chip';
import { TICKET_STATUS_CHIPS } from './ticketLook';

export const useThread = (ticketId: string) =>
  useAppStore('records', ({ messages }) =>
    sortedBy(
      where(messages, (message) => message.ticketId === ticketId),
      ({ sentAt }) => sentAt,
    ),
  );

export const useUnreadReplies = () =>
  useAppStore('records', ({ messages, tickets }) =>
    where(messages, (message) => isUnread(message, tickets.get(message.ticketId))),
  );

/** The unfinished ticket. The app may have died between sending one and removing its draft. */
export function useTicketDraft() {
  const draft = useAppStore('ticketDraft', (state) => state.draft);
  return useAppStore('records', ({ tickets }) => (draft && !tickets.has(draft.id) ? draft : null));
}

/** How many things on the Tickets screen wait for the driver. */
export const useTicketsWaiting = () => useUnreadReplies().length + (useTicketDraft() ? 1 : 0);

/** For a ticket or a reply that the office does not have. */
export function useUnsentChip(id: string): ChipProps | null {
  const unsent = useUnsent(id);
  if (!unsent || unsent.change.type === 'ticket.read') return null;
  return unsent.refusal
    ? { label: 'Not sent', tone: 'danger' }
    : { label: 'Waiting to send', tone: 'neutral' };
}

export const useTicketChip = ({ id, status }: Ticket) =>
  useUnsentChip(id) ?? TICKET_STATUS_CHIPS[status];
