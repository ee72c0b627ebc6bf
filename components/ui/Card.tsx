import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colours, corners, hairline, space } from './theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props) {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...hairline,
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.card,
    backgroundColor: colours.card,
  },
});
