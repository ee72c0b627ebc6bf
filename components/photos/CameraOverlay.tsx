import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { CameraHandle, CameraState } from '../../services/device/views/views';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { useBottomMargin } from '../ui/TabDock';
import { colours, covering, space } from '../ui/theme/tokens';

/** Takes one photo, and closes once `onPhoto` has it. */
export function CameraOverlay({ onPhoto }: { onPhoto(photoId: string): unknown }) {
  const { views, photos, device } = useServices();
  const { close } = useOverlay();
  const action = useAction();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<CameraState>('starting');

  async function takePhoto() {
    await onPhoto(await photos.keep(await camera.current!.capture()));
    device.alerts.haptic('success');
    close();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Camera"
      style={[styles.camera, { paddingTop: useSafeAreaInsets().top }]}
    >
      <View style={styles.fill}>
        <views.Camera ref={camera} onStateChange={setState} />
        {(state === 'permission_refused' || state === 'failed') && (
          <View style={covering}>
            <Page>
              {state === 'failed' ? (
                <EmptyState
                  picture="camera"
                  tone="danger"
                  title="The camera did not start"
                  text="Close any other app that is using it, and try again."
                />
              ) : (
                <EmptyState
                  picture="camera"
                  tone="warning"
                  title="The camera is not allowed"
                  text="Allow the camera for Binnacle in Settings."
                >
                  <Button
                    label="Open settings"
                    onPress={() => action.run(() => camera.current!.openSettings())}
                  />
                </EmptyState>
              )}
            </Page>
          </View>
        )}
      </View>
      <View style={[styles.controls, { paddingBottom: useBottomMargin() }]}>
        <Button kind="plain" label="Cancel" onPress={close} />
        <Button
          icon="camera"
          label="Take photo"
          disabled={state !== 'ready'}
          busy={action.busy}
          onPress={() => action.run(takePhoto)}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: colours.ground },
  fill: { flex: 1 },
  controls: { flexDirection: 'row', gap: space.sm, padding: space.md },
});
