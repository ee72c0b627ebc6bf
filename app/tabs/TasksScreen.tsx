import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Screen, useListStyle } from '../../components/shell/Screen';
import { TaskCard } from '../../components/tasks/TaskCard';
import { TaskSearch } from '../../components/tasks/TaskSearch';
import { useChipReads, useHasReader, useScanFeedback } from '../../components/tasks/useChipReads';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Segments } from '../../components/ui/Segments';
import { inRow, space } from '../../components/ui/theme/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { holdsTasksOf, tasksListedAt } from '../../domain/holdings';
import { matching } from '../../domain/input/search';
import { bareCode } from '../../domain/input/text';
import type { Task } from '../../domain/records';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useFromTime } from '../../hooks/useNow';
import { useTodaysTasks, useWorkingDay } from '../../hooks/useTodaysTasks';
import { dotted } from '../../utils/format';
import { useOpenTask, useStack } from '../routes';

const NOT_LOADED = 'This vehicle’s tasks will load with signal';

const wordsOf = ({ customerName, address, orderRef, expectedBinChips }: Task) =>
  [customerName, address, orderRef, ...expectedBinChips].join(' ');

function NothingOpen({
  anyDone,
  isLoaded,
  isCutOff,
}: Record<'anyDone' | 'isLoaded' | 'isCutOff', boolean>) {
  if (!isLoaded) {
    return (
      <EmptyState
        picture="cloud-download"
        title={isCutOff ? NOT_LOADED : 'Loading tasks'}
        text="You are clocked in. Tap + to add a task of your own."
      />
    );
  }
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

/** Reading a bin opens the task that expects it. Gives what takes a typed code, if it is one. */
function useBinsOnRound(round: Task[]) {
  const { proof, stores } = useServices();
  const openTask = useOpenTask();
  const withFeedback = useScanFeedback();
  async function openByChip(code: string) {
    const { read, problem } = await withFeedback(proof.scanBinOnRound(code));
    if (read) openTask(read.taskId);
    if (problem) stores.toast.setState({ toast: { tone: 'warning', text: problem } });
  }
  const hasBins = round.some((task) => task.expectedBinChips.length > 0);
  useChipReads(useHasReader() && hasBins, openByChip);

  return (text: string) => {
    const isChip = round.some((task) => task.expectedBinChips.includes(bareCode(text)));
    if (isChip) void openByChip(text);
    return isChip;
  };
}

export function TasksScreen() {
  const stack = useStack();
  const openTask = useOpenTask();
  const format = useFormat();
  const { now } = useServices();
  const { vehicle } = useWorkday();
  const isCutOff = useAppStore('sync', ({ trouble }) => trouble !== null);
  const holdings = useAppStore('records', (records) => records.holdings);
  const isLoaded = useFromTime((time) => !vehicle || holdsTasksOf(holdings, vehicle.id, time));
  const listedAt = vehicle && tasksListedAt(holdings, vehicle.id);
  const day = useWorkingDay();
  const { open, done, stopNumbers } = useTodaysTasks();
  const [filter, setFilter] = useState<'open' | 'done'>('open');
  const [query, setQuery] = useState<string | null>(null);
  const round = [...open, ...done];
  const takeTypedChip = useBinsOnRound(round);
  const filters = { open: `Open ${open.length}`, done: `Done ${done.length}` };
  const isSearching = query !== null;
  const shown = isSearching ? matching(round, query, wordsOf) : { open, done }[filter];

  const header = (
    <View style={styles.header}>
      <View style={styles.controls}>
        <View style={styles.fill}>
          {isSearching ? (
            <TaskSearch query={query} onChange={setQuery} onEnter={takeTypedChip} />
          ) : (
            <Segments label="Show" options={filters} value={filter} onChange={setFilter} />
          )}
        </View>
        <Button
          kind="plain"
          round
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      </View>
      {!isLoaded && isCutOff && open.length > 0 && <Notice tone="info" title={NOT_LOADED} />}
    </View>
  );

  const empty = isSearching ? (
    <EmptyState picture="search" title="No match" text="None of today’s tasks has those words." />
  ) : filter === 'open' ? (
    <NothingOpen anyDone={done.length > 0} isLoaded={isLoaded} isCutOff={isCutOff} />
  ) : (
    <EmptyState
      picture="checkmark-done"
      title="Nothing finished yet"
      text="Tasks that you complete or fail today are kept here."
    />
  );

  return (
    <Screen
      bare
      add={{ label: 'New task', onPress: () => stack.navigate('NewTask') }}
      title="Tasks"
      subtitle={dotted(
        vehicle?.registration,
        listedAt && `synced\u00a0${format.when(listedAt, now())}`,
      )}
    >
      <FlatList
        data={shown}
        renderItem={({ item }) => (
          <TaskCard task={item} stopNumber={stopNumbers.get(item.id)} day={day} onOpen={openTask} />
        )}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useListStyle()}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.snug },
  controls: { ...inRow, gap: space.sm },
  fill: { flex: 1 },
});
