import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Chip, type ChipProps } from './Chip';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { inRow, space } from './theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  note: string;
  /** What needs the driver's attention, beside the status. */
  marks?: ChipProps[];
  chip: ChipProps;
  onPress(): void;
}

export function ListCard({ icon, title, text, note, marks = [], chip, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile name={icon} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" muted numberOfLines={2}>
          {text}
        </Text>
        <View style={styles.foot}>
          <Text variant="small" muted numberOfLines={1} style={styles.note}>
            {note}
          </Text>
          <View style={styles.chips}>
            {marks.map((mark) => (
              <Chip key={mark.label} {...mark} />
            ))}
            <Chip {...chip} />
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...inRow, gap: space.snug },
  words: { flex: 1 },
  note: { flexGrow: 1 },
  chips: { ...inRow, flexShrink: 1, flexWrap: 'wrap', gap: space.xs },
  foot: {
    ...inRow,
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
});
