import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  centred,
  colours,
  corners,
  covering,
  gradients,
  hairline,
  shadows,
  sizes,
  space,
  tones,
} from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  main: colours.onAccent,
  plain: colours.text,
  danger: tones.danger.ink,
  link: colours.accent,
  glass: colours.text,
};

interface Props extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress(): void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** Shows only the icon, in a circle. The label is still read out. */
  round?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon,
  round,
  busy,
  style,
  onPress,
  ...props
}: Props) {
  const ink = INKS[kind];
  const isSmall = kind === 'link' || kind === 'glass';
  return (
    <Touchable
      aria-label={round ? label : undefined}
      aria-busy={busy}
      {...props}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], round && styles.round, style]}
    >
      {kind === 'main' && (
        <LinearGradient {...gradients.accent} style={[styles.fill, round && styles.round]} />
      )}
      {busy && <ActivityIndicator aria-label="Working" color={ink} />}
      {icon && !busy && <Icon name={icon} colour={ink} size={round ? 26 : 20} />}
      {!round && (
        <Text
          variant={kind === 'main' ? 'action' : isSmall ? 'label' : 'strong'}
          colour={ink}
          centre
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.button,
  },
  fill: { ...covering, borderRadius: corners.button },
  round: { borderRadius: corners.round, paddingHorizontal: 0 },
  main: {
    minHeight: sizes.main,
    minWidth: sizes.main,
    backgroundColor: colours.accent,
    boxShadow: shadows.glow,
  },
  plain: { ...hairline, minHeight: 52, minWidth: 52, backgroundColor: colours.raised },
  danger: { ...hairline, minHeight: 52, backgroundColor: tones.danger.wash },
  link: { paddingHorizontal: space.sm },
  glass: {
    gap: 6,
    paddingHorizontal: space.snug,
    borderRadius: corners.round,
    backgroundColor: colours.glass,
  },
});
