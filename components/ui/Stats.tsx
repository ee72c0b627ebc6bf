import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { space, type typeStyles } from './theme/tokens';

interface Props {
  /** Each figure by its label. */
  figures: Record<string, string>;
  variant?: keyof typeof typeStyles;
}

export function Stats({ figures, variant = 'strong' }: Props) {
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant={variant} centre>
            {value}
          </Text>
          <Text variant="small" muted centre>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.xs },
  stat: { flexGrow: 1, minWidth: '24%' },
});
