import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './Choices';
import { Text } from './Text';
import { centred, colours, corners, hairline, space } from './theme/tokens';
import { Touchable } from './Touchable';

/** Switches what the rest of the screen shows. */
export function Segments<T extends string>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as T[]).map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant={chosen ? 'strong' : 'body'} muted={!chosen} centre>
              {options[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...hairline,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: corners.button,
    backgroundColor: colours.card,
  },
  segment: { ...centred, flex: 1, borderRadius: corners.button - space.xs },
  chosen: { backgroundColor: colours.high },
});
