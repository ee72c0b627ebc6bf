import { useState } from 'react';

import { useOverlay } from '../../contexts/OverlayContext';
import { matching } from '../../domain/input/search';
import { useTodaysTasks } from '../../hooks/useTodaysTasks';
import { TaskCard } from '../tasks/TaskCard';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MOST_LISTED = 10;

export function TaskPickerSheet({ onPick }: { onPick(taskId: string): void }) {
  const { close } = useOverlay();
  const { open, done } = useTodaysTasks();
  const [query, setQuery] = useState('');
  const tasks = [...open, ...done];
  const found = matching(tasks, query, ({ customerName, address }) => `${customerName} ${address}`);

  function pick(taskId: string) {
    onPick(taskId);
    close();
  }

  return (
    <Sheet title="Which task?">
      {tasks.length > MOST_LISTED && (
        <Field
          label={`Search all ${tasks.length} tasks`}
          icon="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {found.slice(0, MOST_LISTED).map((task) => (
        <TaskCard key={task.id} task={task} onOpen={pick} />
      ))}
      {found.length === 0 && <Text muted>No task found for today.</Text>}
    </Sheet>
  );
}
