import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { corners, tones, type Tone } from './theme/tokens';

export interface ChipProps {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].wash }]}>
      <Text variant="caption" colour={tones[tone].ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: corners.round },
});
