import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { FlatList } from 'react-native';

import { Screen, useListStyle } from '../../components/shell/Screen';
import { TaskCard } from '../../components/tasks/TaskCard';
import { DriveCard } from '../../components/tracking/DriveCard';
import { LiveMap } from '../../components/tracking/LiveMap';
import { EmptyState } from '../../components/ui/EmptyState';
import { useServices } from '../../contexts/ServicesContext';
import { nearestFirst } from '../../domain/nearest';
import type { Task } from '../../domain/records';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useTodaysTasks } from '../../hooks/useTodaysTasks';
import { useTodaysTrack } from '../../hooks/useTodaysTrack';
import { dotted } from '../../utils/format';
import { VEHICLE_TYPE_LABELS } from '../../utils/labels';
import { useOpenTask } from '../routes';

/** Stands in for the map in a build with no map key. */
function TasksByDistance({ tasks, header }: { tasks: Task[]; header: ReactElement }) {
  const format = useFormat();
  const openTask = useOpenTask();
  const here = useAppStore('tracking', ({ latest }) => latest);
  return (
    <FlatList
      data={nearestFirst(tasks, here)}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, metres } }) => (
        <TaskCard
          task={place}
          note={metres === null ? 'Distance unknown' : format.away(metres)}
          onOpen={openTask}
        />
      )}
      contentContainerStyle={useListStyle()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          picture="map"
          title="No open tasks"
          text="Open tasks are listed here, nearest first."
        />
      }
    />
  );
}

export function MapScreen() {
  const { Map } = useServices().views;
  const { vehicle } = useWorkday();
  const openTask = useOpenTask();
  const { open, done } = useTodaysTasks();
  const tasks = useMemo(() => [...done, ...open], [open, done]);
  const { lines, distanceM } = useTodaysTrack();
  const card = <DriveCard distanceM={distanceM} />;
  const withoutMap = <TasksByDistance tasks={open} header={card} />;

  return (
    <Screen
      bare
      title="Map"
      subtitle={dotted(vehicle?.registration, vehicle && VEHICLE_TYPE_LABELS[vehicle.type])}
    >
      {Map ? (
        <ErrorBoundary fallback={withoutMap}>
          <LiveMap Map={Map} tasks={tasks} lines={lines} onPinPress={openTask}>
            {card}
          </LiveMap>
        </ErrorBoundary>
      ) : (
        withoutMap
      )}
    </Screen>
  );
}
