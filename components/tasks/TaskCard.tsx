import dayjs from 'dayjs';
import { memo } from 'react';

import type { Task } from '../../domain/records';
import { isFinished, withdrawalOf, type WorkingDay } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import type { ChipProps } from '../ui/Chip';
import { ListCard } from '../ui/ListCard';
import { jobOf, statusChip, taskIcon } from './taskLook';

const MARKS = {
  new: { label: 'New', tone: 'accent' },
  changed: { label: 'Changed', tone: 'accent' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  postponed: { label: 'Postponed', tone: 'danger' },
  reassigned: { label: 'Reassigned', tone: 'danger' },
} as const;

interface Props {
  task: Task;
  stopNumber?: number;
  /** To mark a task that is withdrawn, or left from an earlier day. */
  day?: WorkingDay | null;
  /** Shown in place of the type and size. */
  note?: string;
  onOpen(taskId: string): void;
}

function useMarks(task: Task, day: Props['day']) {
  const format = useFormat();
  const mark = useAppStore('taskMarks', ({ marks }) => marks[task.id]);
  const marks: ChipProps[] = [];
  if (isFinished(task)) return marks;
  const withdrawal = day && withdrawalOf(task, day);
  if (withdrawal) return [MARKS[withdrawal]];
  if (mark) marks.push(MARKS[mark]);
  if (day && (task.dueFrom ?? task.createdAt) < day.start) {
    const date = format.day(dayjs(task.scheduledDate ?? task.createdAt).toISOString());
    marks.push({ label: `From ${date}`, tone: 'warning' });
  }
  return marks;
}

export const TaskCard = memo(function TaskCard(props: Props) {
  const { task, stopNumber, day, note = jobOf(task), onOpen } = props;
  return (
    <ListCard
      icon={taskIcon(task.type)}
      title={stopNumber ? `${stopNumber}. ${task.customerName}` : task.customerName}
      text={task.address}
      note={note}
      marks={useMarks(task, day)}
      chip={statusChip(task.status)}
      onPress={() => onOpen(task.id)}
    />
  );
});
