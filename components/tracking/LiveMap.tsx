import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { isPlaced } from '../../domain/nearest';
import type { PositionFix, Task } from '../../domain/records';
import { isFinished } from '../../domain/tasks';
import { MINUTE, toEpochMs } from '../../domain/time';
import { useTrackingOnShow } from '../../hooks/useTrackingOnShow';
import type { MapPin, MapViewProps } from '../../services/device/views/views';
import { counted } from '../../utils/format';
import { statusChip, taskIcon } from '../tasks/taskLook';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Icon, type IconName } from '../ui/Icon';
import { Pinned } from '../ui/Pinned';
import { useDockClearance } from '../ui/TabDock';
import { centred, colours, corners, covering, space, tones } from '../ui/theme/tokens';

const MAP_COLOURS = { trail: colours.accent, ring: tones.accent.wash };

const VEHICLE_MARKER = (
  <Svg width={56} height={56} viewBox="0 0 56 56">
    <Circle cx={28} cy={28} r={20} fill={colours.accent} stroke={colours.paper} strokeWidth={3} />
    <Path d="M28 16l8.5 21-8.5-4.5-8.5 4.5z" fill={colours.onAccent} />
  </Svg>
);

function renderPin({ status, type }: MapPin) {
  const icon =
    status === 'completed' ? 'checkmark' : status === 'failed' ? 'close' : taskIcon(type);
  return (
    <View style={[styles.pin, { backgroundColor: tones[statusChip(status).tone].ink }]}>
      <Icon name={icon} size={20} colour={colours.onAccent} />
    </View>
  );
}

interface Props extends Pick<MapViewProps, 'onPinPress'> {
  lines: PositionFix[][];
  Map: ComponentType<MapViewProps>;
  tasks: Task[];
  /** Laid over the bottom of the map. */
  children: ReactNode;
}

export function LiveMap({ Map, tasks, lines, children, onPinPress }: Props) {
  const vehicle = useTrackingOnShow('latest');
  const [camera, setCamera] = useState<MapViewProps['camera']>('follow');
  const [cardHeight, setCardHeight] = useState(0);
  const bottom = useDockClearance();
  const unpinned = tasks.filter((task) => !isPlaced(task) && !isFinished(task)).length;
  const pins = useMemo(
    () =>
      tasks.filter(isPlaced).map(({ id, customerName, type, status, lat, lng }) => ({
        taskId: id,
        label: `${customerName}, ${statusChip(status).label}`,
        type,
        status,
        lat,
        lng,
      })),
    [tasks],
  );
  // The vehicle moves on between fixes, and the line should keep up with it.
  const trail = useMemo(() => {
    const end = lines.at(-1)?.at(-1);
    const isJoined = end && vehicle && toEpochMs(vehicle.at) - toEpochMs(end.at) < MINUTE;
    return isJoined ? [...lines, [end, vehicle]] : lines;
  }, [lines, vehicle]);
  const padding = useMemo(
    () => ({ top: corners.header, bottom: bottom + cardHeight }),
    [bottom, cardHeight],
  );

  const cameraButton = (mode: typeof camera, icon: IconName, label: string) => (
    <Button
      kind="plain"
      round
      role="radio"
      icon={icon}
      label={label}
      aria-checked={camera === mode}
      onPress={() => setCamera(mode)}
      style={camera === mode && styles.chosen}
    />
  );

  return (
    <View style={styles.area}>
      <View style={covering}>
        <Map
          trail={trail}
          onPinPress={onPinPress}
          vehicle={vehicle}
          pins={pins}
          camera={camera}
          padding={padding}
          colours={MAP_COLOURS}
          vehicleMarker={VEHICLE_MARKER}
          renderPin={renderPin}
          onPan={() => setCamera('free')}
        />
      </View>
      {unpinned > 0 && (
        <Pinned style={styles.unpinned}>
          <Chip
            tone="warning"
            label={`${counted(unpinned, 'task')} ${unpinned > 1 ? 'have' : 'has'} no pin`}
          />
        </Pinned>
      )}
      <View role="radiogroup" aria-label="Map view" style={styles.controls}>
        {cameraButton('follow', 'locate', 'Follow the vehicle')}
        {cameraButton('fit', 'scan', 'Show everything')}
      </View>
      <View
        style={[styles.card, { bottom }]}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <Pinned>{children}</Pinned>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map shows behind the header's rounded corners.
  area: { flex: 1, marginTop: -corners.header },
  // Side by side, or with large text the card covers the second on a small phone.
  controls: {
    flexDirection: 'row',
    position: 'absolute',
    top: corners.header + space.snug,
    right: space.md,
    gap: space.sm,
  },
  unpinned: {
    position: 'absolute',
    top: corners.header + space.snug,
    left: space.md,
    borderRadius: corners.round,
    backgroundColor: colours.ground,
  },
  chosen: { borderWidth: 2, borderColor: colours.accent },
  card: { position: 'absolute', left: space.md, right: space.md },
  pin: {
    ...centred,
    width: 38,
    height: 38,
    margin: 5,
    borderWidth: 2,
    borderColor: colours.ground,
    borderRadius: corners.round,
  },
});
