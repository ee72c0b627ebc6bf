import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '../ui/Icon';
import { centred, colours, corners, gradients, shadows } from '../ui/theme/tokens';

/** Shrinks on a short phone, so that the words below it stay in view. */
export function TagTarget({ busy }: { busy: boolean }) {
  const size = Math.min(120, Math.max(72, (useSafeAreaFrame().height - 400) / 3.6));
  const ring = [styles.ring, { padding: size / 4.5 }];
  return (
    <View style={ring}>
      <View style={ring}>
        <LinearGradient {...gradients.accent} style={[styles.disc, { width: size, height: size }]}>
          {busy ? (
            <ActivityIndicator aria-label="Checking" size="large" color={colours.onAccent} />
          ) : (
            <Icon name="radio-outline" size={size / 2} colour={colours.onAccent} />
          )}
        </LinearGradient>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: corners.round, backgroundColor: colours.halo },
  disc: { ...centred, borderRadius: corners.round, boxShadow: shadows.glow },
});
