import type { Task, TaskStatus, TaskType } from '../../domain/records';
import { dotted } from '../../utils/format';
import { TASK_TYPE_LABELS } from '../../utils/labels';
import type { ChipProps } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

export const TASK_STATUS_CHIPS: Record<TaskStatus, ChipProps> = {
  assigned: { label: 'Assigned', tone: 'neutral' },
  en_route: { label: 'En route', tone: 'info' },
  on_site: { label: 'On site', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export const taskIcon = (type: TaskType): IconName =>
  type === 'bin_collection' ? 'trash' : 'skip';

export const jobOf = ({ type, containerSize }: Task) =>
  dotted(TASK_TYPE_LABELS[type], containerSize);
