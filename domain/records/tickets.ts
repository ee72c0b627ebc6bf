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
  status: (typeof TICKET_STATUSES)[number];
  createdAt: Instant;
}

export interface TicketMessage {
  id: string;
  ticketId: string;
  author: 'operator' | 'office';
  body: string;
  sentAt: Instant;
}
