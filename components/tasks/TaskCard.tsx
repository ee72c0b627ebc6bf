import dayjs from 'dayjs';
import { memo } from 'react';

import type { Task } from '../../domain/records';
import { isFinished } from '../../domain/tasks';
import type { Instant } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import type { TaskMark } from '../../stores/taskMarkStore';
import type { ChipProps } from '../ui/Chip';
import { ListCard } from '../ui/ListCard';
import { jobOf, statusChip, taskIcon } from './taskLook';

const MARKS: Record<TaskMark, ChipProps> = {
  new: { label: 'New', tone: 'accent' },
  changed: { label: 'Changed', tone: 'accent' },
};

interface Props {
  task: Task;
  stopNumber?: number;
  /** When today began, to mark a task that is left from before. */
  dayStart?: Instant;
  /** Shown in place of the type and size. */
  note?: string;
  onOpen(taskId: string): void;
}

function useMarks(task: Task, dayStart = '') {
  const format = useFormat();
  const mark = useAppStore('taskMarks', ({ marks }) => marks[task.id]);
  const marks: ChipProps[] = [];
  if (isFinished(task)) return marks;
  if (task.cancelledAt) marks.push({ label: 'Cancelled', tone: 'danger' });
  if (mark) marks.push(MARKS[mark]);
  if ((task.dueFrom ?? task.createdAt) < dayStart) {
    const day = format.day(dayjs(task.scheduledDate ?? task.createdAt).toISOString());
    marks.push({ label: `From ${day}`, tone: 'warning' });
  }
  return marks;
}

export const TaskCard = memo(function TaskCard(props: Props) {
  const { task, stopNumber, dayStart, note = jobOf(task), onOpen } = props;
  return (
    <ListCard
      icon={taskIcon(task.type)}
      title={stopNumber ? `${stopNumber}. ${task.customerName}` : task.customerName}
      text={task.address}
      note={note}
      marks={useMarks(task, dayStart)}
      chip={statusChip(task.status)}
      onPress={() => onOpen(task.id)}
    />
  );
});
