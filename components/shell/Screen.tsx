import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SyncBadge } from '../sync/SyncBadge';
import { TrackingMark } from '../tracking/TrackingMark';
import { Button } from '../ui/Button';
import { Header, type HeaderProps } from '../ui/Header';
import { useBottomMargin, useDockClearance } from '../ui/TabDock';
import { colours, column, gradients, sizes, space } from '../ui/theme/tokens';
import { StatusStrips } from './StatusStrips';

interface Props extends Pick<HeaderProps, 'title' | 'subtitle' | 'action'> {
  children: ReactNode;
  back?: boolean;
  /** The content does its own scrolling and padding. */
  bare?: boolean;
  /** Stays at the bottom, within reach of the thumb. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen. */
export function Screen({ children, back, bare, footer, ...header }: Props) {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [aboveDock, aboveEdge] = [useDockClearance(), useBottomMargin()];
  const paddingBottom = isTab ? aboveDock : aboveEdge;

  return (
    <LinearGradient {...gradients.ground} style={styles.fill}>
      <Header
        action={isTab && <SyncBadge />}
        {...header}
        status={<TrackingMark />}
        onBack={back ? navigation.goBack : undefined}
      />
      <StatusStrips />
      {bare ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </LinearGradient>
  );
}

export const contentStyle = { ...column, flexGrow: 1, gap: space.snug, padding: space.md };

/** For a tab's list, whose last row must scroll clear of the dock and the + button. */
export const useListStyle = () => [
  contentStyle,
  { paddingBottom: useDockClearance() + sizes.main + space.snug },
];

export function AddButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Button
      round
      icon="add"
      label={label}
      onPress={onPress}
      style={[styles.add, { bottom: useDockClearance() }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.snug,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  add: { position: 'absolute', right: space.md },
});
