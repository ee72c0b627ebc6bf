import { StyleSheet, View } from 'react-native';

import { Labelled } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { centred, colours, corners, space, tones } from './theme/tokens';
import { Touchable } from './Touchable';

export interface ChoiceProps<T extends string> {
  label: string;
  /** Each value's words, in order. */
  options: Record<T, string>;
  value: T | null;
  onChange(value: NoInfer<T>): void;
}

/** One of several, as pills that wrap. */
export function Choices<T extends string>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {(Object.keys(options) as T[]).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.pill, option === value && styles.chosen]}
          >
            {option === value && <Icon name="checkmark" size={16} colour={colours.accent} />}
            <Text variant="label" colour={option === value ? colours.accent : colours.text}>
              {options[option]}
            </Text>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    ...centred,
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colours.high,
    borderRadius: corners.button,
    backgroundColor: colours.surface,
  },
  // The tick takes the padding's place, so that choosing does not rearrange the pills.
  chosen: { paddingHorizontal: 6, borderColor: colours.accent, backgroundColor: tones.accent.wash },
});
