import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '../../../services/device/views/views';
import { usePhone, useSwitch } from '../phoneContext';
import { drawScene, SCENE } from './scene';

const JPEG_QUALITY = 0.7;

export function StandInCamera({ ref, onStateChange }: CameraViewProps) {
  const { system } = usePhone();
  const [state] = useSwitch('camera');
  const canvas = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onStateChange);

  useEffect(() => {
    if (canvas.current) drawScene(canvas.current);
    report(state);
  }, [state]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!canvas.current) throw new Error('The camera is not ready.');
      const jpeg = canvas.current.toDataURL('image/jpeg', JPEG_QUALITY);
      drawScene(canvas.current);
      return jpeg;
    },
    openSettings: () => system.openSettings('Allow the camera', { camera: 'ready' }),
  }));

  if (state !== 'ready') return null;
  return (
    <canvas ref={canvas} className="viewfinder" role="img" aria-label="Viewfinder" {...SCENE} />
  );
}
