import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import {
  TICKET_CATEGORIES,
  TICKET_STATUSES,
  type Ticket,
  type TicketMessage,
} from '../../../domain/records';
import { id, instant, oneOf, place, shape, text, withWholePlace } from '../../core/schemas';

const words = text(LIMITS.notes);
export const ticketStatus = oneOf(TICKET_STATUSES);

const fields = {
  taskId: id.allow(null).default(null),
  category: oneOf(TICKET_CATEGORIES),
  notes: words,
  ...place,
  accuracyM: Joi.number().min(0).allow(null).default(null),
};

export const ticketRaised = withWholePlace(
  shape<ChangeData['ticket.create']>({ ...fields, ticketId: id }),
);
export const driverReply = shape<ChangeData['ticket.reply']>({
  messageId: id,
  ticketId: id,
  body: words,
});
export const officeReply = shape<{ body: string }>({ body: words });
export const ticketEdits = shape<Pick<Ticket, 'status'>>({ status: ticketStatus });

export const ticketRecord = shape<Ticket>({
  ...fields,
  id,
  operatorId: id,
  status: ticketStatus,
  createdAt: instant,
});

export const messageRecord = shape<TicketMessage>({
  id,
  ticketId: id,
  author: oneOf(['operator', 'office']),
  body: words,
  sentAt: instant,
});
