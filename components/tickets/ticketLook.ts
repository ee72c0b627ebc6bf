import type { Ticket } from '../../domain/records';
import type { ChipProps } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

export const TICKET_STATUS_CHIPS: Record<Ticket['status'], ChipProps> = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const TICKET_ICONS: Record<Ticket['category'], IconName> = {
  incident: 'warning',
  access: 'lock-closed',
  damage: 'hammer',
  contamination: 'flask',
  other: 'chatbubble',
};
