import type { Change } from './changes';
import type { Ticket, TicketMessage } from './records';
import { earlierOf, laterOf, toEpochMs, toInstant, type Instant } from './time';

export function newTicket({ at, data }: Change<'ticket.create'>, operatorId: string): Ticket {
  const { ticketId, positionAgeMs, ...fields } = data;
  return {
    ...fields,
    id: ticketId,
    operatorId,
    positionAt: positionAgeMs === undefined ? null : toInstant(toEpochMs(at) - positionAgeMs),
    status: 'open',
    createdAt: at,
    handledAt: null,
    readUpTo: null,
  };
}

/** Phone and server never quite agree on the time, so a thread is ordered by what each had seen. */
const dateAfter = (seen: Instant[], at: Instant) =>
  seen.map((each) => toInstant(toEpochMs(each) + 1)).reduce(laterOf, at);

const timesOf = (thread: TicketMessage[]) => thread.map(({ sentAt }) => sentAt);

/** A phone cannot have seen more than the office has done. */
const seenOf = ({ handledAt, createdAt }: Ticket, claimed = createdAt) =>
  earlierOf(claimed, handledAt ?? createdAt);

export const officeTime = (ticket: Ticket, thread: TicketMessage[], now: Instant) =>
  dateAfter([ticket.createdAt, ...timesOf(thread)], now);

export function newReply(
  { at, data }: Change<'ticket.reply'>,
  ticket: Ticket,
  thread: TicketMessage[],
): TicketMessage {
  const { messageId: id, ticketId, body, after } = data;
  const own = thread.filter(({ author }) => author === 'operator');
  const sentAt = dateAfter([seenOf(ticket, after), ...timesOf(own)], at);
  return { id, ticketId, body, author: 'operator', sentAt };
}

/** A reply that was written before the office closed the ticket does not reopen it. */
export function messageEffect(ticket: Ticket, { author, sentAt }: TicketMessage): Partial<Ticket> {
  if (author === 'office') return { status: 'answered', handledAt: sentAt };
  const closedSince = ticket.status === 'closed' && sentAt < (ticket.handledAt ?? '');
  return closedSince ? {} : { status: 'open' };
}

export const readEffect = (ticket: Ticket, { data }: Change<'ticket.read'>): Partial<Ticket> => ({
  readUpTo: laterOf(ticket.readUpTo ?? '', seenOf(ticket, data.upTo)),
});

/** Only a reply that its ticket knows of can be marked as read. */
export const isUnread = ({ author, sentAt }: TicketMessage, ticket: Ticket | undefined) =>
  author === 'office' && sentAt > (ticket?.readUpTo ?? '') && sentAt <= (ticket?.handledAt ?? '');
