import type { Ticket, TicketMessage } from '../../../domain/records';
import { messageEffect, officeTime } from '../../../domain/tickets';
import { DAY } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import { tellOffice } from '../../core/officeEvents';
import { ANY_OWNER } from '../../core/table';
import { isPublished, publish } from '../feed/feed.model';
import { messages, tickets } from './tickets.model';

/** A ticket leaves its author's phone once it has been quiet for this long. */
const QUIET_TICKET_LIFE = 60 * DAY;

export const threadOf = (write: Write, { id }: Ticket) =>
  messages.all(write, { 'r.ticket_id = ?': id });

export async function publishTicket(write: Write, ticket: Ticket) {
  const { id: rootId, operatorId } = ticket;
  const hadLeftThePhone = !(await isPublished(write, rootId));
  await publish(write, 'tickets', rootId, { operatorId, keepFor: QUIET_TICKET_LIFE });
  if (hadLeftThePhone) {
    const photos = await write.sql.rows<{ id: string }>(
      "select id from photos where parent_id = $1 and parent_type = 'ticket'",
      [rootId],
    );
    for (const { id } of photos) await publish(write, 'photos', id, { operatorId, rootId });
    for (const { id } of await threadOf(write, ticket))
      await publish(write, 'messages', id, { operatorId, rootId });
  }
  write.announce((live) => live.hint(rooms.operator(operatorId)));
  tellOffice(write, 'ticket', rootId);
  return ticket;
}

export const editTicket = async (write: Write, { id }: Ticket, effect: Partial<Ticket>) =>
  publishTicket(write, await tickets.update(write, id, effect));

export async function addMessage(write: Write, ticket: Ticket, fields: Partial<TicketMessage>) {
  const { id: rootId, operatorId } = ticket;
  const message = await messages.insert(write, fields);
  await editTicket(write, ticket, messageEffect(ticket, message));
  await publish(write, 'messages', message.id, { operatorId, rootId });
  write.announce((live) => live.toDrivers(rooms.operator(operatorId), 'ticket:message', message));
  tellOffice(write, 'message', message.id);
  return message;
}

export async function setTicketStatus(write: Write, id: string, status: Ticket['status']) {
  const ticket = await tickets.get(write, id, ANY_OWNER);
  const handledAt = officeTime(ticket, await threadOf(write, ticket), write.now);
  return editTicket(write, ticket, { status, handledAt });
}

export async function replyAsOffice(write: Write, ticketId: string, body: string) {
  const ticket = await tickets.get(write, ticketId, ANY_OWNER);
  const sentAt = officeTime(ticket, await threadOf(write, ticket), write.now);
  return addMessage(write, ticket, { ticketId, author: 'office', body, sentAt });
}
