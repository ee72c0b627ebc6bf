import type { Task, TaskStatus, TaskType } from '../../domain/records';
import { dotted } from '../../utils/format';
import { TASK_TYPE_LABELS } from '../../utils/labels';
import type { ChipProps } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

const TASK_STATUS_CHIPS: Record<TaskStatus, ChipProps> = {
  assigned: { label: 'Assigned', tone: 'neutral' },
  en_route: { label: 'En route', tone: 'info' },
  on_site: { label: 'On site', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

/** For a status or a type from a newer server, which this app has no words for. */
const spelledOut = (name: string) =>
  name.replace(/^./, (first) => first.toUpperCase()).replaceAll('_', ' ');

export const statusChip = (status: TaskStatus): ChipProps =>
  TASK_STATUS_CHIPS[status] ?? { label: spelledOut(status), tone: 'neutral' };

export const taskIcon = (type: TaskType): IconName =>
  type === 'bin_collection' ? 'trash' : 'skip';

export const jobOf = ({ type, containerSize }: Task) =>
  dotted(TASK_TYPE_LABELS[type] ?? spelledOut(type), containerSize);
