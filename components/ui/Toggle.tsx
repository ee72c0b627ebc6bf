import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { centred, colours, corners } from './theme/tokens';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, since the system's own is too small for a glove. */
export function Toggle({ on, onChange, ...row }: Props) {
  return (
    <Row
      {...row}
      strong
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.knob}>
            {on && <Icon name="checkmark" size={16} colour={colours.onAccent} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: 3, borderRadius: corners.round, backgroundColor: colours.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.accent },
  knob: {
    ...centred,
    width: 26,
    height: 26,
    borderRadius: corners.round,
    backgroundColor: colours.paper,
  },
});
