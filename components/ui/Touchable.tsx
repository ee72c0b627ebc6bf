import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useAcceptsTap } from './DoubleTapGuard';
import { sizes } from './theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Everything that can be tapped: big enough for a glove, visibly pressed, and pressed once. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const acceptsTap = useAcceptsTap();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => acceptsTap(event) && onPress?.(event)}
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
