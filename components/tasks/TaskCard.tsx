import { memo } from 'react';

import type { Task } from '../../domain/records';
import { ListCard } from '../ui/ListCard';
import { jobOf, TASK_STATUS_CHIPS, taskIcon } from './taskLook';

interface Props {
  task: Task;
  /** Shown in place of the type and size. */
  note?: string;
  onOpen(taskId: string): void;
}

export const TaskCard = memo(function TaskCard({ task, note = jobOf(task), onOpen }: Props) {
  return (
    <ListCard
      icon={taskIcon(task.type)}
      title={task.customerName}
      text={task.address}
      note={note}
      chip={TASK_STATUS_CHIPS[task.status]}
      onPress={() => onOpen(task.id)}
    />
  );
});
