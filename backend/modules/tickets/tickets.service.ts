import { newReply, newTicket, ticketStatusAfter } from '../../../domain/tickets';
import type { Ticket, TicketMessage } from '../../../domain/records';
import { DAY } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import { ANY_OWNER, ownedBy } from '../../core/table';
import type { ChangeHandler } from '../../core/changeHandler';
import { photos } from '../photos/photos.model';
import { isPublished, publish } from '../feed/feed.model';
import { tasks } from '../tasks/tasks.model';
import { messages, tickets } from './tickets.model';

/** A ticket leaves its author's phone once it has been quiet for this long. */
const QUIET_TICKET_LIFE = 60 * DAY;

async function publishTicket(write: Write, { id, operatorId }: Ticket) {
  const hadLeftThePhone = !(await isPublished(write, id));
  await publish(write, 'tickets', id, { operatorId, keepFor: QUIET_TICKET_LIFE });
  if (!hadLeftThePhone) return;
  const audience = { operatorId, rootId: id };
  for (const message of await messages.all(write, { 'r.ticket_id = ?': id })) {
    await publish(write, 'messages', message.id, audience);
  }
  for (const photo of await photos.all(write, {
    'r.parent_id = ?': id,
    'r.parent_type = ?': 'ticket',
  })) {
    await publish(write, 'photos', photo.id, audience);
  }
}

export async function setTicketStatus(write: Write, id: string, status: Ticket['status']) {
  const ticket = await tickets.update(write, id, { status });
  await publishTicket(write, ticket);
  write.announce((live) => live.hint(rooms.operator(ticket.operatorId)));
  return ticket;
}

async function addMessage(write: Write, fields: Partial<TicketMessage>) {
  const message = await messages.insert(write, fields);
  const { id, operatorId } = await setTicketStatus(
    write,
    message.ticketId,
    ticketStatusAfter(message),
  );
  await publish(write, 'messages', message.id, { operatorId, rootId: id });
  write.announce((live) => live.toDrivers(rooms.operator(operatorId), 'ticket:message', message));
  return message;
}

export const raiseTicket: ChangeHandler<'ticket.create'> = async (
  write,
  change,
  { operatorId },
) => {
  if (change.data.taskId) await tasks.get(write, change.data.taskId);
  await publishTicket(write, await tickets.insert(write, newTicket(change, operatorId)));
};

export const replyAsDriver: ChangeHandler<'ticket.reply'> = async (
  write,
  change,
  { operatorId },
) => {
  await tickets.get(write, change.data.ticketId, ownedBy(operatorId));
  await addMessage(write, newReply(change));
};

export async function replyAsOffice(write: Write, ticketId: string, body: string) {
  await tickets.get(write, ticketId, ANY_OWNER);
  return addMessage(write, { ticketId, author: 'office', body, sentAt: write.now });
}
