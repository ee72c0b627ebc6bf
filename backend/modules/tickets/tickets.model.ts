import type { Ticket, TicketMessage } from '../../../domain/records';
import { defineTable } from '../../core/table';

export const tickets = defineTable<Ticket>({
  name: 'tickets',
  noun: 'ticket',
  columns: [
    'id',
    'operatorId',
    'taskId',
    'category',
    'notes',
    'lat',
    'lng',
    'accuracyM',
    'positionAt',
    'status',
    'createdAt',
    'handledAt',
    'readUpTo',
  ],
  orderBy: 'created_at',
});

export const messages = defineTable<TicketMessage>({
  name: 'ticket_messages',
  noun: 'message',
  columns: ['id', 'ticketId', 'author', 'body', 'sentAt'],
  orderBy: 'sent_at',
});
