import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { covering } from './theme/tokens';

const DOUBLE_TAP_MS = 350;
/** How far a bouncing thumb strays. The middle of the next control is further off. */
const RADIUS = 32;

/** Says whether a press counts. */
const GuardContext = createContext<(event?: GestureResponderEvent) => boolean>(() => true);

export const useAcceptsTap = () => useContext(GuardContext);

/**
 * Covers the spot just tapped for a moment, so that a second tap cannot land on whatever the first
 * brought there: a button, a field or the signature pad. The rest of the screen stays live.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const layer = useRef<View>(null);
  const lastTap = useRef<{ x: number; y: number }>(null);
  const [cover, setCover] = useState<{ left: number; top: number } | null>(null);

  useEffect(() => {
    if (!cover) return;
    const timer = setTimeout(() => {
      lastTap.current = null;
      setCover(null);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [cover]);

  const acceptsTap = useCallback((event?: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses no spot.
    if (!x || !y) return true;
    // A busy phone can take the second touch before it has drawn the cover.
    const last = lastTap.current;
    if (last && Math.hypot(x - last.x, y - last.y) < RADIUS - 1) return false;
    lastTap.current = { x, y };
    const { left, top } = layer.current!.getBoundingClientRect();
    setCover({ left: x - left - RADIUS, top: y - top - RADIUS });
    return true;
  }, []);

  return (
    <View style={styles.fill}>
      <GuardContext value={acceptsTap}>{children}</GuardContext>
      <View ref={layer} collapsable={false} style={styles.layer}>
        {cover && <View collapsable={false} style={[styles.cover, cover]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { ...covering, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
