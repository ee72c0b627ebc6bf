import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Slides into place once, from this far below (or above, if negative). */
export function Appear({ from, style, ...props }: ViewProps & { from: number }) {
  const offset = useSharedValue(from);
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...props} style={[style, slide]} />;
}
