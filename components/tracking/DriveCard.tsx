import { View } from 'react-native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Stats } from '../ui/Stats';
import { Text } from '../ui/Text';
import { colours, inRow, rowWords, space, wrappingRow } from '../ui/theme/tokens';
import { TrackingSheet } from './TrackingSheet';
import { useOfficeView } from './useOfficeView';

export function DriveCard({ distanceM }: { distanceM: number }) {
  const overlay = useOverlay();
  const format = useFormat();
  const { chip, lastSeen } = useOfficeView();
  const { speedKmh, accuracyM } = useAppStore('tracking', ({ latest, moving, problem }) => {
    const current = problem ? null : latest;
    // A parked receiver still reports some speed.
    return { speedKmh: current && (moving ? current.speedKmh : 0), accuracyM: current?.accuracyM };
  });

  return (
    <Card
      onPress={() => overlay.open(<TrackingSheet />)}
      style={{ backgroundColor: colours.raised }}
    >
      <View style={{ ...wrappingRow, justifyContent: 'flex-start', gap: space.sm }}>
        <Chip {...chip} />
        <View style={{ ...inRow, ...rowWords }}>
          <Text variant="small" muted style={{ flex: 1 }}>
            {lastSeen}
          </Text>
          <Icon name="chevron-forward" size={18} colour={colours.muted} />
        </View>
      </View>
      <Stats
        variant="title"
        figures={{
          [format.speedUnit]: speedKmh == null ? '–' : format.speed(speedKmh),
          [`${format.distanceUnit} today`]: format.distance(distanceM),
          accuracy: accuracyM == null ? '–' : `±${format.number(accuracyM)} m`,
        }}
      />
    </Card>
  );
}
