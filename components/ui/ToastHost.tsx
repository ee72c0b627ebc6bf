import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { SECOND } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { Appear } from './Appear';
import { Notice } from './Notice';
import { corners, shadows, space } from './theme/tokens';

export function ToastHost() {
  const { stores } = useServices();
  const toast = useAppStore('toast', (state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    // Bad news must outlast a glance at the road.
    const seconds = toast.tone === 'success' ? 3 : 10;
    const timer = setTimeout(() => stores.toast.setState({ toast: null }), seconds * SECOND);
    return () => clearTimeout(timer);
  }, [toast, stores]);

  if (!toast) return null;
  return (
    <Appear key={toast.text} from={-24} style={[styles.toast, { top: top + space.sm }]}>
      <Notice tone={toast.tone} title={toast.text} />
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    pointerEvents: 'none',
    borderRadius: corners.button,
    boxShadow: shadows.lift,
  },
});
