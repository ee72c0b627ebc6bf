import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { isSendingPositions } from '../../stores/trackingStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { inRow, space } from '../ui/theme/tokens';

/** A driver can always see whether their position is being recorded. */
export function TrackingMark() {
  const isOn = useAppStore('tracking', isSendingPositions);
  return (
    <View style={{ ...inRow, gap: space.xs }}>
      <Icon name={isOn ? 'navigate' : 'navigate-outline'} size={13} />
      <Text variant="caption">{isOn ? 'Tracking on' : 'Tracking off'}</Text>
    </View>
  );
}
