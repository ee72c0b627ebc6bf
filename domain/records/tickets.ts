import type { Instant } from '../time';
import type { Place } from './place';

export const TICKET_CATEGORIES = [
  'incident',
  'access',
  'damage',
  'contamination',
  'other',
] as const;
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

export interface Ticket extends Place {
  id: string;
  operatorId: string;
  taskId: string | null;
  category: (typeof TICKET_CATEGORIES)[number];
  notes: string;
  accuracyM: number | null;
  /** When the phone was at that position, which may be long before the ticket was written. */
  positionAt: Instant | null;
  status: (typeof TICKET_STATUSES)[number];
  createdAt: Instant;
  /** When the office last replied or set the status. */
  handledAt: Instant | null;
  /** The time of the latest reply that the driver has read. */
  readUpTo: Instant | null;
}

export interface TicketMessage {
  id: string;
  ticketId: string;
  author: 'operator' | 'office';
  body: string;
  sentAt: Instant;
}
