import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import {
  TICKET_CATEGORIES,
  TICKET_STATUSES,
  type Ticket,
  type TicketMessage,
} from '../../../domain/records';
import { DAY } from '../../../domain/time';
import {
  id,
  instant,
  oneOf,
  place,
  shape,
  text,
  wholeNumber,
  withWholePlace,
} from '../../core/schemas';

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
  shape<ChangeData['ticket.create']>({
    ...fields,
    ticketId: id,
    positionAgeMs: wholeNumber(DAY).optional(),
  }),
);
export const driverReply = shape<ChangeData['ticket.reply']>({
  messageId: id,
  ticketId: id,
  body: words,
  after: instant.optional(),
});
export const repliesRead = shape<ChangeData['ticket.read']>({ ticketId: id, upTo: instant });
export const officeReply = shape<{ body: string }>({ body: words });
export const ticketEdits = shape<Pick<Ticket, 'status'>>({ status: ticketStatus });

export const ticketRecord = shape<Ticket>({
  ...fields,
  id,
  operatorId: id,
  status: ticketStatus,
  createdAt: instant,
  positionAt: instant.allow(null).description('When the phone was at that position'),
  handledAt: instant.allow(null).description('When the office last replied or set the status'),
  readUpTo: instant
    .allow(null)
    .description('The time of the latest reply that the driver has read'),
});

export const messageRecord = shape<TicketMessage>({
  id,
  ticketId: id,
  author: oneOf(['operator', 'office']),
  body: words,
  sentAt: instant,
});
