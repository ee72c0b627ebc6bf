import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Text } from './Text';
import { corners, gradients, inRow, shadows, space } from './theme/tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Beside the brand. */
  status?: ReactNode;
  action?: ReactNode;
  onBack?(): void;
  /** Only the title row, to leave room above the keyboard. */
  compact?: boolean;
}

export function Header({ title, subtitle, status, action, onBack, compact }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient {...gradients.header} style={[styles.header, { paddingTop: top + space.snug }]}>
      <View style={[styles.top, compact && { display: 'none' }]}>
        <Text variant="caption" style={styles.brand}>
          BINNACLE
        </Text>
        {status}
      </View>
      <View style={styles.main}>
        {onBack && <Button kind="glass" round icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.words}>
          <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle && !compact ? (
            <Text variant="small" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderBottomLeftRadius: corners.header,
    borderBottomRightRadius: corners.header,
    boxShadow: shadows.glow,
  },
  top: { ...inRow, justifyContent: 'space-between' },
  brand: { letterSpacing: 1.5 },
  main: { ...inRow, gap: space.snug },
  words: { flex: 1 },
  action: { maxWidth: '48%' },
});
