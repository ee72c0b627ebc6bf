import type { GeolocationOptions } from '@react-native-community/geolocation';
import { DeviceEventEmitter } from 'react-native';

import type { Position } from '../../../services/device/location/toReading';

let watch: GeolocationOptions | null = null;

/** The native module of @react-native-community/geolocation, so that its own JavaScript can run. */
export const geolocationModule = {
  addListener() {},
  removeListeners() {},
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: (options: GeolocationOptions) => void (watch ??= options),
  stopObserving: () => void (watch = null),
};

export const systemGps = {
  watch: () => watch,
  emit: (position: Position) => watch && DeviceEventEmitter.emit('geolocationDidChange', position),
};
