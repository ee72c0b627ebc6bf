import { raiseTicket, replyAsDriver } from './tickets.service';
import { driverReply, ticketRaised } from './tickets.validation';

export const ticketChanges = {
  'ticket.create': { data: ticketRaised, apply: raiseTicket },
  'ticket.reply': { data: driverReply, apply: replyAsDriver },
};
