import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { SECOND } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { Appear } from './Appear';
import { Notice } from './Notice';
import { Pinned } from './Pinned';
import { corners, shadows, space } from './theme/tokens';

const useToast = () => useAppStore('toast', ({ toast }) => toast);

/** Called once, at the root, so that a toast keeps its time when the screen under it changes. */
export function useToastExpiry() {
  const { stores } = useServices();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restart() {
      clearTimeout(timer);
      const { toast } = stores.toast.getState();
      if (!toast) return;
      // iOS has no live regions.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
      // Bad news must outlast a glance at the road.
      const seconds = toast.tone === 'success' ? 3 : 10;
      timer = setTimeout(() => stores.toast.setState({ toast: null }), seconds * SECOND);
    }
    restart();
    const unsubscribe = stores.toast.subscribe(restart);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [stores]);
}

/** The current toast. Whatever is in front places it clear of its own controls. */
export function Toast({ style }: { style: StyleProp<ViewStyle> }) {
  const toast = useToast();
  if (!toast) return null;
  return (
    <Appear key={toast.text} from={space.md} style={[styles.toast, style]}>
      <Pinned>
        <Notice tone={toast.tone} title={toast.text} />
      </Pinned>
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    pointerEvents: 'none',
    borderRadius: corners.button,
    boxShadow: shadows.lift,
  },
});
