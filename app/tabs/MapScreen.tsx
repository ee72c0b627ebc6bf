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
import { useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useLoaded } from '../../hooks/useLoaded';
import { useTodaysTasks } from '../../hooks/useTodaysTasks';
import { useTodaysTrack } from '../../hooks/useTodaysTrack';
import { useTrackingOnShow } from '../../hooks/useTrackingOnShow';
import { dotted } from '../../utils/format';
import { VEHICLE_TYPE_LABELS } from '../../utils/labels';
import { useOpenTask } from '../routes';

/** Stands in for the map with no map key, or on a phone without Google Play services. */
function TasksByDistance({ tasks, header }: { tasks: Task[]; header: ReactElement }) {
  const format = useFormat();
  const openTask = useOpenTask();
  const here = useTrackingOnShow('latest');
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
  const { device, views } = useServices();
  const canShowMap = useLoaded(device.canShowMap);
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
      {!views.Map || canShowMap === false
        ? withoutMap
        : canShowMap && (
            <ErrorBoundary fallback={withoutMap}>
              <LiveMap Map={views.Map} tasks={tasks} lines={lines} onPinPress={openTask}>
                {card}
              </LiveMap>
            </ErrorBoundary>
          )}
    </Screen>
  );
}
