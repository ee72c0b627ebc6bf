import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { onForeground } from '../lifecycle/onForeground';
import type { CameraState, CameraViewProps } from './views';

export function PhoneCamera({ ref, onStateChange }: CameraViewProps) {
  const camera = useRef<CameraView>(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [viewfinder, setViewfinder] = useState<CameraState>('starting');
  const state = permission && !permission.granted ? 'permission_refused' : viewfinder;

  useEffect(() => {
    onStateChange(state);
  }, [state, onStateChange]);

  // The driver may have allowed the camera in Settings meanwhile.
  useEffect(() => {
    if (state === 'permission_refused') return onForeground(checkPermission);
  }, [state, checkPermission]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!camera.current || state !== 'ready') throw new Error('The camera is not ready.');
      const picture = await camera.current.takePictureAsync({ quality: 0.9 });
      return picture.uri;
    },
    openSettings: () => Linking.openSettings(),
  }));

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => setViewfinder('ready')}
      onMountError={() => setViewfinder('failed')}
    />
  );
}
