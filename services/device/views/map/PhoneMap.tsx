import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from '../views';
import { DARK_STYLE } from './darkStyle';
import { toLatLng } from './mapCoordinates';
import { StillMarker } from './StillMarker';
import { useMapCamera } from './useMapCamera';

const PIN_SIZE = 48;
const VEHICLE_SIZE = 56;

export function PhoneMap(props: MapViewProps) {
  const { vehicle, trail, pins, padding, colours } = props;
  const map = useRef<MapView>(null);
  // A map that is not ready ignores a move, and Android throws on fitting one that has no size.
  const [ready, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  useMapCamera(map, ready && hasSize, props);

  const lines = useMemo(
    () => trail.filter((line) => line.length > 1).map((line) => line.map(toLatLng)),
    [trail],
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={DARK_STYLE}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onPanDrag={() => props.onPan()}
    >
      {lines.map((line, index) => (
        <Polyline key={index} coordinates={line} strokeColor={colours.trail} strokeWidth={4} />
      ))}
      {pins.map((pin) => (
        <StillMarker
          key={`${pin.taskId} ${pin.type} ${pin.status}`}
          size={PIN_SIZE}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pin.label}
          onPress={() => props.onPinPress(pin.taskId)}
        >
          {props.renderPin(pin)}
        </StillMarker>
      ))}
      {vehicle && vehicle.accuracyM !== null && (
        <Circle
          center={toLatLng(vehicle)}
          radius={vehicle.accuracyM}
          fillColor={colours.ring}
          strokeColor={colours.ring}
        />
      )}
      {vehicle && (
        <StillMarker
          size={VEHICLE_SIZE}
          coordinate={toLatLng(vehicle)}
          rotation={vehicle.heading ?? 0}
          flat
          zIndex={1}
        >
          {props.vehicleMarker}
        </StillMarker>
      )}
    </MapView>
  );
}
