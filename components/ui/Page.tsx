import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, gradients, space } from './theme/tokens';

/** A screen with no header, and its content in the middle. */
export function Page({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient
      {...gradients.ground}
      style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.md },
});
