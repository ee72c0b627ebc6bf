import { useState } from 'react';
import { FlatList } from 'react-native';

import { Screen, useListStyle } from '../../components/shell/Screen';
import { TaskCard } from '../../components/tasks/TaskCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Segments } from '../../components/ui/Segments';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useTodaysTasks } from '../../hooks/useTodaysTasks';
import { dotted } from '../../utils/format';
import { useOpenTask, useStack } from '../routes';

function NothingOpen({ anyDone }: { anyDone: boolean }) {
  const isCutOff = useAppStore('sync', ({ trouble }) => trouble !== null);
  const text = isCutOff
    ? 'New tasks from the office will appear once the phone can sync.'
    : 'New tasks from the office appear here by themselves.';
  return (
    <EmptyState
      picture={anyDone ? 'checkmark-done' : 'file-tray'}
      title={anyDone ? 'All done' : 'No tasks yet'}
      text={`${text} Tap + to add your own.`}
    />
  );
}

export function TasksScreen() {
  const stack = useStack();
  const openTask = useOpenTask();
  const format = useFormat();
  const { now } = useServices();
  const { vehicle } = useWorkday();
  const lastPullAt = useAppStore('sync', (sync) => sync.lastPullAt);
  const tasks = useTodaysTasks();
  const [filter, setFilter] = useState<keyof typeof tasks>('open');
  const filters = { open: `Open ${tasks.open.length}`, done: `Done ${tasks.done.length}` };

  return (
    <Screen
      bare
      add={{ label: 'New task', onPress: () => stack.navigate('NewTask') }}
      title="Tasks"
      subtitle={dotted(
        vehicle?.registration,
        lastPullAt && `synced\u00a0${format.when(lastPullAt, now())}`,
      )}
    >
      <FlatList
        data={tasks[filter]}
        renderItem={({ item }) => <TaskCard task={item} onOpen={openTask} />}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={useListStyle()}
        ListHeaderComponent={
          <Segments label="Show" options={filters} value={filter} onChange={setFilter} />
        }
        ListEmptyComponent={
          filter === 'open' ? (
            <NothingOpen anyDone={tasks.done.length > 0} />
          ) : (
            <EmptyState
              picture="checkmark-done"
              title="Nothing finished yet"
              text="Tasks that you complete or fail today are kept here."
            />
          )
        }
      />
    </Screen>
  );
}
