import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import { SECOND } from '../../../../domain/time';
import { systemClock } from '../../clock/systemClock';

const CENTRE = { x: 0.5, y: 0.5 };

/**
 * The map copies a marker's view on every frame until told to stop, which drains the battery.
 * This one is copied for its first second only: give it a new key to change how it looks.
 */
export function StillMarker({ size, children, ...marker }: MapMarkerProps & { size: number }) {
  const [drawing, setDrawing] = useState(true);
  useEffect(() => systemClock.after(SECOND, () => setDrawing(false)), []);

  return (
    <Marker {...marker} anchor={CENTRE} tracksViewChanges={drawing}>
      <View collapsable={false} style={{ width: size, height: size }}>
        {children}
      </View>
    </Marker>
  );
}
