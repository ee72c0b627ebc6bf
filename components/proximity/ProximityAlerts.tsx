import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import type { ProximityBand } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import type { NearbyWorker } from '../../stores/proximityStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { centred, colours, corners, covering, inRow, space } from '../ui/theme/tokens';
import { Touchable } from '../ui/Touchable';

const BAND_WORDS: Record<ProximityBand, string> = {
  danger: 'Danger: very close',
  near: 'Near the vehicle',
};

function FullScreenAlert({ nearby }: { nearby: NearbyWorker[] }) {
  const { proximity } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(proximity.dismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label="Proximity alert"
      style={[styles.alert, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.middle}>
        <Icon name="warning" size={96} />
        {nearby.map(({ tagId, workerName, band }, index) => (
          <View key={tagId} aria-live="assertive" style={styles.worker}>
            <Text variant={index === 0 ? 'display' : 'heading'} centre>
              {BAND_WORDS[band]}
            </Text>
            <Text variant={index === 0 ? 'title' : 'strong'} centre>
              {workerName}
            </Text>
          </View>
        ))}
        <Text centre>Stop and check around the vehicle.</Text>
      </ScrollView>
      <Touchable onPress={proximity.dismiss} style={styles.dismiss}>
        <Text variant="heading" colour={colours.alarm}>
          Dismiss
        </Text>
      </Touchable>
    </View>
  );
}

/** Wraps the whole app, so that no screen, sheet or camera can hide a worker who is close. */
export function ProximityAlerts({ children }: { children: ReactNode }) {
  const { nearby, alerting } = useAppStore('proximity', (state) => state);
  const insets = useSafeAreaInsets();
  const closest = alerting ? undefined : nearby[0];

  return (
    <>
      {closest && (
        <View
          role="alert"
          aria-live="assertive"
          style={[styles.strip, { paddingTop: insets.top + space.sm }]}
        >
          <Icon name="warning" />
          <Text variant="label" numberOfLines={2}>
            {BAND_WORDS[closest.band]} · {closest.workerName}
            {nearby.length > 1 && ` and ${nearby.length - 1} more`}
          </Text>
        </View>
      )}
      <View collapsable={false} aria-hidden={alerting} style={{ flex: 1 }}>
        <SafeAreaInsetsContext value={closest ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
      {alerting && <FullScreenAlert nearby={nearby} />}
    </>
  );
}

const styles = StyleSheet.create({
  alert: {
    ...covering,
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colours.alarm,
  },
  middle: { ...centred, flexGrow: 1, gap: space.md },
  worker: { alignSelf: 'stretch', gap: space.xs },
  dismiss: {
    ...centred,
    minHeight: 72,
    borderRadius: corners.button,
    backgroundColor: colours.paper,
  },
  strip: {
    ...inRow,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    backgroundColor: colours.alarm,
  },
});
