import type { Ticket } from '../../domain/records';
import { TICKET_CATEGORY_LABELS } from '../../utils/labels';
import type { ChipProps } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

export const TICKET_STATUS_CHIPS: Record<Ticket['status'], ChipProps> = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

const ICONS: Record<Ticket['category'], IconName> = {
  incident: 'warning',
  access: 'lock-closed',
  damage: 'hammer',
  contamination: 'flask',
  other: 'chatbubble',
};

export const categoryLook = (category: Ticket['category']) => ({
  icon: ICONS[category] ?? ICONS.other,
  title: TICKET_CATEGORY_LABELS[category] ?? TICKET_CATEGORY_LABELS.other,
});
