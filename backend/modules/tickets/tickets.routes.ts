import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { cursorOnly, id, pageOf } from '../../core/schemas';
import { ANY_OWNER } from '../../core/table';
import { messages, tickets } from './tickets.model';
import { replyAsOffice, setTicketStatus } from './tickets.service';
import {
  messageRecord,
  officeReply,
  ticketEdits,
  ticketRecord,
  ticketStatus,
} from './tickets.validation';

export const ticketRoutes = [
  listRoute('/v1/office/tickets', tickets, {
    summary: 'List tickets',
    record: ticketRecord,
    parameters: {
      status: [ticketStatus, 'r.status = ?'],
      operatorId: [id, 'r.operator_id = ?'],
      taskId: [id, 'r.task_id = ?'],
      ...periodOf('created_at'),
    },
  }),
  getRoute('/v1/office/tickets/:id', tickets, ticketRecord),
  officeRoute('PATCH /v1/office/tickets/:id', {
    summary: 'Close or reopen a ticket',
    body: ticketEdits,
    answer: ticketRecord,
    handle: ({ write, id, body }) => write((tx) => setTicketStatus(tx, id, body.status)),
  }),
  officeRoute('GET /v1/office/tickets/:id/messages', {
    summary: "Read a ticket's thread",
    query: cursorOnly,
    answer: pageOf(messageRecord),
    async handle({ scope, id, query }) {
      await tickets.get(scope, id, ANY_OWNER);
      return messages.page(scope, query.cursor, { 'r.ticket_id = ?': id });
    },
  }),
  getRoute('/v1/office/messages/:id', messages, messageRecord),
  officeRoute('POST /v1/office/tickets/:id/messages', {
    summary: 'Reply to a ticket, which makes it answered',
    body: officeReply,
    status: 201,
    answer: messageRecord,
    handle: ({ write, id, body }) => write((tx) => replyAsOffice(tx, id, body.body)),
  }),
];
