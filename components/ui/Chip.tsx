import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { corners, tones, type Tone } from './theme/tokens';

export interface ChipProps {
  label: string;
  tone: Tone;
}

/** The defaults are for a status from a newer server, which is in none of this app's tables. */
export function Chip({ label = 'Unknown', tone = 'neutral' }: ChipProps) {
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
