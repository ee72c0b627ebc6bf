import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsCoveredContext, OverlayContext, type Overlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { CrashGuard } from './CrashGuard';
import { covering, space } from './theme/tokens';
import { Toast } from './Toast';

/** Sheets and the camera are plain views: a system dialog could hide the proximity alert. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ReactElement | null>(null);
  const { stores } = useServices();
  const { top } = useSafeAreaInsets();
  const isCovered = content !== null;
  const overlay = useMemo<Overlay>(
    () => ({
      open(next) {
        Keyboard.dismiss();
        stores.toast.setState({ toast: null });
        setContent(next);
      },
      close: () => setContent(null),
    }),
    [stores],
  );

  useBackButton(isCovered ? overlay.close : null);

  return (
    <OverlayContext value={overlay}>
      <View style={{ flex: 1 }}>
        {/* Left collapsable, this view would remount every native screen as it is hidden. */}
        <View collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
          <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
        </View>
        {content && (
          <View style={covering}>
            <CrashGuard name="Overlay" onBack={overlay.close}>
              {content}
            </CrashGuard>
            <Toast style={{ top: top + space.sm }} />
          </View>
        )}
      </View>
    </OverlayContext>
  );
}
