import type { Change } from '../../../domain/changes';
import { newReply, newTicket, readEffect } from '../../../domain/tickets';
import { earlierOf } from '../../../domain/time';
import type { ChangeHandler } from '../../core/changeHandler';
import type { Write } from '../../core/companyWrite';
import { ownedBy } from '../../core/table';
import { taskOfDriver } from '../tasks/tasks.access';
import { tickets } from './tickets.model';
import { addMessage, editTicket, publishTicket, threadOf } from './tickets.service';
import { driverReply, repliesRead, ticketRaised } from './tickets.validation';

/** Nothing was written after it arrived, however fast the phone's clock. */
const onArrival = <T extends Change>({ now }: Write, change: T) => ({
  ...change,
  at: earlierOf(change.at, now),
});

const raiseTicket: ChangeHandler<'ticket.create'> = async (write, change, driver) => {
  const ticket = newTicket(onArrival(write, change), driver.operatorId);
  if (ticket.taskId) await taskOfDriver(write, driver.operatorId, ticket.taskId, change.at);
  await publishTicket(write, await tickets.insert(write, ticket));
};

const reply: ChangeHandler<'ticket.reply'> = async (write, change, { operatorId }) => {
  const ticket = await tickets.get(write, change.data.ticketId, ownedBy(operatorId));
  const thread = await threadOf(write, ticket);
  await addMessage(write, ticket, newReply(onArrival(write, change), ticket, thread));
};

const markRead: ChangeHandler<'ticket.read'> = async (write, change, { operatorId }) => {
  const ticket = await tickets.get(write, change.data.ticketId, ownedBy(operatorId));
  await editTicket(write, ticket, readEffect(ticket, change));
};

export const ticketChanges = {
  'ticket.create': { data: ticketRaised, apply: raiseTicket },
  'ticket.reply': { data: driverReply, apply: reply },
  'ticket.read': { data: repliesRead, apply: markRead },
};
