import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { Icon, type IconName } from './Icon';
import { Pinned } from './Pinned';
import { Text } from './Text';
import {
  centred,
  colours,
  corners,
  gradients,
  hairline,
  sizes,
  space,
  tones,
} from './theme/tokens';
import { Touchable } from './Touchable';

export const useBottomMargin = () => Math.max(useSafeAreaInsets().bottom, space.md);

/** How much of the bottom of a tab's screen must be left free. */
export const useDockClearance = () => useBottomMargin() + sizes.dock + space.snug;

export function TabDock({
  state,
  descriptors,
  navigation,
  icons,
}: BottomTabBarProps & { icons: Record<string, IconName> }) {
  const { alerts } = useServices().device;
  const bottom = useBottomMargin();
  return (
    <>
      <LinearGradient {...gradients.fade} style={[styles.fade, { height: bottom + sizes.dock }]} />
      <BlurView tint="dark" intensity={40} style={[styles.dock, { bottom }]}>
        <Pinned role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const active = index === state.index;
            const badge = descriptors[key]?.options.tabBarBadge;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={active}
                accessibilityHint={badge ? `${badge} waiting` : undefined}
                onPress={() => {
                  alerts.haptic('tap');
                  navigation.navigate(name);
                }}
                style={[styles.tab, active && styles.active]}
              >
                <Icon
                  name={icons[name]!}
                  size={24}
                  colour={active ? colours.accent : colours.muted}
                />
                <Text variant="caption" muted={!active} numberOfLines={1}>
                  {name}
                </Text>
                {badge ? (
                  <Text
                    aria-hidden
                    variant="caption"
                    colour={colours.onAccent}
                    centre
                    style={styles.badge}
                  >
                    {badge}
                  </Text>
                ) : null}
              </Touchable>
            );
          })}
        </Pinned>
      </BlurView>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: {
    ...hairline,
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: sizes.dock,
    overflow: 'hidden',
    borderRadius: corners.card,
  },
  tabs: { flex: 1, flexDirection: 'row', padding: 6, backgroundColor: colours.dock },
  tab: { ...centred, flex: 1, borderRadius: corners.button },
  badge: {
    position: 'absolute',
    top: 2,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: tones.warning.ink,
  },
  active: { backgroundColor: tones.accent.wash },
});
