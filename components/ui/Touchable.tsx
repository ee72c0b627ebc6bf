import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from './theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Everything that can be tapped: big enough for a glove, and visibly pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        {
          minHeight: sizes.touch,
          minWidth: sizes.touch,
          opacity: pressed || props.disabled ? 0.6 : 1,
        },
        style,
      ]}
    />
  );
}
